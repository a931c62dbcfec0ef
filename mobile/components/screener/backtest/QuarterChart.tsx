import type { BacktestQuarter } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Svg } from "react-native-svg";
import { AppText } from "@/components/AppText";
import { AxisLabel } from "@/components/charts/AxisLabel";
import { Bars } from "@/components/charts/Bars";
import { SLOT_AXIS_HEIGHT, SlotAxis } from "@/components/charts/SlotAxis";
import { Section } from "@/components/Section";
import { useContentWidth } from "@/hooks/useLayout";
import { formatPoints, summarizeQuarters } from "@/utils/backtestText";
import { getSignColor } from "@/utils/signColor";

const PLOT_HEIGHT = 104;
const VALUE_AXIS_WIDTH = 44;
const LABEL_HEIGHT = 9;

export function QuarterChart({ quarters }: { quarters: readonly BacktestQuarter[] }): ReactElement {
  const { t } = useTranslation();
  const width = useContentWidth();
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const values = quarters.map(({ excessReturnPct }) => excessReturnPct);
  const knownValues = values.filter((value) => value !== null);
  const readout = quarters.map(({ quarter, excessReturnPct }) => `${quarter} ${formatPoints(excessReturnPct)}`);
  return (
    <Section title={t("backtest.quarters")} note={t("backtest.quartersUnit")}>
      <View accessible role="img" aria-label={readout.join(", ")}>
        <Svg width={width} height={PLOT_HEIGHT + SLOT_AXIS_HEIGHT}>
          <Bars
            bars={values.map((value) => ({ value, color: getSignColor(value) }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
          />
          <AxisLabel x={width} y={LABEL_HEIGHT} textAnchor="end">
            {formatPoints(Math.max(0, ...knownValues))}
          </AxisLabel>
          <AxisLabel x={width} y={PLOT_HEIGHT} textAnchor="end">
            {formatPoints(Math.min(0, ...knownValues))}
          </AxisLabel>
          <SlotAxis labels={quarters.map(({ quarter }) => quarter.slice(2))} width={plotWidth} top={PLOT_HEIGHT} />
        </Svg>
      </View>
      <AppText variant="caption">{summarizeQuarters(t, quarters)}</AppText>
    </Section>
  );
}
