import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DataList } from "@/components/DataList";
import { ListNotice, MissingDataState, RestrictionNotice } from "@/components/ListNotices";
import { StateMessage } from "@/components/StateMessage";
import { useDividendSchedule } from "@/hooks/useMarketData";
import { useMissingReports } from "@/hooks/useMissingReports";
import { useShownPublication } from "@/hooks/useSync";
import { useWatchItems } from "@/hooks/useWatchlist";
import { buildScheduleQuery, buildTimelineItems } from "@/utils/dividendTimeline";
import type { DividendFilter, FilterProps } from "@/utils/listFilters";
import { buildSequence } from "@/utils/stockSequence";
import { TimelineDate, TimelineEntry } from "./TimelineEntry";
import { TimelineFilterBar } from "./TimelineFilterBar";

export function DividendTimeline({ filter, onChange }: FilterProps<DividendFilter>): ReactElement {
  const { t } = useTranslation();
  const { range, market, isWatchlistOnly } = filter;
  const [endDate, setEndDate] = useState<string>();
  const { dataDate } = useShownPublication();
  const { data, error, isPlaceholderData } = useDividendSchedule(buildScheduleQuery(filter, dataDate, endDate));
  const inputs = { kinds: ["dividends"], dayCount: Infinity, market } as const;
  const isIncomplete = useMissingReports(inputs).length > 0;
  const watchedCodes = new Set(useWatchItems().map(({ code }) => code));
  const events = data?.rows.filter(({ code }) => !isWatchlistOnly || watchedCodes.has(code));
  const items = events && buildTimelineItems(events, range);
  const sequence = buildSequence(
    t("dividends.views.schedule"),
    items?.filter((item) => item.type === "event"),
  );

  function renderEmptyState(): ReactElement | undefined {
    const action = { label: t("dividends.showAllStocks"), onPress: () => onChange({ isWatchlistOnly: false }) };
    if (isWatchlistOnly && watchedCodes.size === 0) {
      return (
        <StateMessage
          icon="star-outline"
          title={t("dividends.emptyWatchlist")}
          hint={t("dividends.emptyWatchlistHint")}
          action={action}
        />
      );
    }
    if (isIncomplete) return <MissingDataState />;
    return isWatchlistOnly ? (
      <StateMessage icon="star-outline" title={t("dividends.noWatchedEvents")} action={action} />
    ) : undefined;
  }

  return (
    <DataList
      items={items}
      error={error}
      filter={[filter, endDate]}
      isPlaceholderData={isPlaceholderData}
      header={
        <>
          <TimelineFilterBar filter={filter} onChange={onChange} endDate={endDate} onSelectEndDate={setEndDate} />
          <ListNotice {...inputs} effect={t("listGaps.schedule")} />
          <RestrictionNotice market={market} />
        </>
      }
      emptyState={renderEmptyState()}
      getItemType={({ type }) => type}
      stickyHeaderIndices={items?.flatMap(({ type }, index) => (type === "heading" ? [index] : []))}
      renderItem={({ item, target }) =>
        item.type === "heading" ? (
          <TimelineDate heading={item} isPinned={target === "StickyHeader"} />
        ) : (
          <TimelineEntry event={item} sequence={sequence} />
        )
      }
    />
  );
}
