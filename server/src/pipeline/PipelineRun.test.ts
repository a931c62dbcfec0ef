// Filling older days between scheduled runs.
import { runStatement } from "@lotwise/dev/server/databases";
import { pauseRequests } from "@lotwise/dev/server/testing/faults";
import { POLL_OPTIONS, test } from "@lotwise/dev/server/testing/serverTest";
import { expect, onTestFinished, vi } from "vitest";
import { MarketHistoryLoader } from "../database/MarketHistoryLoader";

async function getMetaWhenIdle(server, now) {
  server.setNow(now);
  await server.waitUntilIdle();
  return server.getJson("/v1/meta");
}

test("the newest 20 days are served, complete, before older days are requested", async ({ startScheduledServer }) => {
  const pause = pauseRequests("quotes LISTED 2026-11-11");
  const server = await startScheduledServer({ historyDays: 25, interceptReport: pause.interceptReport });

  await expect
    .poll(() => server.getJson("/v1/meta"), POLL_OPTIONS)
    .toMatchObject({ historyDayCount: 20, missingReports: [], pipeline: { status: "OK" } });
});

test("filling in batches stores all that a run over the whole history needs", async ({
  startScheduledServer,
  runServer,
}) => {
  const meta = await getMetaWhenIdle(await startScheduledServer({ historyDays: 45 }), "2026-12-09T23:00");

  const { requests } = await runServer({ historyDays: 45 });

  expect(meta.historyDayCount).toBe(45);
  expect(requests).toEqual([]);
});

test("filling stops five minutes before a scheduled run, and continues after it", async ({ startScheduledServer }) => {
  const pause = pauseRequests("quotes LISTED 2026-11-11");
  const server = await startScheduledServer({
    now: "2026-12-09T21:30",
    historyDays: 25,
    interceptReport: pause.interceptReport,
  });
  await pause.waitUntilPaused();

  server.setNow("2026-12-09T21:55");
  pause.resume();

  await server.waitUntilIdle();
  expect(server.requests.findLast((request) => request.includes("LISTED"))).toBe("quotes LISTED 2026-11-11");
  expect((await getMetaWhenIdle(server, "2026-12-09T22:00")).historyDayCount).toBe(25);
});

test("after the first hour, older days wait an hour from the last publication", async ({
  runServer,
  startScheduledServer,
}) => {
  await runServer({ now: "2026-12-08T23:00", historyDays: 20 });

  const server = await startScheduledServer({ now: "2026-12-09T22:30", historyDays: 25 });

  expect(await getMetaWhenIdle(server, "2026-12-09T22:30")).toMatchObject({
    lastDataDate: "2026-12-09",
    historyDayCount: 21,
  });
  expect((await getMetaWhenIdle(server, "2026-12-09T23:29")).historyDayCount).toBe(21);
  expect((await getMetaWhenIdle(server, "2026-12-09T23:30")).historyDayCount).toBe(25);
});

test("after a downtime of over 20 days, the newest day is published before filling", async ({
  runServer,
  startScheduledServer,
}) => {
  await runServer({ now: "2026-11-06T23:00" });

  const server = await startScheduledServer({ now: "2026-12-09T21:58", historyDays: 30 });

  expect((await getMetaWhenIdle(server, "2026-12-09T21:58")).lastDataDate).toBe("2026-12-09");
});

test("a run that fails on the database is repeated after three minutes", async ({
  startServer,
  startScheduledServer,
  databaseName,
}) => {
  await startServer();
  await runStatement(databaseName, "alter table publication add constraint fault check (false)");
  const server = await startScheduledServer();
  await server.waitUntilIdle();

  await runStatement(databaseName, "alter table publication drop constraint fault");

  expect((await getMetaWhenIdle(server, "2026-12-09T23:03")).lastDataDate).toBe("2026-12-09");
});

test("a run that changes nothing does not compute a publication", async ({ runServer }) => {
  const server = await runServer({ now: "2026-12-09T17:00" });
  const loadHistory = vi.spyOn(MarketHistoryLoader.prototype, "loadHistory");
  onTestFinished(() => loadHistory.mockRestore());
  server.setNow("2026-12-09T17:30");

  await server.runPipelineOnce();

  expect(loadHistory).not.toHaveBeenCalled();
});
