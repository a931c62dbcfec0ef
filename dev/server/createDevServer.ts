import cors from "@fastify/cors";
import { type Config, parseConfig } from "@lotwise/server/config";
import { createServer, type Server, type ServerOptions } from "@lotwise/server/createServer";
import type { ReportSource } from "@lotwise/server/exchanges/reportSource";
import type { Clock } from "@lotwise/server/pipeline/clock";
import { pino } from "pino";
import pretty from "pino-pretty";
import { assertSameDataSource, createDatabaseIfMissing, getDatabaseUrl } from "./databases";
import { createSampleSources, SAMPLE_REPORT_PREFIX } from "./sample/sampleExchange";
import { listSampleSecurities } from "./sample/securities";

export const SAMPLE_DATABASE_NAME = "lotwise_sample";
const SAMPLE_SECURITY_COUNT = 240;

export interface DevServerOptions extends Omit<ServerOptions, "config" | "logger"> {
  databaseName: string;
  /** Server configuration other than DATABASE_URL. */
  environment: Record<string, string | undefined>;
}

export function createDefaultSampleSources(clock: Clock): ReportSource[] {
  return createSampleSources(listSampleSecurities(SAMPLE_SECURITY_COUNT), clock);
}

/**
 * The production server on a database that is created if missing. It also allows cross-origin
 * requests, for Chromium.
 */
export async function createDevServer(options: DevServerOptions): Promise<Server & { config: Config }> {
  const { databaseName, environment, ...serverOptions } = options;
  const config = parseConfig({ ...environment, DATABASE_URL: getDatabaseUrl(databaseName) });
  const logger = pino({ level: config.LOG_LEVEL }, pretty({ ignore: "pid,hostname", sync: true }));
  await createDatabaseIfMissing(databaseName);
  const server = await createServer({ ...serverOptions, config, logger });
  try {
    await assertSameDataSource(
      databaseName,
      options.sources.some(({ name }) => name.startsWith(SAMPLE_REPORT_PREFIX)),
    );
  } catch (error) {
    await server.close();
    throw error;
  }
  await server.app.register(cors);
  return { ...server, config };
}
