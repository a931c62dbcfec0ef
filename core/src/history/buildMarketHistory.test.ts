import { expect, test } from "vitest";
import { buildSnapshotOfDay, buildTestDetail, buildTestHistory, buildTestSnapshot, repeatValue } from "../testing";

const NEW_LISTING = { code: "1101", isQuoted: [...repeatValue(false, 24), true], foreign: [3000], netSold: [1000] };

/** Leaves `NEW_LISTING` out of every report before its first day. */
function removeUnlistedRecords(records, date) {
  if (date === "2026-12-09") return;
  for (const kind of Object.keys(records))
    records[kind] = records[kind].filter(({ code }) => code !== NEW_LISTING.code);
}

test("a renamed stock appears once, under its newest name", () => {
  const { stocks } = buildTestSnapshot(
    [
      { name: "舊名", isQuoted: [true, false] },
      { name: "新名", isQuoted: [false, true] },
    ],
    { dayCount: 2 },
  );

  expect(stocks).toMatchObject([{ name: "新名", otherNames: ["舊名"] }]);
});

test("a stock that moved between markets keeps one history", () => {
  const { stocks, metrics } = buildTestSnapshot(
    [
      { market: "OTC", isQuoted: [true, false], foreign: [1000, 0] },
      { market: "LISTED", isQuoted: [false, true], foreign: [2000] },
    ],
    { dayCount: 2 },
  );

  expect(stocks).toMatchObject([{ market: "LISTED" }]);
  expect(metrics["streakDays:FOREIGN"]).toEqual([2]);
});

test("the snapshot of an earlier day has that day's name and market", () => {
  const history = buildTestHistory(
    [
      { name: "舊名", market: "OTC", isQuoted: [true, false] },
      { name: "新名", market: "LISTED", isQuoted: [false, true] },
    ],
    { dayCount: 2 },
  );

  expect(buildSnapshotOfDay(history, 0).stocks).toMatchObject([{ name: "舊名", market: "OTC", otherNames: [] }]);
});

test("a stock that returns to its first name lists each name once", () => {
  const { stocks } = buildTestSnapshot(
    [
      { name: "原名", isQuoted: [true, false, true] },
      { name: "暫名", isQuoted: [false, true, false] },
    ],
    { dayCount: 3 },
  );

  expect(stocks).toMatchObject([{ name: "原名", otherNames: ["暫名"] }]);
});

test.each(["push", "unshift"] as const)("the quoting market's row wins over another added by %s", (insert) => {
  const otherRow = { code: "2330", market: "LISTED", soldShares: 0, returnedShares: 0, outstandingShares: 7 } as const;

  const { lending } = buildTestDetail(
    { market: "OTC", netSold: [0] },
    { editDay: ({ shortSales }) => shortSales[insert](otherRow) },
  );

  expect(lending.at(-1)?.outstandingShares).toBe(50_000);
});

test("a halted stock keeps its latest close with its date, and has no change", () => {
  const { stock } = buildTestDetail({ close: [88, 0], isQuoted: [true, false] });

  expect(stock).toMatchObject({ isQuoted: false, close: 88, closeDate: "2026-12-08", changePct: null });
});

test("the days before a code first appears count as zero in sums", () => {
  const { metrics } = buildTestSnapshot([NEW_LISTING], { editDay: removeUnlistedRecords });

  expect(metrics["netShares:FOREIGN:20"]).toEqual([3000]);
});

test("security indexes assigned by an earlier history do not change the snapshot", () => {
  const stocks = [{ foreign: [1000], netSold: [500] }, NEW_LISTING];
  const securityIndexes = new Map([
    ["9999", 0],
    [NEW_LISTING.code, 1],
  ]);

  const snapshot = buildTestSnapshot(stocks, { editDay: removeUnlistedRecords, securityIndexes });

  expect(snapshot).toEqual(buildTestSnapshot(stocks, { editDay: removeUnlistedRecords }));
});
