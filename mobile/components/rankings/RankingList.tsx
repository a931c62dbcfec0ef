import type { RankingsQuery } from "@lotwise/core";
import type { ReactElement, ReactNode } from "react";
import { DataList } from "@/components/DataList";
import { useFilter } from "@/hooks/useFilter";
import { useRankings } from "@/hooks/useMarketData";
import { RankingFilterBar } from "./RankingFilterBar";
import { RankingListHeader, RankingListRow } from "./RankingListRow";

interface RankingListProps {
  initialFilter: RankingsQuery;
  header?: ReactNode;
}

export function RankingList({ initialFilter, header }: RankingListProps): ReactElement {
  const [filter, updateFilter] = useFilter(initialFilter);
  const { data, error } = useRankings(filter);
  return (
    <DataList
      items={data?.rows}
      error={error}
      filter={filter}
      header={
        <>
          {header}
          <RankingFilterBar filter={filter} onChange={updateFilter} />
          <RankingListHeader sort={filter.sort} />
        </>
      }
      renderItem={({ item }) =>
        data ? <RankingListRow row={item} sort={filter.sort} dataDate={data.dataDate} /> : null
      }
    />
  );
}
