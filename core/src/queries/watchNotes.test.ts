import { expect, test } from "vitest";
import { buildTestSnapshot, repeatValue } from "../testing";
import { listIndexedStocks } from "./listHelpers";
import { listWatchNotes } from "./watchNotes";

function listNotes(stock, market) {
  const snapshot = buildTestSnapshot([stock], market);
  return listWatchNotes(snapshot, listIndexedStocks(snapshot)[0]);
}

/** The balance changes once, on 2026-12-07. */
function listMarginNotes({ previousLots, changeLots, missingDate }) {
  function editDay(records, date) {
    const marginBalance = 1000 * (date >= "2026-12-07" ? previousLots + changeLots : previousLots);
    const marginChange = date === "2026-12-07" ? 1000 * changeLots : 0;
    records.margins.push({
      code: "2330",
      market: "LISTED",
      marginBalance,
      marginChange,
      shortBalance: 0,
      shortChange: 0,
    });
    if (date === missingDate) records.margins = [];
  }
  return listNotes({}, { editDay });
}

test("five days of selling are a streak with the total of those days", () => {
  expect(listNotes({ foreign: repeatValue(-2000, 5) })).toEqual([
    { kind: "STREAK", group: "FOREIGN", streakDays: -5, netShares: -10_000, netAmount: -1_000_000 },
  ]);
});

test("four days of buying are not a streak", () => {
  expect(listNotes({ trust: repeatValue(2000, 4) })).toEqual([]);
});

test("a close at the upper limit is a note", () => {
  expect(listNotes({ close: [110], change: [10] })).toEqual([{ kind: "PRICE_LIMIT", limit: "UP" }]);
});

test("a margin balance up by exactly 20% and 500 lots is a surge", () => {
  expect(listMarginNotes({ previousLots: 2500, changeLots: 500 })).toEqual([
    { kind: "MARGIN_SURGE", date: "2026-12-09", changePct: 20, changeShares: 500_000 },
  ]);
});

test.each([
  { previousLots: 1000, changeLots: 499 },
  { previousLots: 10_000, changeLots: 1990 },
  { previousLots: 2500, changeLots: -1000 },
])("a change of $changeLots lots from $previousLots is not a surge", (margin) => {
  expect(listMarginNotes(margin)).toEqual([]);
});

test("a surge has the previous day's date while the margin report is missing", () => {
  expect(listMarginNotes({ previousLots: 2500, changeLots: 500, missingDate: "2026-12-09" })).toMatchObject([
    { date: "2026-12-08" },
  ]);
});
