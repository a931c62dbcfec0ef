import { type MarketOverview, type MarketQuery, sumOpenInterest } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { NumberText } from "@/components/AppText";
import { Card, CardHeader } from "@/components/Card";
import { AreaLine } from "@/components/charts/AreaLine";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { formatDecimal, formatSigned, MISSING_VALUE } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";
import { MarketChart } from "./MarketChart";

/** The group's net open interest in TAIEX futures. */
export function FuturesCard({ overview, query }: { overview: MarketOverview; query: MarketQuery }): ReactElement {
  const { t } = useTranslation();
  const { dates, futures } = overview;
  const positions = dates.map((date) => sumOpenInterest(futures, query.group, date));
  const position = positions.at(-1) ?? null;
  const previousPosition = positions.at(-2) ?? null;
  const formatPosition = (contractCount: number | null): string =>
    contractCount === null
      ? MISSING_VALUE
      : t("market.contracts", { value: formatSigned(contractCount, formatDecimal) });
  return (
    <Card style={styles.card}>
      <CardHeader title={t("market.futures")}>
        <NumberText variant="row" color={getSignColor(position)}>
          {formatPosition(position)}
        </NumberText>
        {position !== null && previousPosition !== null && (
          <NumberText variant="caption">
            {t("market.futuresChange", { change: formatSigned(position - previousPosition, formatDecimal) })}
          </NumberText>
        )}
      </CardHeader>
      {futures.length > 0 && (
        <MarketChart
          label={t("market.futuresChart")}
          dates={dates}
          valueTexts={positions.map(formatPosition)}
          renderPlot={(size) => <AreaLine values={positions} {...size} />}
        />
      )}
      <MissingDataNotice kinds={["futures"]} dayCount={dates.length} date={query.date} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 10 },
});
