import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import * as initial from "./migrations/0001-initial";
import * as moreDatasets from "./migrations/0002-more-datasets";
import type { Database } from "./schema";

/** A released migration is never edited. Add a numbered file and list it here. */
const MIGRATIONS = { "0001-initial": initial, "0002-more-datasets": moreDatasets };

const CONNECTION_TIMEOUT_MS = 10_000;
/** Any number that no other application on the database uses as an advisory lock. */
const PIPELINE_LOCK_ID = 1_282_372_727;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  // By default pg reads a date as local midnight, which is the previous day in UTC for a server in Taipei.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // An unhandled "error" event ends the process. The pool emits it for idle clients, and a client in use emits its own.
  const logLostConnection = (error: Error): void => logger.warn(`Database connection lost: ${error.message}`);
  pool.on("error", logLostConnection);
  pool.on("acquire", (client) => client.on("error", logLostConnection));
  pool.on("release", (_error, client) => client.off("error", logLostConnection));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error("Cannot migrate the database at DATABASE_URL", { cause: error });
}

/**
 * Runs `task` unless another process holds the lock, and returns whether it ran. PostgreSQL releases
 * the lock of a dead process.
 */
export async function runWithPipelineLock(database: Database, task: () => Promise<void>): Promise<boolean> {
  return database.connection().execute(async (connection) => {
    const { rows } = await sql<{ isAcquired: boolean }>`
      select pg_try_advisory_lock(${PIPELINE_LOCK_ID}) as "isAcquired"`.execute(connection);
    if (!rows[0]?.isAcquired) return false;
    try {
      await task();
      return true;
    } finally {
      await sql`select pg_advisory_unlock(${PIPELINE_LOCK_ID})`.execute(connection);
    }
  });
}
