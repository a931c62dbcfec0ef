import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import PQueue from "p-queue";
import type { Logger } from "pino";
import { buildApp } from "./api/buildApp";
import { MarketState } from "./api/MarketState";
import type { Config } from "./config";
import { connectDatabase, migrateDatabase } from "./database/connection";
import { MarketHistoryLoader } from "./database/MarketHistoryLoader";
import { describeError } from "./describeError";
import type { ReportSource } from "./exchanges/reportSource";
import type { Clock } from "./pipeline/clock";
import { runPipeline } from "./pipeline/runPipeline";
import { scheduleRuns } from "./pipeline/schedule";

const DEFAULT_POLL_INTERVAL_MS = 5000;

export interface ServerOptions {
  config: Config;
  sources: readonly ReportSource[];
  clock: Clock;
  logger: Logger;
  /** How often to look for a publication made by another replica. */
  pollIntervalMs?: number;
}

export interface Server {
  app: FastifyInstance;
  /** Resolves when the run has ended and the API serves its result. Never rejects. */
  runPipelineOnce: () => Promise<void>;
  /** Runs the pipeline now and at each scheduled time. */
  startScheduler: () => void;
  /** Stops the pipeline between two reports, finishes open requests and closes the database. */
  close: () => Promise<void>;
}

/** Migrates the database. The caller starts listening, which first loads the current publication. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { config, sources, clock, logger, pollIntervalMs = DEFAULT_POLL_INTERVAL_MS } = options;
  const database = connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  const historyLoader = new MarketHistoryLoader(database);
  const market = new MarketState(database, historyLoader);
  const app = await buildApp({ config, market, clock, logger });

  const shutdown = new AbortController();
  const { signal } = shutdown;
  const runQueue = new PQueue({ concurrency: 1 });

  async function refreshMarket(): Promise<void> {
    try {
      await market.refresh();
    } catch (error) {
      logger.warn(`Cannot read the current publication: ${describeError(error)}`);
    }
  }

  async function pollUntilShutdown(): Promise<void> {
    while (await sleep(pollIntervalMs, true, { signal }).catch(() => false)) await refreshMarket();
  }

  async function runPipelineOnce(): Promise<void> {
    await runQueue.add(async () => {
      const onPublished = market.refresh.bind(market);
      await runPipeline({
        database,
        historyLoader,
        sources,
        clock,
        logger,
        historyDays: config.HISTORY_DAYS,
        signal,
        onPublished,
      });
      await refreshMarket();
    });
  }

  let polling: Promise<void> | undefined;
  app.addHook("onReady", async () => {
    await refreshMarket();
    polling = pollUntilShutdown();
  });

  return {
    app,
    runPipelineOnce,
    startScheduler() {
      scheduleRuns(() => market.calendar, runPipelineOnce, signal);
      void runPipelineOnce();
    },
    async close() {
      shutdown.abort();
      await Promise.all([app.close(), runQueue.onIdle(), polling]);
      await database.destroy();
    },
  };
}
