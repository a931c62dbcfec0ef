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
import { Publisher } from "./pipeline/Publisher";
import { type RunMode, runPipeline } from "./pipeline/runPipeline";
import { isRunDue } from "./pipeline/schedule";

const DEFAULT_POLL_INTERVAL_MS = 5000;
/** One client's burst within the rate limit overflows Node's default of 511, which delays other clients by a second. */
const CONNECTION_BACKLOG = 4096;

export interface ServerOptions {
  config: Config;
  sources: readonly ReportSource[];
  clock: Clock;
  logger: Logger;
  /** How often to look for a publication made by another replica, and for a run that is due. */
  pollIntervalMs?: number;
}

export interface Server {
  app: FastifyInstance;
  /** Loads the current publication, then listens on HOST and PORT. Resolves to the URL. */
  listen: () => Promise<string>;
  /** Ingests the whole history, and resolves once the API serves the result. Never rejects. */
  runPipelineOnce: () => Promise<void>;
  /** Runs the pipeline now, at each scheduled time, and whenever any process has left a run unfinished. */
  startScheduler: () => void;
  /** Stops the pipeline between two reports, finishes open requests and closes the database. */
  close: () => Promise<void>;
}

/** Migrates the database. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { config, sources, clock, logger, pollIntervalMs = DEFAULT_POLL_INTERVAL_MS } = options;
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const database = connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  const historyLoader = new MarketHistoryLoader(database, signal);
  const market = new MarketState(database, historyLoader);
  const publisher = new Publisher({ historyLoader, clock, logger, onPublished: refreshMarket });
  const app = await buildApp({ config, market, clock, logger });
  const runQueue = new PQueue({ concurrency: 1 });

  async function refreshMarket(): Promise<void> {
    try {
      await market.refresh();
    } catch (error) {
      if (!signal.aborted) logger.warn(`Cannot read the current publication: ${describeError(error)}`);
    }
  }

  function queueRun(mode: RunMode): Promise<boolean> {
    const dependencies = { database, publisher, sources, clock, logger, historyDays: config.HISTORY_DAYS, signal };
    return runQueue.add(async () => {
      const hasRun = await runPipeline(dependencies, mode);
      await refreshMarket();
      return hasRun;
    });
  }

  /** False at shutdown. */
  function waitForNextPoll(): Promise<boolean> {
    return sleep(pollIntervalMs, true, { signal }).catch(() => false);
  }

  async function refreshUntilShutdown(): Promise<void> {
    while (await waitForNextPoll()) await refreshMarket();
  }

  async function runUntilShutdown(): Promise<void> {
    let hasRun = await queueRun("STARTUP");
    while (await waitForNextPoll()) {
      if (!hasRun) hasRun = await queueRun("STARTUP");
      else if (isRunDue(market.pipelineState, clock())) await queueRun("SCHEDULED");
    }
  }

  let polling: Promise<void> | undefined;
  app.addHook("onReady", async () => {
    await refreshMarket();
    polling = refreshUntilShutdown();
  });

  return {
    app,
    listen: () => app.listen({ host: config.HOST, port: config.PORT, backlog: CONNECTION_BACKLOG }),
    async runPipelineOnce() {
      await queueRun("WHOLE_HISTORY");
    },
    startScheduler() {
      void runUntilShutdown();
    },
    async close() {
      shutdown.abort();
      await Promise.all([app.close(), runQueue.onIdle(), polling]);
      await database.destroy();
    },
  };
}
