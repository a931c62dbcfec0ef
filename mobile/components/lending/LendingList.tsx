import type { LendingQuery } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DataList } from "@/components/DataList";
import { ListNotice, MissingDataState, OmittedMarketNotice, RestrictionNotice } from "@/components/ListNotices";
import { ISSUED_SHARE_KEYS, LENDING_DAY_COUNTS } from "@/constants/lending";
import { useLending } from "@/hooks/useMarketData";
import { useMissingReports } from "@/hooks/useMissingReports";
import { useShownPublication } from "@/hooks/useSync";
import { describeMarketFilter, joinLabels } from "@/utils/filterText";
import { formatMonthDay } from "@/utils/formatDate";
import { getLendingSection } from "@/utils/lendingKeys";
import type { FilterProps } from "@/utils/listFilters";
import { countLaterDays, listMarketsWithoutIssuedShares } from "@/utils/listGaps";
import { buildSequence } from "@/utils/stockSequence";
import { LendingFilterBar } from "./LendingFilterBar";
import { LendingListHeader, LendingListRow } from "./LendingListRow";

/** Names the reports that keep the lending date behind the data date. */
function LendingDateNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { dataDate, lendingDate, recentDates } = useShownPublication();
  if (lendingDate === dataDate) return null;
  return (
    <ListNotice
      kinds={["shortSales", "margins"]}
      dayCount={countLaterDays(recentDates, lendingDate ?? "")}
      effect={lendingDate === null ? undefined : t("lending.lagging", { date: formatMonthDay(lendingDate) })}
    />
  );
}

export function LendingList({ filter, onChange }: FilterProps<LendingQuery>): ReactElement {
  const { t } = useTranslation();
  const { sort, dir, market } = filter;
  const { data, error, isPlaceholderData } = useLending(filter);
  const publication = useShownPublication();
  const keyReports = {
    kinds: [getLendingSection(sort).kind],
    dayCount: LENDING_DAY_COUNTS[sort],
    date: publication.lendingDate ?? undefined,
    market,
  };
  const marketsWithoutReport = useMissingReports(keyReports).map((report) => report.market);
  const marketsWithoutShares = ISSUED_SHARE_KEYS.includes(sort)
    ? listMarketsWithoutIssuedShares(publication, market)
    : [];
  // A stock without the figure has no rank.
  const rows = data?.rows.filter((row) => row[sort] !== null);
  const isFigureMissing = publication.lendingDate === null || rows?.length !== data?.rows.length;
  const sequence = buildSequence(t(`lending.keys.${sort}.name`), rows);

  return (
    <DataList
      items={rows}
      error={error}
      filter={filter}
      isPlaceholderData={isPlaceholderData}
      header={
        <>
          <LendingFilterBar filter={filter} onChange={onChange} />
          <LendingDateNotice />
          {publication.lendingDate !== null && (
            <OmittedMarketNotice {...keyReports} omittedMarkets={marketsWithoutReport} />
          )}
          <OmittedMarketNotice kinds={["holdings"]} market={market} omittedMarkets={marketsWithoutShares} />
          <RestrictionNotice market={market} />
        </>
      }
      filterSummary={joinLabels([sequence.title, t(`lending.directions.${dir}`), describeMarketFilter(t, filter)])}
      columnTitles={<LendingListHeader sortKey={sort} />}
      emptyState={isFigureMissing ? <MissingDataState /> : undefined}
      renderItem={({ item, index }) =>
        data && (
          <LendingListRow
            row={item}
            rank={index + 1}
            sortKey={sort}
            dataDate={publication.dataDate ?? data.dataDate}
            sequence={sequence}
          />
        )
      }
    />
  );
}
