import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DataList } from "@/components/DataList";
import { ListNotice, MissingDataState, OmittedMarketNotice, RestrictionNotice } from "@/components/ListNotices";
import { StateMessage } from "@/components/StateMessage";
import { useRankings } from "@/hooks/useMarketData";
import { useNewTopCodes } from "@/hooks/useNewTopCodes";
import { useShownPublication } from "@/hooks/useSync";
import { describeRankingsQuery, getRankingTitle } from "@/utils/filterText";
import { buildRankingsQuery, type FilterProps, type RankingFilter } from "@/utils/listFilters";
import { countStoredDays, listMarketsWithoutIssuedShares } from "@/utils/listGaps";
import { buildSequence } from "@/utils/stockSequence";
import { RankingFilterBar } from "./RankingFilterBar";
import { RankingListHeader, RankingListRow } from "./RankingListRow";

export function RankingList({
  filter,
  onChange,
  header,
}: FilterProps<RankingFilter> & { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const query = buildRankingsQuery(filter);
  const { date, market, period, sort } = query;
  const { data, error, isPlaceholderData } = useRankings(query);
  const newTopCodes = useNewTopCodes(query, data !== undefined);
  const publication = useShownPublication();
  const storedDayCount = countStoredDays(publication, date);
  const omittedMarkets = sort === "CAPITAL_PCT" ? listMarketsWithoutIssuedShares(publication, market) : [];
  const sequence = buildSequence(getRankingTitle(t, query), data?.rows);

  function renderEmptyState(): ReactElement | undefined {
    if (period > storedDayCount) {
      const title = t("listGaps.shortHistory", { count: storedDayCount });
      return <StateMessage icon="hourglass-outline" title={title} hint={t("listGaps.shortHistoryHint")} />;
    }
    return omittedMarkets.length > 0 ? <MissingDataState /> : undefined;
  }

  return (
    <DataList
      items={data?.rows}
      error={error}
      filter={query}
      isPlaceholderData={isPlaceholderData}
      header={
        <>
          {header}
          <RankingFilterBar filter={filter} onChange={onChange} />
          <OmittedMarketNotice kinds={["holdings"]} market={market} omittedMarkets={omittedMarkets} />
          {query.industry && <ListNotice kinds={["companies"]} market={market} effect={t("listGaps.industries")} />}
          <RestrictionNotice market={market} date={date} />
        </>
      }
      filterSummary={describeRankingsQuery(t, query)}
      columnTitles={<RankingListHeader sort={sort} hasNewRows={newTopCodes.length > 0} />}
      emptyState={renderEmptyState()}
      renderItem={({ item }) =>
        data && (
          <RankingListRow
            row={item}
            query={query}
            dataDate={data.dataDate}
            isNew={newTopCodes.includes(item.code)}
            sequence={sequence}
          />
        )
      }
    />
  );
}
