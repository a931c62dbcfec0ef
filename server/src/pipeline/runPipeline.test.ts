import { runStatement } from "@lotwise/dev/server/databases";
import { editRecords, failRequests, listErrors, pauseRequests } from "@lotwise/dev/server/testing/faults";
import { POLL_OPTIONS, test } from "@lotwise/dev/server/testing/serverTest";
import { describe, expect } from "vitest";
import { ExchangeBlockedError } from "../exchanges/errors";

const AFTERNOON = "2026-12-09T17:00";

describe("editions", () => {
  test("the afternoon is preliminary, with lending on the previous day", async ({ runServer }) => {
    const { meta } = await runServer({ now: AFTERNOON });

    expect(meta).toMatchObject({
      lastDataDate: "2026-12-09",
      lendingDate: "2026-12-08",
      edition: "PRELIMINARY",
      pipeline: { status: "OK" },
    });
  });

  test("the evening replaces the afternoon's flows", async ({ runServer }) => {
    await runServer({ now: AFTERNOON, interceptReport: editRecords("flows", { trustBuy: 0, trustSell: 22_000 }) });

    const { getJson } = await runServer({
      interceptReport: editRecords("flows", { trustBuy: 176_586, trustSell: 22_000 }),
    });

    expect((await getJson("/v1/watch-summary?codes=2330")).rows[0].trustNetShares).toBe(154_586);
  });

  test("the evening is final", async ({ runServer }) => {
    await runServer({ now: AFTERNOON });

    expect((await runServer()).meta).toMatchObject({ edition: "FINAL", lendingDate: "2026-12-09" });
  });

  test("flows without block trades stay preliminary in the evening", async ({ runServer }) => {
    const { meta } = await runServer({
      interceptReport: (request, report) => ({ ...report, isPreliminary: request === "flows LISTED 2026-12-09" }),
    });

    expect(meta.edition).toBe("PRELIMINARY");
  });

  test("a run after the final edition requests nothing", async ({ runServer }) => {
    await runServer();

    expect((await runServer({ now: "2026-12-09T23:30" })).requests).toEqual([]);
  });

  test("the morning run requests only the previous trading day again", async ({ runServer }) => {
    await runServer();

    const { requests } = await runServer({ now: "2026-12-10T07:00" });

    expect(requests.filter((request) => request.startsWith("shortSales LISTED"))).toEqual([
      "shortSales LISTED 2026-12-09",
    ]);
  });

  test("the same rows in another order keep the publicationId", async ({ runServer }) => {
    const first = await runServer({ now: AFTERNOON });

    const second = await runServer({
      now: "2026-12-09T17:30",
      interceptReport: (_request, { records }) => ({ records: records.toReversed() }),
    });

    expect(second.meta.publicationId).toBe(first.meta.publicationId);
  });
});

describe("failures", () => {
  test("a failed flows report keeps the previous day published", async ({ runServer }) => {
    const { meta } = await runServer({ interceptReport: failRequests("flows OTC 2026-12-09") });

    expect(meta).toMatchObject({ lastDataDate: "2026-12-08", pipeline: { status: "ERROR" } });
  });

  test("meta names the failed report, its date and the cause", async ({ runServer }) => {
    const { meta } = await runServer({ interceptReport: failRequests("flows OTC 2026-12-09") });

    expect(meta.pipeline.reports.filter(({ status }) => status === "ERROR")).toMatchObject([
      { market: "OTC", dataDate: "2026-12-09", message: "sample-flows 2026-12-09: status 520" },
    ]);
  });

  test("the next clean run recovers", async ({ runServer }) => {
    await runServer({ interceptReport: failRequests("quotes LISTED 2026-12-09") });

    expect((await runServer()).meta).toMatchObject({ lastDataDate: "2026-12-09", pipeline: { status: "OK" } });
  });

  test("publication waits at a traded day whose report is empty", async ({ runServer }) => {
    await runServer({ now: "2026-12-07T23:00" });

    const { meta } = await runServer({
      interceptReport: (request) => (request === "flows LISTED 2026-12-08" ? { records: [] } : undefined),
    });

    expect(meta).toMatchObject({ lastDataDate: "2026-12-07", pipeline: { status: "ERROR" } });
  });

  test.for(["dividends", "borrowings"])(
    "a block page on %s still publishes the whole history, as DEGRADED",
    async (kind, { runServer }) => {
      const { meta } = await runServer({ interceptReport: failRequests(kind, new ExchangeBlockedError("block page")) });

      expect(meta).toMatchObject({ lastDataDate: "2026-12-09", historyDayCount: 12, pipeline: { status: "DEGRADED" } });
    },
  );

  test("rows that the database rejects fail only their report", async ({ runServer }) => {
    const { meta } = await runServer({ interceptReport: editRecords("futures", { netOpenInterest: 2 ** 40 }) });

    expect(meta).toMatchObject({ lastDataDate: "2026-12-09", pipeline: { status: "DEGRADED" } });
  });

  test("quotes and flows are published while an optional report hangs", async ({ startScheduledServer }) => {
    const pause = pauseRequests("dividends");
    const server = await startScheduledServer({ interceptReport: pause.interceptReport });

    await expect
      .poll(() => server.getJson("/v1/meta"), POLL_OPTIONS)
      .toMatchObject({ lastDataDate: "2026-12-09", pipeline: { status: "RUNNING" } });
  });

  test("an empty dividend report does not erase the stored dividends", async ({ runServer }) => {
    await runServer({ now: AFTERNOON });

    const { getJson } = await runServer({
      interceptReport: (request) => (request.startsWith("dividends") ? { records: [] } : undefined),
    });

    expect((await getJson("/v1/dividends/yield")).rows).toHaveLength(27);
  });
});

