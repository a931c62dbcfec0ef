import { type BacktestHorizon, MIN_RELIABLE_SIGNAL_COUNT } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, NumberText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { StatisticGrid } from "@/components/StatisticGrid";
import { layout } from "@/constants/layout";
import { formatDecimal, formatPercent, formatSignedPercent } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";

const RETURN_FIELDS = ["meanReturnPct", "medianReturnPct", "marketReturnPct"] as const;

export function HorizonCard({ horizon }: { horizon: BacktestHorizon }): ReactElement {
  const { t } = useTranslation();
  const { holdingDays, signalCount, outperformPct } = horizon;
  const returns = RETURN_FIELDS.map((field) => ({
    label: t(`backtest.${field}`),
    value: formatSignedPercent(horizon[field]),
    color: getSignColor(horizon[field]),
  }));
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="row" style={layout.shrink}>
          {t("backtest.holding", { days: holdingDays })}
        </AppText>
        <NumberText variant="caption">
          {t("backtest.signals", { count: signalCount, total: formatDecimal(signalCount) })}
        </NumberText>
      </View>
      {signalCount < MIN_RELIABLE_SIGNAL_COUNT && (
        <AppText variant="label" color="warningText">
          {t("backtest.tooFew", { min: MIN_RELIABLE_SIGNAL_COUNT })}
        </AppText>
      )}
      <StatisticGrid
        statistics={[...returns, { label: t("backtest.outperformPct"), value: formatPercent(outperformPct) }]}
      />
    </Card>
  );
}
