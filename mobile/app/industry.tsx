import { rankingsQuerySchema } from "@lotwise/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFound } from "@/components/NotFound";
import { RankingList } from "@/components/rankings/RankingList";
import { StackScreen } from "@/components/StackScreen";
import { translateIndustry } from "@/utils/stockText";

export default function IndustryScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = rankingsQuerySchema.safeParse(useLocalSearchParams()).data;
  if (!filter?.industry) return <NotFound />;

  return (
    <StackScreen title={translateIndustry(t, filter.industry)}>
      <RankingList initialFilter={filter} />
    </StackScreen>
  );
}