describe("a refusing exchange", () => {
  const refuseForTwoHours = failRequests(
    "quotes OTC",
    new ExchangeBlockedError("status 429", { retryAfterMs: 2 * 60 * 60 * 1000 }),
  );
  /** MOPS, not TPEx, has the dividends and revenues of OTC companies. */
  const isTpexRequest = (request) => request.includes("OTC") && !/^(dividends|revenues)/.test(request);

  test("gets no further request in any batch of the run", async ({ startScheduledServer }) => {
    const server = await startScheduledServer({
      historyDays: 25,
      interceptReport: failRequests("quotes OTC", new ExchangeBlockedError("status 403")),
    });

    await server.waitUntilIdle();

    expect(server.requests.filter(isTpexRequest)).toEqual(["quotes OTC 2026-12-09"]);
  });

  test("gets no request from another process before its Retry-After", async ({ runServer }) => {
    await runServer({ now: "2026-12-09T21:00", interceptReport: refuseForTwoHours });

    const { requests, meta } = await runServer({ now: "2026-12-09T22:00" });

    expect(requests.filter(isTpexRequest)).toEqual([]);
    expect(listErrors(meta)).toEqual([
      "sample-quotes 2026-12-09: TPEx refuses requests until 2026-12-09T15:00:00.000Z",
    ]);
  });

  test("gets requests again after its Retry-After", async ({ runServer }) => {
    await runServer({ now: "2026-12-09T21:00", interceptReport: refuseForTwoHours });

    expect((await runServer({ now: "2026-12-09T23:00" })).meta.pipeline.status).toBe("OK");
  });
});

describe("storage", () => {
  test("the backfill does not restore a stock's old name", async ({ runServer }) => {
    const { getJson } = await runServer({ interceptReport: editRecords("quotes LISTED 2026-11", { name: "舊名" }) });

    expect((await getJson("/v1/search?q=2330")).rows).toMatchObject([{ name: "台積電" }]);
  });

  test("values above 32 bits survive the database", async ({ runServer }) => {
    const { getJson } = await runServer({
      interceptReport: editRecords("flows", { foreignBuy: 25_932_524_521, foreignSell: 0 }),
    });

    expect((await getJson("/v1/rankings")).rows[0].netShares).toBe(25_932_524_521);
  });

  test("a publication with another schemaVersion is rebuilt before any report is requested", async ({
    runServer,
    startScheduledServer,
    databaseName,
  }) => {
    const { meta } = await runServer();
    await runStatement(
      databaseName,
      `update publication set "schemaVersion" = 0, "publicationId" = 'old', "snapshotJson" = '{}'`,
    );
    const pause = pauseRequests("");

    const restarted = await startScheduledServer({ now: "2026-12-10T07:00", interceptReport: pause.interceptReport });
    await pause.waitUntilPaused();

    expect((await restarted.getJson("/v1/meta")).publicationId).toBe(meta.publicationId);
  });
});
