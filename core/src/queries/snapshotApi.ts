import { type ListApi, MarketApiError } from "../schemas/marketApi";
import {
  type PublishedSnapshot,
  publishedSnapshotSchema,
  type Snapshot,
  snapshotHeaderSchema,
} from "../schemas/snapshot";
import { queryDividendSchedule, queryDividendYields } from "./dividends";
import { queryLending } from "./lending";
import { queryMarketOverview } from "./marketOverview";
import { queryRankings } from "./rankings";
import { queryScreen } from "./screen";
import { querySearch } from "./search";
import { queryWatchSummary } from "./watchSummary";

const publishedHeaderSchema = publishedSnapshotSchema
  .pick({ schemaVersion: true, publicationId: true, edition: true })
  .extend(snapshotHeaderSchema.shape);

/** Validates the header only. The server has validated the cells, and a truncated body is not JSON. */
export function parseSnapshotJson(json: string): PublishedSnapshot {
  try {
    const snapshot: unknown = JSON.parse(json);
    publishedHeaderSchema.parse(snapshot);
    return snapshot as PublishedSnapshot;
  } catch (error) {
    throw new MarketApiError("MALFORMED", `The ${json.length} characters of json are not a snapshot`, { cause: error });
  }
}

export interface SnapshotSource {
  /** Without `date`, the latest. */
  getSnapshot: (date?: string) => Snapshot | Promise<Snapshot>;
  /** Of the trading day before the latest. Null when the source does not have it. */
  getPreviousSnapshot: () => Snapshot | null | Promise<Snapshot | null>;
}

/** Answers each list call from snapshots. */
export function createSnapshotApi({ getSnapshot, getPreviousSnapshot }: SnapshotSource): ListApi {
  return {
    getRankings: async (query) => queryRankings(await getSnapshot(query.date), query),
    getLending: async (query) => queryLending(await getSnapshot(query.date), query),
    getDividendYields: async (query) => queryDividendYields(await getSnapshot(), query),
    getDividendSchedule: async (query) => queryDividendSchedule(await getSnapshot(), query),
    searchStocks: async (query) => querySearch(await getSnapshot(), query),
    getWatchSummary: async (query) => queryWatchSummary(await getSnapshot(), query),
    runScreen: async (screen) => queryScreen(await getSnapshot(), await getPreviousSnapshot(), screen),
    getMarketOverview: async (query) => queryMarketOverview(await getSnapshot(query.date), query),
  };
}
