import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Circle, Line, Rect, Svg } from "react-native-svg";
import { AxisLabel } from "@/components/charts/AxisLabel";
import { CARD_PADDING } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useContentWidth } from "@/hooks/useLayout";
import { formatPoints } from "@/utils/backtestText";

const HEIGHT = 58;
const AXIS_Y = 29;
const TOP_LABEL_Y = 11;
const BOTTOM_LABEL_Y = 55;
const BAR_RADIUS = 6;
const MARKET_LINE_RADIUS = 12;
/** Leaves room at both ends for a direction label above the axis and a bound's label below it. */
const AXIS_INSET = 64;

interface IntervalBarProps {
  low: number;
  mean: number;
  high: number;
}

/** The mean excess return and its interval, on an axis where zero is the market. */
export function IntervalBar({ low, mean, high }: IntervalBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const width = useContentWidth() - 2 * CARD_PADDING;
  const getX = scaleLinear([Math.min(low, 0), Math.max(high, 0)], [AXIS_INSET, width - AXIS_INSET]);
  // The bounds' labels point away from each other, so they cannot overlap.
  const labels = [
    { text: t("backtest.behind"), x: 0, y: TOP_LABEL_Y, textAnchor: "start" },
    { text: t("backtest.market"), x: getX(0), y: TOP_LABEL_Y, textAnchor: "middle" },
    { text: t("backtest.ahead"), x: width, y: TOP_LABEL_Y, textAnchor: "end" },
    { text: formatPoints(low), x: getX(low), y: BOTTOM_LABEL_Y, textAnchor: "end" },
    { text: formatPoints(high), x: getX(high), y: BOTTOM_LABEL_Y, textAnchor: "start" },
  ] as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t("backtest.interval", { low: formatPoints(low), high: formatPoints(high) })}
    >
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.heroBorder} />
        <Rect
          x={getX(low)}
          y={AXIS_Y - BAR_RADIUS}
          width={getX(high) - getX(low)}
          height={2 * BAR_RADIUS}
          rx={BAR_RADIUS}
          fill={colors.heroAccent}
          opacity={0.6}
        />
        <Line
          x1={getX(0)}
          x2={getX(0)}
          y1={AXIS_Y - MARKET_LINE_RADIUS}
          y2={AXIS_Y + MARKET_LINE_RADIUS}
          stroke={colors.heroText}
        />
        <Circle cx={getX(mean)} cy={AXIS_Y} r={BAR_RADIUS - 1} fill={colors.heroText} />
        {labels.map(({ text, ...position }, index) => (
          <AxisLabel key={index} fill={colors.heroSecondaryText} {...position}>
            {text}
          </AxisLabel>
        ))}
      </Svg>
    </View>
  );
}
