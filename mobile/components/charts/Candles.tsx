import { roundTo } from "@lotwise/core";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import { useColors } from "@/contexts/theme-context";
import type { Candle } from "@/utils/chartDays";
import { getSignColor } from "@/utils/signColor";
import { createDayScale } from "./dayScale";

const SIGNS = [-1, 0, 1];

interface CandlesProps {
  /** Null leaves the slot empty. */
  candles: readonly (Candle | null)[];
  width: number;
  getY: (price: number) => number;
}

/** The candles of one color are one SVG node, whatever their count. */
export function Candles({ candles, width, getY }: CandlesProps): ReactElement {
  const colors = useColors();
  const { barWidth, getCenter } = createDayScale(candles.length, width);
  const wickWidth = Math.min(1, barWidth * 0.6);
  // The stroke that draws the wick also outlines the body, which keeps a body of no height visible.
  const bodyWidth = roundTo(barWidth - wickWidth, 2);

  function buildOutline({ open, high, low, close }: Candle, index: number): string {
    const x = roundTo(getCenter(index), 2);
    const wick = `M${x} ${getY(high)}V${getY(low)}`;
    return `${wick}M${x} ${getY(open)}h${bodyWidth / 2}V${getY(close)}h${-bodyWidth}V${getY(open)}Z`;
  }

  return (
    <>
      {SIGNS.map((sign) => (
        <Path
          key={sign}
          testID="candles"
          d={candles.map((candle, index) => (candle?.sign === sign ? buildOutline(candle, index) : "")).join("")}
          fill={colors[getSignColor(sign)]}
          stroke={colors[getSignColor(sign)]}
          strokeWidth={wickWidth}
        />
      ))}
    </>
  );
}
