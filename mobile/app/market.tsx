import { marketQuerySchema, MARKETS } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IndustryRanking } from "@/components/market/IndustryRanking";
import { MarketTotalCard } from "@/components/market/MarketTotalCard";
import { GroupControl, PeriodControl } from "@/components/FlowControls";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Skeleton } from "@/components/Skeleton";
import { StackScreen } from "@/components/StackScreen";
import { LoadError } from "@/components/StateMessage";
import { layout } from "@/constants/layout";
import { useFilter } from "@/hooks/useFilter";
import { useMarketOverview } from "@/hooks/useMarketData";

const DEFAULT_FILTER = marketQuerySchema.parse({});

export default function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, updateFilter] = useFilter(DEFAULT_FILTER);
  const { data, error } = useMarketOverview(filter);
  return (
    <StackScreen title={t("market.title")}>
      <View style={layout.screenMargin}>
        <GroupControl selected={filter.group} onSelect={(group) => updateFilter({ group })} />
        <PeriodControl selected={filter.period} onSelect={(period) => updateFilter({ period })} />
      </View>
      <ScrollContent>
        {!data && (error ? <LoadError error={error} /> : <Skeleton rowCount={3} rowHeight={150} />)}
        {data && (
          <>
            <Section title={t("market.totals")}>
              {MARKETS.map((market) => (
                <MarketTotalCard key={market} overview={data} market={market} filter={filter} />
              ))}
            </Section>
            <IndustryRanking industries={data.industries} filter={filter} />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
