import { shiftDate } from "@lotwise/core";
import { expect, test } from "vitest";
import { getRequestRange, listPeriods } from "./reportPeriods";

function listKeys(kind, dates, historyDates) {
  return listPeriods({ kind }, dates, historyDates).map(({ key }) => key);
}

test("dispositions include the next month", () => {
  expect(listKeys("dispositions", ["2026-12-31"])).toEqual(["2026-12", "2027-01"]);
});

test("revenues reach 13 reported months back on a history of one day", () => {
  const keys = listKeys("revenues", ["2026-12-09"]);

  expect([keys[0], keys.at(-1)]).toEqual(["2025-10", "2026-11"]);
});

test("an older day needs only the two revenue months before its own", () => {
  expect(listKeys("revenues", ["2024-01-02"], ["2024-01-02", "2026-12-09"])).toEqual(["2023-11", "2023-12"]);
});

test.each(["dividends", "priceEvents"])("%s cover the 820 days of a yield on a history of one day", (kind) => {
  expect(listKeys(kind, ["2027-03-30"])).toEqual(["2024", "2025", "2026", "2027"]);
});

test("price events cover a long history", () => {
  expect(listKeys("priceEvents", ["2022-01-03", "2026-12-09"])).toEqual(["2022", "2023", "2024", "2025", "2026"]);
});

test("dividends include the year in which the first day's were announced", () => {
  expect(listKeys("dividends", ["2022-01-03", "2026-12-09"])[0]).toBe("2021");
});

test("holidays cover the newest day's year and the next", () => {
  expect(listKeys("holidays", ["2022-01-03", "2026-12-09"])).toEqual(["2026", "2027"]);
});

test.each([
  ["borrowings", 60],
  ["marketTotals", 60],
  ["margins", 100],
])("%s are filled for %d of 100 days", (kind, expectedCount) => {
  const dates = Array.from({ length: 100 }, (_, index) => shiftDate("2026-01-01", index));

  expect(listKeys(kind, dates)).toEqual(dates.slice(-expectedCount));
});

test.each([
  [{ kind: "futures" }, "2026-12-01", "2026-12-09"],
  [{ kind: "dispositions" }, "2026-12-01", "2026-12-31"],
  [{ kind: "dividends", period: "LATEST" }, "2023-01-01", "2026-12-09"],
])("%o is requested from %s to %s", (source, startDate, endDate) => {
  const [period] = listPeriods(source, ["2026-12-09"]);

  expect(getRequestRange(source, period, "2026-12-09", 750)).toEqual({ startDate, endDate });
});
