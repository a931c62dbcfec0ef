import { expect, test } from "vitest";
import { buildDividend, buildSplit, buildTestDetail } from "../testing";

test("the latest announcement of an ex-date wins", () => {
  const dividends = [
    buildDividend("2026-12-10", 2, { announcedAt: "2026-11-03 10:58:53" }),
    buildDividend("2026-12-10", 1, { announcedAt: "2026-11-03 09:53:43" }),
  ];

  expect(buildTestDetail({}, { dividends }).dividends).toMatchObject([{ cashDividend: 2 }]);
});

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
