import type { Backtest } from "./backtest";
import type { Meta } from "./meta";
import type {
  DateQuery,
  LendingQuery,
  MarketQuery,
  RankingsQuery,
  ScheduleQuery,
  SearchQuery,
  WatchSummaryQuery,
  YieldQuery,
} from "./requests";
import type {
  LendingRow,
  List,
  MarketOverview,
  RankingRow,
  ScheduleRow,
  ScreenResult,
  SearchRow,
  YieldRow,
} from "./responses";
import type { Screen } from "./screen";
import type { PublishedStockDetail, StockDetailQuery } from "./stockDetail";
import type { WatchRow } from "./watchSummary";

/** The calls that a snapshot can answer. */
export interface ListApi {
  getRankings(query: RankingsQuery): Promise<List<RankingRow>>;
  getLending(query: LendingQuery): Promise<List<LendingRow>>;
  getDividendYields(query: YieldQuery): Promise<List<YieldRow>>;
  getDividendSchedule(query: ScheduleQuery): Promise<List<ScheduleRow>>;
  searchStocks(query: SearchQuery): Promise<List<SearchRow>>;
  getWatchSummary(query: WatchSummaryQuery): Promise<List<WatchRow>>;
  runScreen(screen: Screen): Promise<ScreenResult>;
  getMarketOverview(query: MarketQuery): Promise<MarketOverview>;
}

/** A response body with the publication that it was computed from. */
export type Published<Body> = Body & { publicationId: string };

export type PublishedListApi = {
  [Call in keyof ListApi]: (
    ...parameters: Parameters<ListApi[Call]>
  ) => Promise<Published<Awaited<ReturnType<ListApi[Call]>>>>;
};

/** The part of `AbortSignal` that a call uses, because core has no platform types. */
export interface CancelSignal {
  readonly aborted: boolean;
  addEventListener(type: "abort", listener: () => void): void;
}

/** Every call rejects with a `MarketApiError`. */
export interface MarketApi extends PublishedListApi {
  getMeta(): Promise<Meta>;
  /** The body as text, so that it can be stored without serializing it. `parseSnapshotJson` reads it. */
  getSnapshotJson(query: DateQuery): Promise<string>;
  getStockDetail(code: string, query?: StockDetailQuery): Promise<PublishedStockDetail>;
  runBacktest(screen: Screen, signal?: CancelSignal): Promise<Published<Backtest>>;
}

export const MARKET_API_ERROR_KINDS = [
  "NETWORK",
  "TIMEOUT",
  "SERVER",
  "BUSY",
  "MALFORMED",
  "BAD_REQUEST",
  "NOT_FOUND",
  "NOT_PUBLISHED",
  "OTHER_PUBLICATION",
  "CANCELED",
] as const;
export type MarketApiErrorKind = (typeof MARKET_API_ERROR_KINDS)[number];

export class MarketApiError extends Error {
  override readonly name = "MarketApiError";
  readonly kind: MarketApiErrorKind;

  constructor(kind: MarketApiErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}
