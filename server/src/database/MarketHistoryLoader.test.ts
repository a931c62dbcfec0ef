import { runStatement } from "@lotwise/dev/server/databases";
import { editRecords } from "@lotwise/dev/server/testing/faults";
import { POLL_OPTIONS, test } from "@lotwise/dev/server/testing/serverTest";
import { expect } from "vitest";

async function runPipelineAt(server, now) {
  server.setNow(now);
  await server.runPipelineOnce();
}

test.for(["/v1/snapshot", "/v1/stocks/2330"])(
  "after one more day, a running server has the same %s as a restarted one",
  async (url, { runServer }) => {
    const running = await runServer({ now: "2026-12-08T17:00", historyDays: 25 });
    await runPipelineAt(running, "2026-12-09T23:00");
    const body = await running.getJson(url);

    const restarted = await runServer({ historyDays: 25 });

    expect(body).toEqual({ ...(await restarted.getJson(url)), dataDate: "2026-12-09" });
  },
);

test("a running server reads a revised day again", async ({ runServer }) => {
  let trustBuy = 0;
  const server = await runServer({
    now: "2026-12-09T17:00",
    interceptReport: (request, { records }) =>
      request.startsWith("flows")
        ? { records: records.map((record) => ({ ...record, trustBuy, trustSell: 22_000 })) }
        : undefined,
  });
  trustBuy = 176_586;

  await runPipelineAt(server, "2026-12-09T17:00");

  expect((await server.getJson("/v1/watch-summary?codes=2330")).rows[0].trustNetShares).toBe(154_586);
});

test("a final edition does not read an unchanged month again", async ({ runServer, databaseName }) => {
  const server = await runServer({ now: "2026-12-09T17:00" });
  await runStatement(databaseName, `delete from quotes using reports where id = "reportId" and period < '2026-12'`);

  await runPipelineAt(server, "2026-12-09T23:00");

  expect(await server.getJson("/v1/stocks/2330")).toMatchObject({ edition: "FINAL", quotes: { length: 12 } });
});

test.for([
  ["oldest", "2026-11-30"],
  ["newest", "2026-12-01"],
])("one more day does not read the %s month's unchanged days again", async ([, date], { runServer, databaseName }) => {
  const server = await runServer({ now: "2026-12-08T23:00" });
  await runStatement(databaseName, `delete from quotes using reports where id = "reportId" and period = $1`, [date]);

  await runPipelineAt(server, "2026-12-09T23:00");

  expect(await server.getJson("/v1/stocks/2330")).toMatchObject({ dataDate: "2026-12-09", quotes: { length: 12 } });
});

test("a replica serves the published edition of a report that was revised since", async ({
  runServer,
  startServer,
  databaseName,
}) => {
  const published = await runServer({ now: "2026-12-09T17:00" });
  await runStatement(databaseName, `alter table publication add check (edition = 'PRELIMINARY')`);
  await runServer({ interceptReport: editRecords("quotes LISTED 2026-12-09", { high: 9999 }) });

  const replica = await startServer();

  expect((await replica.getJson("/v1/stocks/2330")).quotes.at(-1)).toEqual({
    ...(await published.getJson("/v1/stocks/2330")).quotes.at(-1),
    date: "2026-12-09",
  });
});

test("a superseded edition is deleted once its revision is published", async ({ runServer, databaseName }) => {
  await runServer({
    now: "2026-12-09T17:00",
    interceptReport: editRecords("quotes LISTED 2026-12-09", { high: 9999 }),
  });

  await runServer();

  expect(await runStatement(databaseName, "select code from quotes where high = 9999")).toEqual([]);
});

test.for(["quotes", "dividends"])(
  "a publication is not served until a restore has filled %s",
  async (table, { runServer, startServer, databaseName }) => {
    await runServer();
    await runStatement(databaseName, `create table backup as table ${table}; delete from ${table}`);
    const replica = await startServer();
    expect((await replica.app.inject("/health")).statusCode).toBe(503);

    await runStatement(databaseName, `insert into ${table} table backup`);

    await expect
      .poll(() => replica.getJson("/v1/stocks/2330"), POLL_OPTIONS)
      .toMatchObject({ stock: { name: "台積電" } });
  },
);
