import {
  computePercent,
  findIndexRecord,
  type IndexRecord,
  type MarketOverview,
  type MarketSummary,
} from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import { ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { AreaLine } from "@/components/charts/AreaLine";
import { CARD_PADDING, layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { useColumnScale, useContentWidth } from "@/hooks/useLayout";
import { joinLabels } from "@/utils/filterText";
import { formatDecimal, formatSigned, formatSignedPercent } from "@/utils/formatNumber";
import { getHeroSignColor } from "@/utils/signColor";

const FIGURES_WIDTH = 170;
const TREND_HEIGHT = 60;

function formatPoints(points: number | null = null): string {
  return formatDecimal(points, 2);
}

function IndexChange({ index: { close, change } }: { index: IndexRecord }): ReactElement {
  const { t } = useTranslation();
  const percent = formatSignedPercent(computePercent(change, close - change));
  return (
    <ColumnText variant="label" color={getHeroSignColor(change)}>
      {t("market.indexChange", { points: formatSigned(change, formatPoints), percent })}
    </ColumnText>
  );
}

function MarketActivity({ index, summary }: { index?: IndexRecord; summary: MarketSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTotal } = useAmountFormat();
  const tradedValue = index?.tradedValue ?? null;
  return (
    <ColumnText variant="caption" color="heroSecondaryText">
      {joinLabels([
        tradedValue !== null && t("market.tradedValue", { amount: formatShortTotal(tradedValue) }),
        t("market.advancers", { total: summary.advancerCount }),
        t("market.decliners", { total: summary.declinerCount }),
      ])}
    </ColumnText>
  );
}

/** Both indices on the overview's data date, with the TAIEX's trend. */
export function IndexCard({
  overview: { dataDate, dates, indices, markets },
}: {
  overview: MarketOverview;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const trendWidth = useContentWidth() - 2 * CARD_PADDING - FIGURES_WIDTH * useColumnScale();
  const listedIndex = findIndexRecord(indices, "LISTED", dataDate);
  const otcIndex = findIndexRecord(indices, "OTC", dataDate);
  const closes = dates.map((date) => findIndexRecord(indices, "LISTED", date)?.close ?? null);
  const trendLabel = t("market.indexTrend", {
    days: dates.length,
    first: formatPoints(closes[0]),
    last: formatPoints(closes.at(-1)),
  });
  return (
    <Card isHero style={styles.card}>
      <View style={layout.row}>
        <View accessible style={layout.fill}>
          <ColumnText variant="caption" color="heroSecondaryText">
            {t("market.indices.LISTED.name")}
          </ColumnText>
          <ColumnText variant="title" color="heroText">
            {formatPoints(listedIndex?.close)}
          </ColumnText>
          {listedIndex && <IndexChange index={listedIndex} />}
        </View>
        <View accessible role="img" aria-label={trendLabel}>
          <Svg width={trendWidth} height={TREND_HEIGHT}>
            <AreaLine values={closes} width={trendWidth} height={TREND_HEIGHT} color="heroAccent" />
          </Svg>
        </View>
      </View>
      <MarketActivity index={listedIndex} summary={markets.LISTED} />
      <View accessible style={[styles.otc, { borderColor: colors.heroBorder }]}>
        <View style={layout.wrappingRow}>
          <ColumnText variant="caption" color="heroSecondaryText">
            {t("market.indices.OTC.name")}
          </ColumnText>
          <ColumnText variant="label" color="heroText">
            {formatPoints(otcIndex?.close)}
          </ColumnText>
          {otcIndex && <IndexChange index={otcIndex} />}
        </View>
        <MarketActivity index={otcIndex} summary={markets.OTC} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 11 },
  otc: { gap: 2, marginTop: 4, paddingTop: 6, borderTopWidth: StyleSheet.hairlineWidth },
});
