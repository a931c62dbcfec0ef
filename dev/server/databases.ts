import { userInfo } from "node:os";
import { describeError } from "@lotwise/server/describeError";
import pg from "pg";
import { SAMPLE_REPORT_PREFIX } from "./sample/sampleExchange";

const HINT =
  "Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/lotwise for a user who may create databases.";

/** DATABASE_URL, or localhost, with the current user as the default login. */
function getServerUrl(): URL {
  const url = URL.parse(process.env.DATABASE_URL?.trim() || "postgres://localhost:5432");
  if (!url?.protocol.startsWith("postgres")) throw new Error(`DATABASE_URL is not a postgres:// URL. ${HINT}`);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url;
}

/** The database that DATABASE_URL names, if it names one. */
export function getConfiguredDatabaseName(): string | undefined {
  return decodeURIComponent(getServerUrl().pathname.slice(1)) || undefined;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = databaseName;
  return url.href;
}

export async function runStatement<Row extends object>(
  databaseName: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: getDatabaseUrl(databaseName), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } catch (error) {
    throw new Error(`PostgreSQL at ${getServerUrl().host}: ${describeError(error)}. ${HINT}`, { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const rows = await runStatement("postgres", "select from pg_database where datname = $1", [databaseName]);
  if (rows.length > 0) return;
  await runStatement(
    "postgres",
    `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runStatement("postgres", `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Refuses to mix generated figures with the exchanges' own. The database must be migrated. */
export async function assertSameDataSource(databaseName: string, isSample: boolean): Promise<void> {
  const statement = "select from reports where starts_with(source, $1) <> $2 limit 1";
  const rows = await runStatement(databaseName, statement, [SAMPLE_REPORT_PREFIX, isSample]);
  if (rows.length === 0) return;
  throw new Error(
    `Database ${databaseName} holds ${isSample ? "exchange" : "sample"} data. Name another in DATABASE_URL.`,
  );
}
