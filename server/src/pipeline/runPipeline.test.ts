import { runStatement } from "@lotwise/dev/server/databases";
import { test } from "@lotwise/dev/server/testing/serverTest";
import { afterEach, describe, expect, vi } from "vitest";
import { ExchangeBlockedError } from "../exchanges/errors";

const AFTERNOON = "2026-12-09T17:00";

function failRequests(prefix, error = new Error("status 520")) {
  return (request) => {
    if (request.startsWith(prefix)) throw error;
  };
}

function editRecords(prefix, fields) {
  return (request, { records }) =>
    request.startsWith(prefix) ? { records: records.map((record) => ({ ...record, ...fields })) } : undefined;
}

afterEach(() => vi.unstubAllEnvs());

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
      now: "2026-12-09T18:00",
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

  test("a block page ends the run for its exchange", async ({ runServer }) => {
    const { requests } = await runServer({
      interceptReport: failRequests("quotes OTC", new ExchangeBlockedError("block page")),
    });

    expect(requests.filter((request) => request.includes("OTC"))).toEqual(["quotes OTC 2026-12-09"]);
  });

  test("an empty dividend report does not erase the stored dividends", async ({ runServer }) => {
    await runServer({ now: AFTERNOON });

    const { getJson } = await runServer({
      interceptReport: (request) => (request.startsWith("dividends") ? { records: [] } : undefined),
    });

    expect((await getJson("/v1/dividends/yield")).rows).toHaveLength(27);
  });
});

describe("calendar", () => {
  const closeMarketOnOctober23 = (request, { records }) => ({
    records: /(LISTED|OTC) 2026-10-23/.test(request) ? [] : records.filter(({ date }) => date !== "2026-10-23"),
  });

  test("the evening of an unplanned closure is pending, not an error", async ({ runServer }) => {
    const { meta } = await runServer({ now: "2026-10-23T23:00", interceptReport: closeMarketOnOctober23 });

    expect(meta).toMatchObject({ lastDataDate: "2026-10-22", pipeline: { status: "OK" } });
  });

  test("an unplanned closure is not counted once a later day has traded", async ({ runServer }) => {
    await runServer({ now: "2026-10-23T23:00", interceptReport: closeMarketOnOctober23 });

    const { getJson } = await runServer({ now: "2026-10-26T23:00", interceptReport: closeMarketOnOctober23 });

    expect((await getJson("/v1/market")).dates.slice(-2)).toEqual(["2026-10-22", "2026-10-26"]);
  });

  test("a failed calendar month is not skipped over", async ({ runServer }) => {
    await runServer({ now: "2026-10-30T23:00" });

    const { getJson } = await runServer({
      now: "2026-12-01T23:00",
      interceptReport: failRequests("tradingDays BOTH 2026-11"),
    });

    expect((await getJson("/v1/market")).dates.slice(-2)).toEqual(["2026-11-30", "2026-12-01"]);
  });

  test("the backfill stops at a past month without trading days", async ({ runServer }) => {
    const { meta } = await runServer({
      historyDays: 120,
      interceptReport: (request) => (request.startsWith("tradingDays BOTH 2026-11") ? { records: [] } : undefined),
    });

    expect(meta.historyDayCount).toBe(7);
  });

  test.for(["Pacific/Kiritimati", "America/Los_Angeles"])(
    "dates are not shifted on a server in %s",
    async (timeZone, { runServer }) => {
      vi.stubEnv("TZ", timeZone);

      expect((await runServer()).meta).toMatchObject({ lastDataDate: "2026-12-09", edition: "FINAL" });
    },
  );
});

describe("storage", () => {
  test("the first publication is served while the backfill continues", async ({ startServer }) => {
    let metaDuringBackfill;
    const server = await startServer({
      interceptReport: async (request) => {
        if (request === "quotes LISTED 2026-11-24") metaDuringBackfill = await server.getJson("/v1/meta");
      },
    });

    await server.runPipelineOnce();

    expect(metaDuringBackfill).toMatchObject({ historyDayCount: 10, pipeline: { status: "RUNNING" } });
  });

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

  test("a publication with another schemaVersion is rebuilt from the tables", async ({ runServer, databaseName }) => {
    const { meta } = await runServer();
    await runStatement(
      databaseName,
      `update publication set "schemaVersion" = 0, "publicationId" = 'old', "snapshotJson" = '{}'`,
    );

    const restarted = await runServer({ interceptReport: failRequests("") });

    expect(restarted.meta.publicationId).toBe(meta.publicationId);
  });
});
