import { expect, test } from "vitest";
import { buildDividend, buildTestSnapshot } from "../testing";
import { listUpcomingEvents } from "./upcomingEvents";

/** As of Wednesday 2026-12-09. */
function listEvents(market) {
  const snapshot = buildTestSnapshot([{}], { holidays: [{ date: "2026-01-01" }], ...market });
  return listUpcomingEvents(snapshot, snapshot.stocks[0]);
}

function listDispositionEvents(startDate, endDate) {
  return listEvents({ dispositions: [{ code: "2330", announcedDate: "2026-11-25", startDate, endDate }] });
}

test("an ex-date is upcoming from seven days before its last day to buy", () => {
  expect(listEvents({ dividends: [buildDividend("2026-12-17", 5)] })).toEqual([
    { kind: "EX_DIVIDEND", date: "2026-12-17", lastBuyDate: "2026-12-16" },
  ]);
});

test.each(["2026-12-09", "2026-12-18"])("the ex-date %s is not upcoming", (exDate) => {
  expect(listEvents({ dividends: [buildDividend(exDate, 5)] })).toEqual([]);
});

test.each([
  [null, 0, "EX_DIVIDEND"],
  [0, 1, "EX_RIGHTS"],
  [5, 1, "EX_DIVIDEND_AND_RIGHTS"],
])("cash of %s with a stock dividend of %s is %s", (cashDividend, stockDividend, kind) => {
  expect(listEvents({ dividends: [buildDividend("2026-12-10", cashDividend, { stockDividend })] })).toMatchObject([
    { kind },
  ]);
});

test("a disposition that starts tomorrow has both of its dates", () => {
  expect(listDispositionEvents("2026-12-10", "2026-12-23")).toEqual([
    { kind: "DISPOSITION_START", date: "2026-12-10", endDate: "2026-12-23" },
  ]);
});

test("a disposition is still reported on its last day", () => {
  expect(listDispositionEvents("2026-11-26", "2026-12-09")).toEqual([{ kind: "DISPOSITION_END", date: "2026-12-09" }]);
});

test("a running disposition that ends in eight days is not an event", () => {
  expect(listDispositionEvents("2026-12-04", "2026-12-17")).toEqual([]);
});
