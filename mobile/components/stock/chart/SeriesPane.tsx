import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { AreaLine } from "@/components/charts/AreaLine";
import { AxisLabel } from "@/components/charts/AxisLabel";
import { Bars } from "@/components/charts/Bars";
import { CrosshairPlot, useCrosshair } from "@/components/charts/Crosshair";
import { getPane, type PaneName } from "@/constants/chartPanes";
import { TOUCH_TARGET } from "@/constants/layout";
import type { ChartDay } from "@/utils/chartDays";
import { describeDay, formatPaneValue, listPaneItems, type ReadoutItem, summarizePane } from "@/utils/chartText";
import { formatMonthDay } from "@/utils/formatDate";
import { getSignColor } from "@/utils/signColor";
import { type PaneProps, VALUE_AXIS_WIDTH } from "./ChartFrame";
import { Readout } from "./Readout";

const DEFAULT_HEIGHT = 46;
/** How far the header overlaps the plots above and below, so that a button in it has a full touch target. */
const HEADER_OVERLAP = 9;

interface SeriesProps extends PaneProps {
  name: PaneName;
  /** Dates every readout, for a chart without the price readout that gives the date. */
  isDated?: boolean;
}

/** Quantities are in current shares, so that a split makes no step. Null when the adjustment is unknown. */
function getPlottedValue(name: PaneName, day: ChartDay): number | null {
  const { type } = getPane(name);
  const value = day[name];
  if (type === "HOLDING") return value;
  if (value === null || day.adjustmentRatio === null) return null;
  return value * (type === "BALANCE" ? day.balanceRatio : day.adjustmentRatio);
}

function SeriesPlot({ name, days, plotWidth, height }: SeriesProps & { height: number }): ReactElement | null {
  const { type } = getPane(name);
  const hasBars = type === "VOLUME" || type === "FLOW";
  const values = days.map((day) => getPlottedValue(name, day));
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;

  const bars = days.map((day, index) => ({
    value: values[index] ?? null,
    color: getSignColor(type === "VOLUME" ? day.changePct : day[name]),
  }));
  const axisValues = hasBars ? [0, ...knownValues] : knownValues;
  const [lowest, highest] = [Math.min(...axisValues), Math.max(...axisValues)];
  return (
    <>
      {hasBars ? (
        <Bars bars={bars} width={plotWidth} height={height} />
      ) : (
        <AreaLine values={values} width={plotWidth} height={height} />
      )}
      <AxisLabel x={plotWidth + VALUE_AXIS_WIDTH} y={9} textAnchor="end">
        {formatPaneValue(name, highest)}
      </AxisLabel>
      {type !== "VOLUME" && lowest < highest && (
        <AxisLabel x={plotWidth + VALUE_AXIS_WIDTH} y={height - 2} textAnchor="end">
          {formatPaneValue(name, lowest)}
        </AxisLabel>
      )}
    </>
  );
}

/** Without a crosshair, shows the latest reported value, after its date when that is not the chart's last day. */
function SeriesReadout({ name, days, isDated }: SeriesProps): ReactElement {
  const { t } = useTranslation();
  const { selectedIndex } = useCrosshair();
  const day = selectedIndex === null ? days.findLast((candidate) => candidate[name] !== null) : days[selectedIndex];
  if (!day) return <Readout items={[{ text: t("chart.noData") }]} />;
  const isEarlier = selectedIndex === null && day !== days.at(-1);
  const dateItem: ReadoutItem = { text: formatMonthDay(day.date), color: isEarlier ? "warningText" : "secondaryText" };
  const dateItems = isEarlier || isDated ? [dateItem] : [];
  return (
    <Readout testID={`${name}-readout`} items={[...dateItems, ...listPaneItems(t, name, day)]} style={styles.readout} />
  );
}

interface SeriesPaneProps extends SeriesProps {
  /** Replaces the pane's name. */
  title?: ReactNode;
  height?: number;
}

export function SeriesPane({ title, height = DEFAULT_HEIGHT, ...series }: SeriesPaneProps): ReactElement {
  const { t } = useTranslation();
  const { name, days } = series;
  return (
    <>
      <View style={styles.header}>
        {title ?? <ColumnText variant="label">{t(`chart.panes.${name}`)}</ColumnText>}
        <SeriesReadout {...series} />
      </View>
      <CrosshairPlot
        summary={summarizePane(t, name, days)}
        describeSlot={(index) => describeDay(days[index], (day) => listPaneItems(t, name, day))}
        height={height}
      >
        <SeriesPlot {...series} height={height} />
      </CrosshairPlot>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TOUCH_TARGET,
    marginVertical: -HEADER_OVERLAP,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  readout: { paddingVertical: HEADER_OVERLAP },
});
