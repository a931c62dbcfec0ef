import { groupBy } from "@lotwise/core";
import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { Line, Path } from "react-native-svg";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";
import { createDayScale } from "./dayScale";

export interface Bar {
  /** Null leaves the slot empty. */
  value: number | null;
  color: ColorName;
}

interface BarsProps {
  bars: readonly Bar[];
  width: number;
  top?: number;
  height: number;
}

/** One bar per slot, above or below a zero line. The bars of one color are one SVG node. */
export function Bars({ bars, width, top = 0, height }: BarsProps): ReactElement {
  const colors = useColors();
  const values = bars.map(({ value }) => value ?? 0);
  const { barWidth, getCenter } = createDayScale(bars.length, width);
  const getY = scaleLinear([Math.min(0, ...values), Math.max(0, ...values)], [top + height, top]);
  const outlines = bars.map(({ value, color }, index) => ({
    color,
    path: `M${getCenter(index) - barWidth / 2} ${getY(0)}V${getY(value ?? 0)}h${barWidth}V${getY(0)}Z`,
  }));
  return (
    <>
      <Line x1={0} x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.border} />
      {[...groupBy(outlines, ({ color }) => color)].map(([color, group]) => (
        <Path key={color} d={group.map(({ path }) => path).join("")} fill={colors[color]} opacity={0.8} />
      ))}
    </>
  );
}
