import type { ChartEvent } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { ColumnText } from "@/components/AppText";
import { createDayScale } from "@/components/charts/dayScale";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";
import { type ChartDay, isHalted } from "@/utils/chartDays";
import { formatMonthDay } from "@/utils/formatDate";

/** The strip at the bottom of the price pane that the marks occupy. */
export const MARK_SIZE = 10;

interface Mark {
  kind: ChartEvent["kind"] | "HALT";
  color: ColorName;
  opacity?: number;
  /** For the slot centered on `x`. */
  buildOutline: (x: number, slotWidth: number, height: number) => string;
}

const MARKS: readonly Mark[] = [
  {
    kind: "HALT",
    color: "secondaryText",
    opacity: 0.2,
    buildOutline: (x, slotWidth, height) => `M${x - slotWidth / 2} 0h${slotWidth}v${height}h${-slotWidth}Z`,
  },
  { kind: "EX_DATE", color: "primary", buildOutline: (x, _slotWidth, height) => `M${x} ${height - 9}l4.5 8h-9Z` },
  {
    kind: "SHARE_CHANGE",
    color: "warningText",
    buildOutline: (x, _slotWidth, height) => `M${x} ${height}l-5 -5l5 -5l5 5Z`,
  },
];

function hasMark(day: ChartDay, { kind }: Mark): boolean {
  return kind === "HALT" ? isHalted(day) : day.events.some((event) => event.kind === kind);
}

interface EventMarksProps {
  days: readonly ChartDay[];
  width: number;
  height: number;
  marks?: readonly Mark[];
}

/** Ex-dates, share changes and halts, with one SVG node for each kind. */
export function EventMarks({ days, width, height, marks = MARKS }: EventMarksProps): ReactElement {
  const colors = useColors();
  const { getCenter } = createDayScale(days.length, width);
  const buildPath = (mark: Mark): string =>
    days
      .map((day, index) => (hasMark(day, mark) ? mark.buildOutline(getCenter(index), width / days.length, height) : ""))
      .join("");
  return (
    <>
      {marks.map((mark) => (
        <Path key={mark.kind} d={buildPath(mark)} fill={colors[mark.color]} opacity={mark.opacity} />
      ))}
    </>
  );
}

/** The latest run of consecutive days that have `mark`, as one date or as a range. */
function formatLatestRun(days: readonly ChartDay[], mark: Mark): string {
  const endIndex = days.findLastIndex((day) => hasMark(day, mark));
  const startIndex = days.slice(0, endIndex).findLastIndex((day) => !hasMark(day, mark)) + 1;
  const dates = [...new Set([startIndex, endIndex])].map((index) => formatMonthDay(days[index]?.date ?? null));
  return dates.join("–");
}

/** Names each kind of mark that `days` has. */
export function EventLegend({ days }: Pick<EventMarksProps, "days">): ReactElement | null {
  const { t } = useTranslation();
  const entries = MARKS.flatMap((mark) => {
    const day = days.findLast((candidate) => hasMark(candidate, mark));
    return day ? [{ mark, day }] : [];
  });
  if (entries.length === 0) return null;
  return (
    <View style={styles.legend}>
      {entries.map(({ mark, day }) => (
        <View key={mark.kind} style={styles.entry}>
          <Svg width={MARK_SIZE} height={MARK_SIZE}>
            <EventMarks days={[day]} marks={[mark]} width={MARK_SIZE} height={MARK_SIZE} />
          </Svg>
          <ColumnText variant="caption">{`${t(`chart.marks.${mark.kind}`)} ${formatLatestRun(days, mark)}`}</ColumnText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14 },
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
});
