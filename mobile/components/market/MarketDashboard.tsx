import { type MarketQuery, PERIODS } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { GroupControl } from "@/components/FlowControls";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { OptionChip } from "@/components/OptionChip";
import { Skeleton } from "@/components/Skeleton";
import { LoadError } from "@/components/StateMessage";
import { layout } from "@/constants/layout";
import { useFilter } from "@/hooks/useFilter";
import { useMarketOverview } from "@/hooks/useMarketData";
import { useShownPublication } from "@/hooks/useSync";
import { countStoredDays } from "@/utils/listGaps";
import { FuturesCard } from "./FuturesCard";
import { IndexCard } from "./IndexCard";
import { IndustryFlows } from "./IndustryFlows";
import { NetAmountCard } from "./NetAmountCard";

export function MarketDashboard({ initialQuery }: { initialQuery: MarketQuery }): ReactElement {
  const { t } = useTranslation();
  const [query, updateQuery] = useFilter(initialQuery);
  const { data: overview, error } = useMarketOverview(query);
  const storedDayCount = countStoredDays(useShownPublication(), query.date);
  if (!overview) return error ? <LoadError error={error} /> : <Skeleton rowCount={4} rowHeight={140} />;

  return (
    <>
      <IndexCard overview={overview} />
      <MissingDataNotice kinds={["indices"]} dayCount={overview.dates.length} date={query.date} />
      <View style={layout.wrappingRow}>
        <GroupControl selected={query.group} onSelect={(group) => updateQuery({ group })} style={styles.groups} />
        <OptionChip
          title={t("market.periodTitle")}
          values={PERIODS}
          selected={query.period}
          getLabel={(period) => t(`periods.${period}`)}
          onSelect={(period) => updateQuery({ period })}
        />
      </View>
      {query.period > storedDayCount && (
        <Banner icon="hourglass-outline" message={t("listGaps.shortHistory", { count: storedDayCount })} />
      )}
      <NetAmountCard overview={overview} query={query} />
      <FuturesCard overview={overview} query={query} />
      {query.period <= storedDayCount && <IndustryFlows overview={overview} query={query} />}
      <AppText variant="caption">{t("market.note")}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { flexGrow: 1 },
});
