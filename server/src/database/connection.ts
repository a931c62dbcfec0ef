import { Socket } from "node:net";
import { Kysely, Migrator, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import * as initial from "./migrations/0001-initial";
import * as moreDatasets from "./migrations/0002-more-datasets";
import * as reportEditions from "./migrations/0003-report-editions";
import type { Database } from "./schema";

/** A released migration is never edited. Add a numbered file and list it here. */
const MIGRATIONS = {
  "0001-initial": initial,
  "0002-more-datasets": moreDatasets,
  "0003-report-editions": reportEditions,
};

const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_INACTIVITY_TIMEOUT_MS = 60_000;
const SERVER_TIMEOUT_SETTINGS = ["statement_timeout", "idle_in_transaction_session_timeout", "idle_session_timeout"];

/** pg's own `query_timeout` rejects the query but returns its unresponsive connection to the pool. */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy(new Error(`No response for ${timeoutMs} ms`)));
}

/** Makes PostgreSQL release the locks of an unresponsive client. A pooler would reject these as start-up parameters. */
async function setServerTimeouts(client: pg.ClientBase, timeoutMs: number): Promise<void> {
  const statement = "select set_config(name, $1, false) from pg_settings where name = any($2)";
  await client.query(statement, [timeoutMs, SERVER_TIMEOUT_SETTINGS]);
}

/** Both ends close a connection that has been inactive for `timeoutMs`. */
export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  timeoutMs = DEFAULT_INACTIVITY_TIMEOUT_MS,
): Database {
  // By default pg reads a date as local midnight, which is the previous day in UTC for a server in Taipei.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: timeoutMs / 2,
    stream: () => createSocket(timeoutMs),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits this hook, although its types say void.
    onConnect: (client) => setServerTimeouts(client, timeoutMs),
    types,
  });
  // An unhandled "error" event ends the process. The pool repeats that of an idle client.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn(`Database connection lost: ${error.message}`));
  });
  pool.on("error", () => undefined);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
}

export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error("Cannot migrate the database at DATABASE_URL", { cause: error });
}
