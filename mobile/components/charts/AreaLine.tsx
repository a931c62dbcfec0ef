import { scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";
import { createDayScale } from "./dayScale";

const VERTICAL_PADDING = 3;

interface AreaLineProps {
  /** Null breaks the line. */
  values: readonly (number | null)[];
  width: number;
  height: number;
  color?: ColorName;
  /** The values at the bottom and the top. Defaults to the lowest and the highest of `values`. */
  domain?: [number, number];
}

/** A line over a tinted area, with one point per slot. */
export function AreaLine({ values, width, height, color = "primary", domain }: AreaLineProps): ReactElement {
  const colors = useColors();
  const knownValues = values.filter((value) => value !== null);
  const { getCenter } = createDayScale(values.length, width);
  const getY = scaleLinear(domain ?? [Math.min(...knownValues), Math.max(...knownValues)], [
    height - VERTICAL_PADDING,
    VERTICAL_PADDING,
  ]);
  const shape = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getCenter(index))
    .y0(height)
    .y1((value) => getY(value ?? 0));
  return (
    <>
      <Path d={shape(values) ?? ""} fill={colors[color]} opacity={0.12} />
      <Path
        d={shape.lineY1()(values) ?? ""}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
