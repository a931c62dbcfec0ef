import { getScheduleStartDate, groupBy, type ScheduleQuery, type ScheduleRow, shiftDate } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { DataList } from "@/components/DataList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { layout } from "@/constants/layout";
import { useFilter } from "@/hooks/useFilter";
import { useDividendSchedule } from "@/hooks/useMarketData";
import { useShownPublication } from "@/hooks/useSync";
import { useWatchItems } from "@/hooks/useWatchlist";
import { TimelineEntry } from "./TimelineEntry";

const RANGES = ["upcoming", "past"] as const;

interface TimelineFilter {
  range: (typeof RANGES)[number];
  isWatchlistOnly: boolean;
}

/** An ex-date equal to the data date is past. */
function buildQuery(range: TimelineFilter["range"], dataDate: string | null): ScheduleQuery {
  if (dataDate === null) return {};
  return range === "upcoming"
    ? { from: shiftDate(dataDate, 1) }
    : { from: getScheduleStartDate(dataDate), to: dataDate };
}

/** The date nearest to the data date comes first. Events of one date stay in code order. */
function orderEvents(events: readonly ScheduleRow[], range: TimelineFilter["range"]): ScheduleRow[] {
  const eventsByDate = [...groupBy(events, (event) => event.exDate).values()];
  return (range === "past" ? eventsByDate.reverse() : eventsByDate).flat();
}

export function DividendTimeline(): ReactElement {
  const { t } = useTranslation();
  const [filter, updateFilter] = useFilter<TimelineFilter>({ range: "upcoming", isWatchlistOnly: false });
  const { range, isWatchlistOnly } = filter;
  const { dataDate } = useShownPublication();
  const { data, error } = useDividendSchedule(buildQuery(range, dataDate));
  const watchedCodes = new Set(useWatchItems().map(({ code }) => code));
  const matchingEvents = data?.rows.filter(({ code }) => !isWatchlistOnly || watchedCodes.has(code));
  const events = matchingEvents && orderEvents(matchingEvents, range);

  return (
    <>
      <View style={[layout.spreadRow, layout.screenMargin]}>
        <SegmentedControl
          variant="pills"
          values={RANGES}
          selected={range}
          getLabel={(name) => t(`dividends.ranges.${name}`)}
          onSelect={(name) => updateFilter({ range: name })}
        />
        <Chip
          icon={isWatchlistOnly ? "star" : "star-outline"}
          label={t("dividends.watchlistOnly")}
          isActive={isWatchlistOnly}
          onPress={() => updateFilter({ isWatchlistOnly: !isWatchlistOnly })}
        />
      </View>
      <DataList
        items={events}
        error={error}
        filter={filter}
        renderItem={({ item, index }) => (
          <TimelineEntry event={item} isFirstOfDate={events?.[index - 1]?.exDate !== item.exDate} />
        )}
      />
    </>
  );
}
