import { expect, test } from "vitest";
import { buildDividend, buildSplit, buildTestDetail, buildGap } from "../testing";

test.each([
  ["2026-12-09", 4],
  ["2026-12-10", 5],
])("NT$4 with ex-date %s yields %d percent", (exDate, expected) => {
  expect(buildTestDetail({ close: [100, 80] }, { dividends: [buildDividend(exDate, 4)] }).dividends[0].yieldPct).toBe(
    expected,
  );
});

test("recovery counts the ex-date as day 1", () => {
  const { dividends } = buildTestDetail({ close: [100, 96, 100, 90] }, { dividends: [buildDividend("2026-12-07", 4)] });

  expect(dividends[0].recovery).toEqual({ isRecovered: true, dayCount: 2 });
});

test("an unrecovered dividend reports the days so far", () => {
  const { dividends } = buildTestDetail(
    { close: [100, 96, 97, 99.9] },
    { dividends: [buildDividend("2026-12-07", 4)] },
  );

  expect(dividends[0].recovery).toEqual({ isRecovered: false, dayCount: 3 });
});

test("recovery is measured across a later split", () => {
  const { dividends } = buildTestDetail(
    { close: [100, 96, 48, 50] },
    { dividends: [buildDividend("2026-12-07", 4)], priceEvents: [buildSplit("2026-12-08", 2)] },
  );

  expect(dividends[0].recovery).toEqual({ isRecovered: true, dayCount: 3 });
});

test("a dividend before the stored history has no recovery", () => {
  expect(buildTestDetail({}, { dividends: [buildDividend("2026-06-11", 4)] }).dividends[0].recovery).toBeNull();
});

test("a dividend that goes ex during the halt before a reduction counts once in its recovery", () => {
  // The reference price deducts NT$0.20, so 10.80 / 10.88 shares remain and the holder needs 11.08.
  const reduction = { ...buildSplit("2026-12-07", 1), previousClose: 11, referencePrice: 10.88 };

  const { dividends } = buildTestDetail(
    { close: [11, 0, 0, 10.9, 11.05, 11.1], isQuoted: [true, false, false, true, true, true] },
    { dividends: [buildDividend("2026-12-03", 0.2)], priceEvents: [reduction] },
  );

  expect(dividends[0].recovery).toEqual({ isRecovered: true, dayCount: 5 });
});

test("recovery is withheld past a day whose adjustment is missing", () => {
  const { dividends } = buildTestDetail(
    { close: [100, 96, 48, 50], change: [0, null, null, 2] },
    { dividends: [buildDividend("2026-12-07", 4)], gaps: [buildGap("priceEvents", "2026-12-08")] },
  );

  expect(dividends[0].recovery).toBeNull();
});

test("an event says whether the yearly yield counts it", () => {
  const { dividends } = buildTestDetail(
    {},
    { dividends: [buildDividend("2025-07-01", 4), buildDividend("2026-07-01", 5)] },
  );

  expect(dividends.map((event) => event.isInYearlyYield)).toEqual([true, false]);
});
