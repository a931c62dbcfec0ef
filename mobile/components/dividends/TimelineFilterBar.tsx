import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { OptionChip } from "@/components/OptionChip";
import { SegmentedControl } from "@/components/SegmentedControl";
import { layout } from "@/constants/layout";
import { useShownPublication } from "@/hooks/useSync";
import { listMonthEndDates } from "@/utils/dividendTimeline";
import { formatMonth } from "@/utils/formatDate";
import { type DividendFilter, type FilterProps, SCHEDULE_RANGES } from "@/utils/listFilters";

interface TimelineFilterBarProps extends FilterProps<DividendFilter> {
  /** Where the past events start. Undefined for the data date. */
  endDate: string | undefined;
  onSelectEndDate: (endDate: string | undefined) => void;
}

export function TimelineFilterBar({
  filter,
  onChange,
  endDate,
  onSelectEndDate,
}: TimelineFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { dataDate } = useShownPublication();
  const { isWatchlistOnly } = filter;
  return (
    <>
      <View style={layout.spreadRow}>
        <SegmentedControl
          variant="pills"
          values={SCHEDULE_RANGES}
          selected={filter.range}
          getLabel={(range) => t(`dividends.ranges.${range}`)}
          onSelect={(range) => onChange({ range })}
        />
        <Chip
          icon={isWatchlistOnly ? "star" : "star-outline"}
          label={t("dividends.watchlistOnly")}
          isActive={isWatchlistOnly}
          onPress={() => onChange({ isWatchlistOnly: !isWatchlistOnly })}
        />
      </View>
      <ChipRow>
        {filter.range === "past" && dataDate !== null && (
          <OptionChip
            title={t("dividends.monthTitle")}
            values={[undefined, ...listMonthEndDates(dataDate)]}
            selected={endDate}
            isActive={endDate !== undefined}
            getLabel={(date) => formatMonth(date ?? dataDate)}
            onSelect={onSelectEndDate}
          />
        )}
        <MarketFilterChips filter={filter} onChange={onChange} />
      </ChipRow>
    </>
  );
}
