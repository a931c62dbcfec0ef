import type { ScoredHistory } from "@lotwise/core";
import type { Logger } from "pino";
import type { MarketHistoryLoader } from "../database/MarketHistoryLoader";
import type { Database } from "../database/schema";
import type { ReportSource } from "../exchanges/reportSource";
import type { Clock } from "./clock";

/** The history that a publication was computed from. */
export interface PublishedHistory {
  publicationId: string;
  history: ScoredHistory;
}

export interface PipelineDependencies {
  database: Database;
  historyLoader: MarketHistoryLoader;
  sources: readonly ReportSource[];
  clock: Clock;
  logger: Logger;
  /** How many trading days to backfill and publish. */
  historyDays: number;
  /** Aborted at shutdown. */
  signal: AbortSignal;
  onPublished?: (published: PublishedHistory) => Promise<void>;
}
