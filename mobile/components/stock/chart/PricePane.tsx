import { roundTo } from "@lotwise/core";
import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { AxisLabel } from "@/components/charts/AxisLabel";
import { Candles } from "@/components/charts/Candles";
import { CrosshairPlot, useCrosshair } from "@/components/charts/Crosshair";
import { createDayScale } from "@/components/charts/dayScale";
import { useColors } from "@/contexts/theme-context";
import { buildCandle, getAdjustedPrice, MOVING_AVERAGES } from "@/utils/chartDays";
import { describeChartEvent, describeDay, listAverageItems, listPriceItems, summarizePrices } from "@/utils/chartText";
import { formatMonthDay } from "@/utils/formatDate";
import { formatDecimal } from "@/utils/formatNumber";
import { type PaneProps, VALUE_AXIS_WIDTH } from "./ChartFrame";
import { EventMarks, MARK_SIZE } from "./EventMarks";
import { Readout } from "./Readout";

const HEIGHT = 196;
const VERTICAL_PADDING = 7;
const GRID_LINE_COUNT = 4;
/** Gives the scale a span when the price never moves. */
const PRICE_MARGIN_RATIO = 0.002;

/** Evenly spaced prices out of `ticks`, so that every range has the same count of grid lines. */
function selectGridPrices(ticks: readonly number[]): number[] {
  const stride = Math.floor((ticks.length - 1) / (GRID_LINE_COUNT - 1));
  return ticks.filter((_, index) => index % stride === 0).slice(0, GRID_LINE_COUNT);
}

function PricePlot({ days, plotWidth }: PaneProps): ReactElement {
  const colors = useColors();
  const candles = days.map(buildCandle);
  const averages = MOVING_AVERAGES.map(({ column, color }) => ({
    color,
    values: days.map((day) => getAdjustedPrice(day, column)),
  }));
  const prices = [
    ...candles.flatMap((candle) => (candle ? [candle.low, candle.high] : [])),
    ...averages.flatMap(({ values }) => values.filter((value) => value !== null)),
  ];
  const scale = scaleLinear(
    [Math.min(...prices) * (1 - PRICE_MARGIN_RATIO), Math.max(...prices) * (1 + PRICE_MARGIN_RATIO)],
    [HEIGHT - MARK_SIZE - 2, VERTICAL_PADDING],
  );
  const getY = (price: number): number => roundTo(scale(price), 1);
  const gridPrices = selectGridPrices(scale.ticks(5 * GRID_LINE_COUNT));
  const { getCenter } = createDayScale(days.length, plotWidth);
  const buildLine = line<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getCenter(index))
    .y((value) => scale(value ?? 0));

  return (
    <>
      <Path
        d={gridPrices.map((price) => `M0 ${getY(price)}H${plotWidth}`).join("")}
        stroke={colors.border}
        strokeDasharray="3 3"
      />
      {gridPrices.map((price) => (
        <AxisLabel key={price} x={plotWidth + VALUE_AXIS_WIDTH} y={getY(price) + 4} textAnchor="end">
          {formatDecimal(price, 0, 3)}
        </AxisLabel>
      ))}
      <Candles candles={candles} width={plotWidth} getY={getY} />
      {averages.map(({ color, values }) => (
        <Path key={color} d={buildLine(values) ?? ""} fill="none" stroke={colors[color]} strokeLinejoin="round" />
      ))}
    </>
  );
}

function PriceReadout({ days }: Pick<PaneProps, "days">): ReactElement | null {
  const { t } = useTranslation();
  const day = days.at(useCrosshair().selectedIndex ?? -1);
  if (!day) return null;
  return (
    <View testID="price-readout">
      <Readout items={[{ text: formatMonthDay(day.date), color: "text" }, ...listPriceItems(t, day)]} />
      <Readout items={listAverageItems(t, day)} />
    </View>
  );
}

function SelectedEvents({ days }: Pick<PaneProps, "days">): ReactElement {
  const { t } = useTranslation();
  const { selectedIndex } = useCrosshair();
  const events = selectedIndex === null ? [] : days[selectedIndex]?.events;
  return (
    <View style={styles.events}>
      {events?.map((event) => (
        <Badge key={event.kind} variant="filled" label={describeChartEvent(t, event)} />
      ))}
    </View>
  );
}

/** Candles, moving averages and event marks, all per current share. The readout is as reported. */
export function PricePane({ days, plotWidth }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const hasCandles = days.some((day) => buildCandle(day));
  const summary = summarizePrices(t, days);
  return (
    <>
      <PriceReadout days={days} />
      <View style={styles.plot}>
        <CrosshairPlot
          summary={t("chart.candleSummary", { summary })}
          describeSlot={(index) =>
            describeDay(days[index], (day) => [
              ...listPriceItems(t, day),
              ...day.events.map((event) => ({ text: describeChartEvent(t, event) })),
            ])
          }
          height={HEIGHT}
        >
          <EventMarks days={days} width={plotWidth} height={HEIGHT} />
          {hasCandles && <PricePlot days={days} plotWidth={plotWidth} />}
        </CrosshairPlot>
        {!hasCandles && <AppText style={[styles.empty, { width: plotWidth }]}>{summary}</AppText>}
        <SelectedEvents days={days} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { justifyContent: "center", marginTop: 2 },
  events: { position: "absolute", top: 4, alignItems: "flex-start", pointerEvents: "none" },
  empty: { position: "absolute", textAlign: "center", pointerEvents: "none" },
});
