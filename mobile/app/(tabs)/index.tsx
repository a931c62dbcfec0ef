import { rankingsQuerySchema } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MarketHeroCard } from "@/components/market/MarketHeroCard";
import { RankingList } from "@/components/rankings/RankingList";
import { TabScreen } from "@/components/TabScreen";

const DEFAULT_FILTER = rankingsQuerySchema.parse({});

export default function RankingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.rankings")}>
      <RankingList initialFilter={DEFAULT_FILTER} header={<MarketHeroCard />} />
    </TabScreen>
  );
}
