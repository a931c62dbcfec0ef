import type { DailyQuote } from "@lotwise/core";
import { scaleLinear } from "d3-scale";
import { Fragment, type ReactElement } from "react";
import { G, Line, Rect } from "react-native-svg";
import { useColors } from "@/contexts/theme-context";
import { formatDecimal } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";
import { AxisLabel } from "./AxisLabel";
import { createDayScale } from "./dayScale";

const TICK_COUNT = 5;
const VERTICAL_PADDING = 8;

interface Candle {
  index: number;
  open: number;
  high: number;
  low: number;
  close: number;
  /** A candle without a body, such as a day locked at its price limit, takes the sign of the day's change. */
  sign: number | null;
}

function listAdjustedCandles(quotes: readonly DailyQuote[]): Candle[] {
  return quotes.flatMap(({ open, high, low, close, changePct, adjustmentRatio: ratio }, index) => {
    if (open === null || high === null || low === null || close === null || ratio === null) return [];
    const sign = close === open ? changePct : close - open;
    return [{ index, open: open / ratio, high: high / ratio, low: low / ratio, close: close / ratio, sign }];
  });
}

interface CandlesProps {
  quotes: readonly DailyQuote[];
  width: number;
  height: number;
  valueAxisWidth: number;
}

export function Candles({ quotes, width, height, valueAxisWidth }: CandlesProps): ReactElement {
  const colors = useColors();
  const candles = listAdjustedCandles(quotes);
  const { barWidth, getCenter } = createDayScale(quotes.length, width);
  const priceRange = [Math.min(...candles.map(({ low }) => low)), Math.max(...candles.map(({ high }) => high))];
  const getY = scaleLinear(priceRange, [height - VERTICAL_PADDING, VERTICAL_PADDING]);
  return (
    <>
      {getY.ticks(TICK_COUNT).map((price) => (
        <Fragment key={price}>
          <Line x1={0} x2={width} y1={getY(price)} y2={getY(price)} stroke={colors.border} strokeDasharray="3 3" />
          <AxisLabel x={width + valueAxisWidth} y={getY(price) + 4} textAnchor="end">
            {formatDecimal(price, 0, 3)}
          </AxisLabel>
        </Fragment>
      ))}
      {candles.map(({ index, open, high, low, close, sign }) => (
        <G key={index} testID="candle" fill={colors[getSignColor(sign)]}>
          <Rect x={getCenter(index) - 0.5} y={getY(high)} width={1} height={getY(low) - getY(high)} />
          <Rect
            x={getCenter(index) - barWidth / 2}
            y={getY(Math.max(open, close))}
            width={barWidth}
            height={Math.max(Math.abs(getY(open) - getY(close)), 1)}
            rx={1}
          />
        </G>
      ))}
    </>
  );
}
