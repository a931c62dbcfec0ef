import { MAX_SCORE } from "@lotwise/core";
import { scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line, Path, Svg } from "react-native-svg";
import { useColors } from "@/contexts/theme-context";

const HEIGHT = 64;

/** Drawn on the full 0 to 100 scale, with a line at 50, so that stocks can be compared. */
export function ScoreTrend({ scores, width }: { scores: number[]; width: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const getX = scaleLinear([0, scores.length - 1], [0, width]);
  const getY = scaleLinear([0, MAX_SCORE], [HEIGHT - 1, 1]);
  const shape = area<number>((_, index) => getX(index), HEIGHT, getY);
  return (
    <View accessible role="img" aria-label={t("score.trendLabel", { first: scores[0], last: scores.at(-1) })}>
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={colors.border} strokeDasharray="3 3" />
        <Path d={shape(scores) ?? ""} fill={colors.primary} opacity={0.12} />
        <Path
          d={shape.lineY1()(scores) ?? ""}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
