import { findIndexRecord, INSTITUTIONS } from "@lotwise/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { useColumnScale, useContentWidth } from "@/hooks/useLayout";
import { useMarketOverview } from "@/hooks/useMarketData";
import { useMissingReports } from "@/hooks/useMissingReports";
import { formatDecimal, formatSigned, formatSignedPercent } from "@/utils/formatNumber";
import type { RankingFilter } from "@/utils/listFilters";
import { describeMissingReports } from "@/utils/missingReports";
import { getHeroSignColor } from "@/utils/signColor";

const MIN_WIDTH_FOR_ONE_LINE = 300;
const INDEX_DECIMAL_COUNTS = { LISTED: 0, OTC: 2 };

interface HeroFigureProps {
  label: string;
  value: number | null;
  formatValue: (value: number | null) => string;
}

function HeroFigure({ label, value, formatValue }: HeroFigureProps): ReactElement {
  const isNarrow = useContentWidth() / useColumnScale() < MIN_WIDTH_FOR_ONE_LINE;
  return (
    <View style={isNarrow && styles.halfLine}>
      <ColumnText variant="caption" color="heroSecondaryText">
        {label}
      </ColumnText>
      <ColumnText variant="row" color={getHeroSignColor(value)}>
        {formatValue(value)}
      </ColumnText>
    </View>
  );
}

/** One market's index and official totals over the ranking's period. The two markets' totals are never added. */
export function MarketHeroCard({ filter }: { filter: RankingFilter }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTotal } = useAmountFormat();
  const { date, group, period, market = "LISTED" } = filter;
  const query = { group, period, date };
  const { data } = useMarketOverview(query);
  const missingReports = useMissingReports({ kinds: ["indices", "marketTotals"], dayCount: period, market, date });
  const summary = data?.markets[market];
  const index = data && findIndexRecord(data.indices, market, data.dataDate);
  const indexName = t(`market.indices.${market}.shortName`);
  return (
    <Touchable onPress={() => router.navigate({ pathname: "/market", params: query })} style={styles.target}>
      <Card isHero style={styles.card}>
        <View style={[layout.row, styles.titleLine]}>
          <ColumnText variant="label" color="heroText" style={layout.fill}>
            {t("market.heroTitle", { market: t(`markets.${market}`), period: t(`periods.${period}`) })}
          </ColumnText>
          <ColumnText variant="caption" color="heroSecondaryText">
            {t("market.title")}
          </ColumnText>
          <Icon name="chevron-forward" size={13} color="heroSecondaryText" />
        </View>
        <View style={[layout.spreadRow, styles.figures]}>
          <HeroFigure
            label={`${indexName} ${formatDecimal(index?.close ?? null, INDEX_DECIMAL_COUNTS[market])}`}
            value={summary?.indexChangePct ?? null}
            formatValue={formatSignedPercent}
          />
          {INSTITUTIONS.map((institution) => (
            <HeroFigure
              key={institution}
              label={t(`groups.${institution}`)}
              value={summary?.netAmounts[institution] ?? null}
              formatValue={(amount) => formatSigned(amount, formatShortTotal)}
            />
          ))}
        </View>
        {(missingReports.length > 0 || summary?.netAmounts.ALL === null) && (
          <AppText variant="caption" color="heroWarningText">
            {missingReports.length > 0 ? describeMissingReports(t, missingReports) : t("market.periodNotStored")}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: 10 },
  card: { gap: 2, paddingVertical: 9 },
  halfLine: { width: "48%" },
  titleLine: { gap: 2 },
  figures: { flexWrap: "wrap", columnGap: 6 },
});
