import { generateDailyReport } from "@lotwise/dev/server/sample/dailyRecords";
import { listSampleSecurities } from "@lotwise/dev/server/sample/securities";
import { listErrors, replaceRecords } from "@lotwise/dev/server/testing/faults";
import { test } from "@lotwise/dev/server/testing/serverTest";
import { describe, expect } from "vitest";

/** The checks judge a report by the share of its rows that disagree, so they need a market of some size. */
const MARKET = { securityCount: 240, historyDays: 5 };

const keepHalf = (records) => records.slice(0, records.length / 2);

function useRowsOfAugust(kind) {
  const securities = listSampleSecurities(MARKET.securityCount).filter(({ market }) => market === "LISTED");
  return () => generateDailyReport(kind, securities, "2026-08-31");
}

describe("a wrong daily report", () => {
  test("does not replace the stored rows", async ({ runServer }) => {
    const evening = await runServer(MARKET);
    const { rows } = await evening.getJson("/v1/rankings");

    const morning = await runServer({
      ...MARKET,
      now: "2026-12-10T07:00",
      interceptReport: replaceRecords("quotes LISTED 2026-12-09", keepHalf),
    });

    expect(listErrors(morning.meta)).toEqual([expect.stringContaining("sample-quotes 2026-12-09: ")]);
    expect((await morning.getJson("/v1/rankings")).rows).toEqual(rows);
  });

  test.for([
    ["half of its rows", keepHalf],
    ["another day's rows", useRowsOfAugust("quotes")],
  ])("that arrives first with %s is withheld until the right one arrives", async ([, getRecords], { runServer }) => {
    const first = await runServer({
      ...MARKET,
      interceptReport: replaceRecords("quotes LISTED 2026-12-09", getRecords),
    });
    const second = await runServer(MARKET);

    expect(first.meta).toMatchObject({ lastDataDate: "2026-12-08", pipeline: { status: "ERROR" } });
    expect(second.meta).toMatchObject({ lastDataDate: "2026-12-09", pipeline: { status: "OK" } });
  });

  test("that arrived for every day is replaced in one run", async ({ runServer }) => {
    await runServer({ ...MARKET, interceptReport: replaceRecords("quotes LISTED", useRowsOfAugust("quotes")) });

    const { meta } = await runServer(MARKET);

    expect(meta).toMatchObject({ lastDataDate: "2026-12-09", historyDayCount: 5, missingReports: [] });
  });

  test("does not displace the true report of the next day", async ({ runServer }) => {
    const { meta } = await runServer({
      ...MARKET,
      interceptReport: replaceRecords("margins LISTED 2026-12-08", useRowsOfAugust("margins")),
    });

    expect(meta.missingReports).toEqual([
      { kind: "margins", market: "LISTED", status: "MISSING", dates: ["2026-12-08"] },
    ]);
  });
});

describe("shareholdings", () => {
  test("accumulate by week, also beyond the history", async ({ runServer }) => {
    await runServer({ now: "2026-12-02T23:00", historyDays: 2 });

    const { getJson } = await runServer({ historyDays: 2 });

    expect((await getJson("/v1/stocks/2330")).shareholdings).toMatchObject([
      { date: "2026-11-27" },
      { date: "2026-12-04" },
    ]);
  });

  test("of a stored week are not replaced by a partial response", async ({ runServer }) => {
    await runServer({ now: "2026-12-08T23:00", historyDays: 2 });

    const { meta } = await runServer({ historyDays: 2, interceptReport: replaceRecords("shareholdings", keepHalf) });

    expect(listErrors(meta)).toEqual(["sample-shareholdings all: response has 15 rows, and the stored report 30"]);
  });
});

test("an empty revenue month is an error only after its deadline", async ({ runServer }) => {
  const { meta } = await runServer({
    historyDays: 2,
    interceptReport: replaceRecords("revenues OTC 2026-1", () => []),
  });

  expect(listErrors(meta)).toEqual(["sample-revenues 2026-10: response has no rows"]);
});

test.for([
  ["2026-12-08", "DEGRADED"],
  ["2026-12-01", "OK"],
])("half of the price events stored on %s gives the status %s", async ([date, expectedStatus], { runServer }) => {
  await runServer({ now: `${date}T23:00`, historyDays: 2 });

  const { meta } = await runServer({ historyDays: 2, interceptReport: replaceRecords("priceEvents", keepHalf) });

  expect(meta.pipeline.status).toBe(expectedStatus);
});
