import { marketQuerySchema } from "@lotwise/core";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MarketDashboard } from "@/components/market/MarketDashboard";
import { NotFound } from "@/components/NotFound";
import { ScrollContent } from "@/components/ScrollContent";
import { StackScreen } from "@/components/StackScreen";

export default function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const query = marketQuerySchema.safeParse(useLocalSearchParams()).data;
  if (!query) return <NotFound />;

  return (
    <StackScreen title={t("market.title")} dataDate={query.date}>
      <ScrollContent>
        {/* A deep link can change the parameters of the open screen. */}
        <MarketDashboard key={JSON.stringify(query)} initialQuery={query} />
      </ScrollContent>
    </StackScreen>
  );
}
