import type { BacktestHorizon } from "@lotwise/core";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { computeGrossReturnPct } from "@/utils/backtestText";
import { formatPercent, formatSignedPercent } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";

interface FigureProps {
  label: string;
  percent: number | null;
  isSigned?: boolean;
}

function Figure({ label, percent, isSigned }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <ColumnText variant="caption">{label}</ColumnText>
      <NumberText variant="row" color={isSigned ? getSignColor(percent) : "text"}>
        {isSigned ? formatSignedPercent(percent) : formatPercent(percent)}
      </NumberText>
    </View>
  );
}

function FigureGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.group}>
      <ColumnText role="heading" variant="label">
        {title}
      </ColumnText>
      <View style={[layout.row, styles.figures]}>{children}</View>
    </View>
  );
}

/** The market's return has no costs, so it is grouped with the screen's return before costs. */
export function ReturnCard({ horizon }: { horizon: BacktestHorizon }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card testID="returns">
      <FigureGroup title={t("backtest.beforeCosts")}>
        <Figure isSigned label={t("backtest.meanReturn")} percent={computeGrossReturnPct(horizon)} />
        <Figure isSigned label={t("backtest.marketReturn")} percent={horizon.marketReturnPct} />
        <Figure label={t("backtest.outperformShare")} percent={horizon.outperformPct} />
      </FigureGroup>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <FigureGroup title={t("backtest.afterCosts")}>
        <Figure isSigned label={t("backtest.meanReturn")} percent={horizon.meanReturnPct} />
        <Figure isSigned label={t("backtest.medianReturn")} percent={horizon.medianReturnPct} />
        <Figure label={t("backtest.cost")} percent={horizon.costPct} />
      </FigureGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  figures: { alignItems: "flex-end" },
  figure: { flex: 1, alignItems: "flex-start" },
  divider: { height: 1 },
});
