import { listDatedDays, type RankingsQuery } from "@lotwise/core";
import { countStoredDays } from "@/utils/listGaps";
import { useListCall } from "./useListCall";
import { useShownPublication } from "./useSync";

export const TOP_RANK_COUNT = 20;

/**
 * The codes that entered the top of the ranking since the trading day before. Empty while that day is unavailable.
 * It is requested once `isRankingLoaded`, so that its download does not delay the rows.
 */
export function useNewTopCodes(query: RankingsQuery, isRankingLoaded: boolean): readonly string[] {
  const publication = useShownPublication();
  const shownDate = query.date ?? publication.dataDate ?? "";
  const previousDate = listDatedDays(publication).findLast((date) => date < shownDate);
  const hasPreviousRanking = previousDate !== undefined && countStoredDays(publication, previousDate) >= query.period;

  const { data, isPlaceholderData } = useListCall(
    "newTopCodes",
    query,
    async (api) => {
      const listTopCodes = async (date?: string): Promise<string[]> =>
        (await api.getRankings({ ...query, date, limit: TOP_RANK_COUNT })).rows.map(({ code }) => code);
      const [codes, previousCodes] = await Promise.all([listTopCodes(query.date), listTopCodes(previousDate)]);
      return codes.filter((code) => !previousCodes.includes(code));
    },
    { enabled: isRankingLoaded && hasPreviousRanking },
  );
  return data && !isPlaceholderData ? data : [];
}
