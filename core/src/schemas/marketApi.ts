import type { Backtest } from "./backtest";
import type { Meta } from "./meta";
import type {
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
import type { PublishedSnapshot } from "./snapshot";
import type { StockDetail } from "./stockDetail";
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

/** Every call rejects with a `MarketApiError`. */
export interface MarketApi extends ListApi {
  getMeta(): Promise<Meta>;
  getSnapshot(): Promise<PublishedSnapshot>;
  getStockDetail(code: string): Promise<StockDetail>;
  runBacktest(screen: Screen): Promise<Backtest>;
}

export type MarketApiErrorKind = "NETWORK" | "TIMEOUT" | "SERVER" | "MALFORMED" | "NOT_FOUND" | "NOT_PUBLISHED";

export class MarketApiError extends Error {
  override readonly name = "MarketApiError";
  readonly kind: MarketApiErrorKind;

  constructor(kind: MarketApiErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}
