import { listTradingDates } from "@lotwise/core";
import { expect, test } from "vitest";
import { getLastCutoffDate } from "./clock";
import { needsFetch } from "./fetchPolicy";
import { getDayPeriod, getMonthPeriod } from "./reportPeriods";

const FRIDAY = getDayPeriod("2026-12-04");
const NOVEMBER = getMonthPeriod("2026-11-01");
const DECEMBER = getMonthPeriod("2026-12-01");

/** Times are "MM-DDTHH:mm" of 2026 in Taipei. */
function isRequestedAgain(kind, period, { fetchedAt, now = "12-09T22:00", lastRecordDate = null }) {
  const toInstant = (time) => new Date(`2026-${time}+08:00`);
  const lastDate = getLastCutoffDate("16:00", toInstant(now));
  const tradingDates = listTradingDates({ tradedDates: ["2026-10-01"], holidays: [] }, lastDate);
  const stored = { kind, fetchedAt: toInstant(fetchedAt), lastRecordDate };
  return needsFetch({ source: { kind }, period }, stored, tradingDates, toInstant(now));
}

test.each([
  ["flows", "12-04T22:00", true],
  ["flows", "12-05T07:00", false],
  ["dayTrades", "12-08T22:00", true],
  ["dayTrades", "12-09T07:00", false],
])("Friday's %s fetched at %s are requested again: %s", (kind, fetchedAt, expected) => {
  expect(isRequestedAgain(kind, FRIDAY, { fetchedAt })).toBe(expected);
});

test.each([
  ["2026-12-07", false],
  ["2026-12-08", true],
])("a past month whose last disposition ends on %s is requested again: %s", (lastRecordDate, expected) => {
  expect(isRequestedAgain("dispositions", NOVEMBER, { fetchedAt: "12-08T22:00", lastRecordDate })).toBe(expected);
});

test.each([
  ["12-09T20:00", true],
  ["12-09T21:00", false],
])("the attention list fetched at %s is requested again that evening: %s", (fetchedAt, expected) => {
  expect(isRequestedAgain("attentions", DECEMBER, { fetchedAt })).toBe(expected);
});

test.each([
  ["2026-11-26", true],
  ["2026-11-30", false],
])("a past month whose index ends on %s is requested again: %s", (lastRecordDate, expected) => {
  expect(isRequestedAgain("indices", NOVEMBER, { fetchedAt: "12-09T21:00", lastRecordDate })).toBe(expected);
});

test.each([
  ["2026-09-01", false],
  ["2026-10-01", true],
])("the revenues of the month of %s are requested again in December: %s", (date, expected) => {
  expect(isRequestedAgain("revenues", getMonthPeriod(date), { fetchedAt: "12-08T22:00" })).toBe(expected);
});

test.each([
  ["12-09T18:00", true],
  ["12-09T18:01", false],
])("companies fetched at %s are requested again at 22:00: %s", (fetchedAt, expected) => {
  expect(isRequestedAgain("companies", { key: "all" }, { fetchedAt })).toBe(expected);
});
