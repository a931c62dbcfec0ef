import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Line, Svg } from "react-native-svg";
import { useColors } from "@/contexts/theme-context";
import { formatMonthDay } from "@/utils/formatDate";
import { createDayScale } from "./dayScale";
import { SLOT_AXIS_HEIGHT, SlotAxis } from "./SlotAxis";

const PAN_THRESHOLD = 8;

interface DayChartProps extends PropsWithChildren {
  label: string;
  dates: readonly string[];
  plotWidth: number;
  plotHeight: number;
  /** Room for value labels to the right of the plot. */
  valueAxisWidth?: number;
  selectedDate: string | null;
  onSelect: (date: string) => void;
}

/** An SVG plot with one slot per day, a date axis and a crosshair. `children` draw the values. */
export function DayChart(props: DayChartProps): ReactElement {
  const { label, dates, plotWidth, plotHeight, valueAxisWidth = 0, selectedDate, onSelect, children } = props;
  const colors = useColors();
  const dayScale = createDayScale(dates.length, plotWidth);
  const lastIndex = dates.length - 1;
  const selectedIndex = selectedDate === null ? -1 : dates.indexOf(selectedDate);
  const currentIndex = selectedIndex === -1 ? lastIndex : selectedIndex;

  function selectIndex(index: number): void {
    const date = dates[Math.min(Math.max(index, 0), lastIndex)];
    if (date !== undefined) onSelect(date);
  }
  const selectPosition = ({ x }: { x: number }): void => selectIndex(dayScale.getIndex(x));

  // A vertical drag fails the pan, which leaves it to the scroll view.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(selectPosition);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(PAN_THRESHOLD).onStart(selectPosition);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        aria-valuetext={formatMonthDay(dates[currentIndex] ?? null)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(currentIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
      >
        <Svg width={plotWidth + valueAxisWidth} height={plotHeight + SLOT_AXIS_HEIGHT}>
          {children}
          <SlotAxis labels={dates.map(formatMonthDay)} width={plotWidth} top={plotHeight} />
          {selectedIndex !== -1 && (
            <Line
              x1={dayScale.getCenter(selectedIndex)}
              x2={dayScale.getCenter(selectedIndex)}
              y1={0}
              y2={plotHeight}
              stroke={colors.text}
              strokeDasharray="3 3"
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
