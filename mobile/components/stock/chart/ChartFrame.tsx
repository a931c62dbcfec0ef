import type { StockChart } from "@lotwise/core";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import { NumberText } from "@/components/AppText";
import { Crosshair, useCrosshair } from "@/components/charts/Crosshair";
import { SLOT_AXIS_HEIGHT, SlotAxis } from "@/components/charts/SlotAxis";
import { Icon } from "@/components/Icon";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { CHART_DAY_COUNTS, useChartPreference } from "@/hooks/useChartPreference";
import { useContentWidth } from "@/hooks/useLayout";
import { type ChartDay, listChartDays } from "@/utils/chartDays";
import { formatYearMonth } from "@/utils/chartText";
import { formatDate, formatMonthDay } from "@/utils/formatDate";
import { formatSignedPercent } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";

export const VALUE_AXIS_WIDTH = 48;
/** A longer chart is labelled by month. */
const MAX_DAY_LABEL_DAY_COUNT = 120;

export interface PaneProps {
  days: readonly ChartDay[];
  plotWidth: number;
}

/** Names the day under the crosshair, and hides the crosshair when pressed. */
function SelectedDayButton({ days }: Pick<PaneProps, "days">): ReactElement | null {
  const { t } = useTranslation();
  const { selectedIndex, selectIndex } = useCrosshair();
  const day = selectedIndex === null ? undefined : days[selectedIndex];
  if (!day) return null;
  return (
    <Touchable aria-label={t("chart.showLatest")} onPress={() => selectIndex(null)} style={styles.selectedDay}>
      <View>
        <NumberText variant="badge">{formatDate(day.date)}</NumberText>
        <NumberText variant="badge" color={getSignColor(day.changePct)}>
          {formatSignedPercent(day.changePct)}
        </NumberText>
      </View>
      <Icon name="close-circle" size={18} color="secondaryText" />
    </Touchable>
  );
}

/** The days of the range that the user chose, and the width to draw them in. */
export function usePaneProps(chart: StockChart): PaneProps {
  const [{ dayCount }] = useChartPreference();
  const plotWidth = useContentWidth() - VALUE_AXIS_WIDTH;
  return { days: listChartDays(chart, dayCount), plotWidth };
}

/** The range choice, one crosshair and the date axis, around the panes in `children`. */
export function ChartFrame({ days, plotWidth, children }: PropsWithChildren<PaneProps>): ReactElement {
  const { t } = useTranslation();
  const [{ dayCount }, changePreference] = useChartPreference();
  const formatLabel = days.length > MAX_DAY_LABEL_DAY_COUNT ? formatYearMonth : formatMonthDay;
  return (
    <Crosshair key={days[0]?.date} slotCount={days.length} plotWidth={plotWidth} valueAxisWidth={VALUE_AXIS_WIDTH}>
      <View>
        <View style={[layout.row, styles.toolbar]}>
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <SegmentedControl
              variant="pills"
              values={CHART_DAY_COUNTS}
              selected={dayCount}
              getLabel={(value) => t("chart.range", { dayCount: value })}
              onSelect={(value) => changePreference({ dayCount: value })}
            />
          </ScrollView>
          <SelectedDayButton days={days} />
        </View>
        {children}
        <Svg aria-hidden width={plotWidth} height={SLOT_AXIS_HEIGHT}>
          <SlotAxis labels={days.map(({ date }) => formatLabel(date))} width={plotWidth} top={0} />
        </Svg>
      </View>
    </Crosshair>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginBottom: 2 },
  selectedDay: { flexDirection: "row", alignItems: "center", gap: 4 },
});
