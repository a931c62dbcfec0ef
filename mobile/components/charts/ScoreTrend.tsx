import { MAX_SCORE, type StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Line } from "react-native-svg";
import { ColumnText } from "@/components/AppText";
import { useColors } from "@/contexts/theme-context";
import { formatMonthDay } from "@/utils/formatDate";
import { formatDecimal } from "@/utils/formatNumber";
import { AreaLine } from "./AreaLine";
import { AxisLabel } from "./AxisLabel";
import { Crosshair, CrosshairPlot, useCrosshair } from "./Crosshair";
import { SLOT_AXIS_HEIGHT, SlotAxis } from "./SlotAxis";

const HEIGHT = 72;
const VALUE_AXIS_WIDTH = 24;

function ScoreReadout({ describeSlot }: { describeSlot: (index: number) => string }): ReactElement {
  const { selectedIndex, slotCount } = useCrosshair();
  return (
    <ColumnText testID="score-readout" variant="caption">
      {describeSlot(selectedIndex ?? slotCount - 1)}
    </ColumnText>
  );
}

interface ScoreTrendProps extends Pick<StockDetail, "scores"> {
  /** Oldest first. A day without a score leaves a gap in the line. */
  tradingDates: readonly string[];
  width: number;
}

/** Drawn on the full 0 to 100 scale, with a line at 50, so that stocks can be compared. */
export function ScoreTrend({ scores, tradingDates, width }: ScoreTrendProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const dates = tradingDates.filter((date) => date >= (scores[0]?.date ?? ""));
  const dailyScores = dates.map((date) => scores.find((score) => score.date === date));

  function describeSlot(index: number): string {
    const date = formatMonthDay(dates[index] ?? null);
    const day = dailyScores[index];
    if (!day) return t("score.noReadout", { date });
    const [flow, lending, volume] = [day.flowPart, day.lendingPart, day.volumePart].map((part) =>
      formatDecimal(part, 1),
    );
    return t("score.readout", { date, score: day.score, flow, lending, volume });
  }

  return (
    <Crosshair key={dates[0]} slotCount={dates.length} plotWidth={plotWidth} valueAxisWidth={VALUE_AXIS_WIDTH}>
      <ScoreReadout describeSlot={describeSlot} />
      <CrosshairPlot
        summary={t("score.trendLabel", { first: scores[0]?.score, last: scores.at(-1)?.score })}
        describeSlot={describeSlot}
        height={HEIGHT + SLOT_AXIS_HEIGHT}
      >
        <Line x1={0} x2={plotWidth} y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={colors.border} strokeDasharray="3 3" />
        <AreaLine
          values={dailyScores.map((day) => day?.score ?? null)}
          domain={[0, MAX_SCORE]}
          width={plotWidth}
          height={HEIGHT}
        />
        <AxisLabel x={width} y={10} textAnchor="end">
          {MAX_SCORE}
        </AxisLabel>
        <AxisLabel x={width} y={HEIGHT / 2 + 4} textAnchor="end">
          {MAX_SCORE / 2}
        </AxisLabel>
        <SlotAxis labels={dates.map(formatMonthDay)} width={plotWidth} top={HEIGHT} />
      </CrosshairPlot>
    </Crosshair>
  );
}
