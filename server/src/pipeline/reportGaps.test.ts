import { failRequests } from "@lotwise/dev/server/testing/faults";
import { test } from "@lotwise/dev/server/testing/serverTest";
import { expect } from "vitest";
import { listReportGaps } from "./reportGaps";
import { ReportIndex } from "./ReportIndex";

/** `reports` has the stored fields by period. Each report was fetched at 22:00 on 12-09, unless it says otherwise. */
function listGaps(kind, reports, { hasFailed = false, today = "2026-12-09" } = {}) {
  const storedReports = Object.entries(reports).map(([period, { fetchedAt = "2026-12-09T22:00", ...fields }]) => ({
    source: kind,
    kind,
    period,
    fetchedAt: new Date(`${fetchedAt}+08:00`),
    ...fields,
  }));
  const context = { reports: new ReportIndex(storedReports), hasFailed: () => hasFailed, today };
  return listReportGaps({ name: kind, kind, market: null }, ["2026-12-07", "2026-12-08", "2026-12-09"], context).map(
    ({ status, startDate, endDate }) => `${status} ${startDate} ${endDate}`,
  );
}

test.each([
  ["LATE", {}],
  ["MISSING", { hasFailed: true }],
  ["MISSING", { today: "2026-12-10" }],
])("the newest day's absent report is %s with %o", (status, options) => {
  expect(listGaps("margins", {}, options)).toEqual([`${status} 2026-12-09 2026-12-09`]);
});

test("an attention list fetched before its release time is late", () => {
  expect(listGaps("attentions", { "2026-12": { fetchedAt: "2026-12-09T18:00" } })).toEqual([
    "LATE 2026-12-09 2026-12-09",
  ]);
});

test("an index is missing after its last record, whenever it was fetched", () => {
  expect(listGaps("indices", { "2026-12": { lastRecordDate: "2026-12-07" } })).toEqual([
    "MISSING 2026-12-08 2026-12-09",
  ]);
});

test.each(["priceEvents", "dividends"])("%s are missing since their last successful refresh", (kind) => {
  const reports = { 2024: {}, 2025: {}, 2026: { fetchedAt: "2026-12-07T22:00" } };

  expect(listGaps(kind, reports)).toEqual(["MISSING 2026-12-08 2026-12-09"]);
});

test("a closed year leaves no gap, however long ago it was fetched", () => {
  expect(listGaps("dividends", { 2024: { fetchedAt: "2025-03-01T07:00" }, 2025: {}, 2026: {} })).toEqual([]);
});

test("a year that is not stored is missing on every day whose yield counts it", () => {
  expect(listGaps("dividends", { 2024: {}, 2026: {} })).toEqual(["MISSING 2026-12-07 2026-12-09"]);
});

test("a healthy run at 23:00 leaves no gap", async ({ runServer }) => {
  expect((await runServer()).meta).toMatchObject({ lastDataDate: "2026-12-09", missingReports: [] });
});

test("a replica withholds the adjustment of a split whose report failed", async ({ runServer, startServer }) => {
  // The sample splits 0053 on 11-24.
  await runServer({ now: "2026-11-23T23:00" });
  await runServer({ now: "2026-11-24T23:00", interceptReport: failRequests("priceEvents") });

  const { quotes } = await (await startServer()).getJson("/v1/stocks/0053");

  expect([quotes[0].adjustmentRatio, quotes.at(-1).adjustmentRatio]).toEqual([null, 1]);
});
