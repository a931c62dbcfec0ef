import { createDatabaseIfMissing, getDatabaseUrl, runStatement } from "@lotwise/dev/server/databases";
import { test } from "@lotwise/dev/server/testing/serverTest";
import { pino } from "pino";
import { expect } from "vitest";
import { connectDatabase, createMigrator } from "./connection";

/** One report of each kind, whose ids count from 1. Each was fetched late enough to be final. */
const INITIAL_REPORTS = [
  ...["quotes", "flows", "margins", "shortSales", "borrowings", "holdings", "marketTotals"].map((kind) => [
    kind,
    "2026-12-08",
  ]),
  ["companies", "all"],
  ...["dividends", "priceEvents", "holidays"].map((kind) => [kind, "2025"]),
];

const INITIAL_ROWS = {
  tradingDays: `('2026-12-08')`,
  reports: INITIAL_REPORTS.map(
    ([kind, period]) =>
      `(default, 'sample-${kind}/LISTED', '${kind}', '${period}', '2026-12-09 22:00+08', false, 1, 'hash')`,
  ).join(),
  quotes: `(1, '2330', 'LISTED', '台積電', 2050, 2075, 2045, 2070, 15, 25932524, 53680324680, null)`,
  flows: `(2, '2330', 'LISTED', 1, 2, 3, 4, 5, 6, 7, 8)`,
  margins: `(3, '2330', 'LISTED', 1, 2, 3, 4)`,
  shortSales: `(4, '2330', 'LISTED', 1, 2, 3)`,
  borrowings: `(5, '2330', 'LISTED', 1, 2, 3)`,
  holdings: `(6, '2330', 'LISTED', 69.5, 25932524521)`,
  marketTotals: `(7, 'LISTED', 'FOREIGN', -18840000000)`,
  companies: `(8, '2330', '半導體業')`,
  dividends: `(9, '2330', '2025-12-11', '2025-11-11 17:00', 2025, 'INTERIM', 5, 0, 10, null, null, '2026-01-08')`,
  priceEvents: `(10, '2330', '2025-12-11', 'EX_DATE', 1505, 1500, 1500)`,
  holidays: `(11, '2025-12-25')`,
  publication: `(true, 'initial', 1, '2026-12-08 22:00+08', 'FINAL', '{2026-12-08}', '{}')`,
  pipelineState: `(true, 'OK', '2026-12-09 22:00+08', '[]')`,
};

async function createInitialDatabase(databaseName) {
  await createDatabaseIfMissing(databaseName);
  const database = connectDatabase(getDatabaseUrl(databaseName), pino({ level: "silent" }));
  await createMigrator(database).migrateTo("0001-initial");
  await database.destroy();
  const statements = Object.entries(INITIAL_ROWS).map(([table, rows]) => `insert into "${table}" values ${rows}`);
  await runStatement(databaseName, statements.join(";"));
}

async function readTables(databaseName) {
  const columns = Object.keys(INITIAL_ROWS).map(
    (table) => `(select json_agg(r order by r::text) from "${table}" r) as "${table}"`,
  );
  return (await runStatement(databaseName, `select ${columns.join()}`))[0];
}

test("a database at migration 0001 keeps every row", async ({ databaseName, startServer }) => {
  await createInitialDatabase(databaseName);
  const tables = await readTables(databaseName);

  await startServer();

  expect(await readTables(databaseName)).toMatchObject({
    ...tables,
    // INTERIM does not say which half or quarter.
    dividends: [{ ...tables.dividends[0], fiscalPeriod: null }],
  });
});

test("its companies and closed dividend years are requested again, unlike other closed years", async ({
  databaseName,
  runServer,
}) => {
  await createInitialDatabase(databaseName);

  const { requests } = await runServer({ historyDays: 2 });

  expect(requests).toContain("companies LISTED 2026-12-09");
  expect(requests).toContain("dividends LISTED 2025-12-31");
  expect(requests).not.toContain("priceEvents LISTED 2025-12-31");
});
