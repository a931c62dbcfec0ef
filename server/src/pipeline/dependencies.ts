import type { Logger } from "pino";
import type { Database } from "../database/schema";
import type { ReportSource } from "../exchanges/reportSource";
import type { Clock } from "./clock";
import type { Publisher } from "./Publisher";

export interface PipelineDependencies {
  database: Database;
  publisher: Publisher;
  sources: readonly ReportSource[];
  clock: Clock;
  logger: Logger;
  /** How many trading days to backfill and publish. */
  historyDays: number;
  /** Stops the run between two reports. */
  signal: AbortSignal;
}
