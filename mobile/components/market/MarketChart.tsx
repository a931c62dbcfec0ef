import type { ReactElement } from "react";
import { AxisLabel } from "@/components/charts/AxisLabel";
import { Crosshair, CrosshairPlot, useCrosshair } from "@/components/charts/Crosshair";
import { createDayScale } from "@/components/charts/dayScale";
import { SLOT_AXIS_HEIGHT, SlotAxis } from "@/components/charts/SlotAxis";
import { CARD_PADDING } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useContentWidth } from "@/hooks/useLayout";
import { joinLabels } from "@/utils/filterText";
import { formatMonthDay } from "@/utils/formatDate";

const PLOT_HEIGHT = 56;
const CHART_HEIGHT = PLOT_HEIGHT + SLOT_AXIS_HEIGHT;
const READOUT_MARGIN = 4;

interface DateAxisProps {
  labels: readonly string[];
  describeSlot: (index: number) => string;
}

/** The dates, or the selected day's date and value on the wider side of the crosshair. */
function DateAxis({ labels, describeSlot }: DateAxisProps): ReactElement {
  const colors = useColors();
  const { selectedIndex, slotCount, plotWidth } = useCrosshair();
  if (selectedIndex === null) return <SlotAxis labels={labels} width={plotWidth} top={PLOT_HEIGHT} />;

  const crosshairX = createDayScale(slotCount, plotWidth).getCenter(selectedIndex);
  const isOnRight = crosshairX < plotWidth / 2;
  return (
    <AxisLabel
      x={isOnRight ? crosshairX + READOUT_MARGIN : crosshairX - READOUT_MARGIN}
      y={CHART_HEIGHT - READOUT_MARGIN}
      textAnchor={isOnRight ? "start" : "end"}
      fill={colors.text}
    >
      {describeSlot(selectedIndex)}
    </AxisLabel>
  );
}

interface MarketChartProps {
  label: string;
  dates: readonly string[];
  /** One per date. */
  valueTexts: readonly string[];
  renderPlot: (size: { width: number; height: number }) => ReactElement;
}

/** A card's plot with one slot per day and a crosshair. */
export function MarketChart({ label, dates, valueTexts, renderPlot }: MarketChartProps): ReactElement {
  const width = useContentWidth() - 2 * CARD_PADDING;
  const dateTexts = dates.map(formatMonthDay);
  const describeSlot = (index: number): string => joinLabels([dateTexts[index], valueTexts[index]]);
  return (
    <Crosshair key={dates.join()} slotCount={dates.length} plotWidth={width}>
      <CrosshairPlot summary={label} describeSlot={describeSlot} height={CHART_HEIGHT}>
        {renderPlot({ width, height: PLOT_HEIGHT })}
        <DateAxis labels={dateTexts} describeSlot={describeSlot} />
      </CrosshairPlot>
    </Crosshair>
  );
}
