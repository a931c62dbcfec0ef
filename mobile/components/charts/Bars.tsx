import { scaleLinear } from "d3-scale";
import type { ReactElement } from "react";
import { Line, Rect } from "react-native-svg";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";
import { createDayScale } from "./dayScale";

export interface Bar {
  value: number;
  color: ColorName;
}

interface BarsProps {
  bars: readonly Bar[];
  width: number;
  top: number;
  height: number;
}

/** One bar per day, above or below a zero line. */
export function Bars({ bars, width, top, height }: BarsProps): ReactElement {
  const colors = useColors();
  const values = bars.map(({ value }) => value);
  const { barWidth, getCenter } = createDayScale(bars.length, width);
  const getY = scaleLinear([Math.min(0, ...values), Math.max(0, ...values)], [top + height, top]);
  return (
    <>
      <Line x1={0} x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.border} />
      {bars.map(({ value, color }, index) => (
        <Rect
          key={index}
          x={getCenter(index) - barWidth / 2}
          y={getY(Math.max(value, 0))}
          width={barWidth}
          height={Math.abs(getY(value) - getY(0))}
          rx={1}
          fill={colors[color]}
          opacity={0.75}
        />
      ))}
    </>
  );
}
