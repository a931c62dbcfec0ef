import { SCORE_WEIGHTS } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText, NumberText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Meter } from "@/components/charts/Meter";
import { ScoreTrend } from "@/components/charts/ScoreTrend";
import { IconButton } from "@/components/IconButton";
import { CARD_PADDING, layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useContentWidth } from "@/hooks/useLayout";
import { useMissingReports } from "@/hooks/useMissingReports";
import type { StockDetailResult } from "@/services/stockDetails";
import { formatDecimal } from "@/utils/formatNumber";
import { describeMissingReports } from "@/utils/missingReports";

const PARTS = ["flowPart", "lendingPart", "volumePart"] as const;
const LENDING_PART_DAY_COUNT = 5;

function ScoreMethod(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <AppText>{t("score.method.summary")}</AppText>
      {PARTS.map((part) => (
        <View key={part}>
          <AppText variant="row">{`${t(`score.parts.${part}`)} 0–${SCORE_WEIGHTS[part]}`}</AppText>
          <AppText color="secondaryText">{t(`score.method.${part}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

export function ScoreCard({ detail, history }: StockDetailResult): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const width = useContentWidth() - 2 * CARD_PADDING;
  // The score ranks both markets together, so it depends on the reports of both.
  const missingReports = useMissingReports({ kinds: ["margins", "shortSales"], dayCount: LENDING_PART_DAY_COUNT });
  const current = detail.scores.find(({ date }) => date === detail.dataDate);
  return (
    <Card style={styles.card}>
      <View style={layout.spreadRow}>
        <View style={styles.title}>
          <ColumnText role="heading" variant="section" style={layout.shrink}>
            {t("score.title")}
          </ColumnText>
          <IconButton
            icon="information-circle-outline"
            color="secondaryText"
            label={t("score.explain")}
            onPress={() => openSheet(t("score.explain"), <ScoreMethod />)}
          />
        </View>
        <NumberText testID="score" variant="title">
          {formatDecimal(current?.score ?? null)}
        </NumberText>
      </View>
      {history?.chart && history.scores.length > 1 && (
        <ScoreTrend key={detail.stock.code} scores={history.scores} tradingDates={history.chart.dates} width={width} />
      )}
      {current ? (
        <View style={layout.row}>
          {PARTS.map((part) => (
            <View key={part} accessible style={styles.part}>
              <ColumnText variant="caption">{t(`score.parts.${part}`)}</ColumnText>
              <ColumnText variant="row">
                {formatDecimal(current[part], 1)}
                <ColumnText variant="caption">{` / ${SCORE_WEIGHTS[part]}`}</ColumnText>
              </ColumnText>
              <Meter fraction={current[part] / SCORE_WEIGHTS[part]} color="primary" />
            </View>
          ))}
        </View>
      ) : (
        <AppText variant="caption">{t("score.missing")}</AppText>
      )}
      {missingReports.length > 0 && (
        <AppText variant="caption" color="warningText">
          {t("score.missingLending", { reports: describeMissingReports(t, missingReports) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  title: { flexDirection: "row", alignItems: "center", flexShrink: 1 },
  part: { flex: 1, gap: 2 },
});
