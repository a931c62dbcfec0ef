import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Line, Svg } from "react-native-svg";
import { AxisLabel } from "@/components/charts/AxisLabel";
import { createDayScale } from "@/components/charts/dayScale";
import { SLOT_AXIS_HEIGHT, SlotAxis } from "@/components/charts/SlotAxis";
import { CARD_PADDING } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useContentWidth } from "@/hooks/useLayout";
import { formatMonthDay } from "@/utils/formatDate";

const PLOT_HEIGHT = 56;
const CHART_HEIGHT = PLOT_HEIGHT + SLOT_AXIS_HEIGHT;
const PAN_THRESHOLD = 8;

interface MarketChartProps {
  label: string;
  dates: readonly string[];
  /** One per date. */
  valueTexts: readonly string[];
  renderPlot: (size: { width: number; height: number }) => ReactElement;
}

/** A card's plot with one slot per day. A touch moves a crosshair, whose date and value replace the date axis. */
export function MarketChart({ label, dates, valueTexts, renderPlot }: MarketChartProps): ReactElement {
  const colors = useColors();
  const width = useContentWidth() - 2 * CARD_PADDING;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { getCenter, getIndex } = createDayScale(dates.length, width);
  const dateTexts = dates.map(formatMonthDay);
  const lastIndex = dates.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;
  const readout = [dateTexts[currentIndex], valueTexts[currentIndex]].join(" · ");
  const crosshairX = getCenter(currentIndex);

  const selectIndex = (index: number): void => setSelectedIndex(Math.min(Math.max(index, 0), lastIndex));
  const selectPosition = ({ x }: { x: number }): void => selectIndex(getIndex(x));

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
        aria-valuetext={readout}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(currentIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
      >
        <Svg width={width} height={CHART_HEIGHT}>
          {renderPlot({ width, height: PLOT_HEIGHT })}
          {selectedIndex === null ? (
            <SlotAxis labels={dateTexts} width={width} top={PLOT_HEIGHT} />
          ) : (
            <>
              <Line
                x1={crosshairX}
                x2={crosshairX}
                y1={0}
                y2={PLOT_HEIGHT}
                stroke={colors.text}
                strokeDasharray="3 3"
              />
              <AxisLabel
                x={crosshairX}
                y={CHART_HEIGHT - 3}
                textAnchor={crosshairX < width / 2 ? "start" : "end"}
                fill={colors.text}
              >
                {readout}
              </AxisLabel>
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
