import { createI18n } from "@/services/i18n";
import { describeDividend, describeRecovery, describeYieldTiming } from "./dividendText";

test.each([
  [{ cashDividend: 6.0045 }, ["Cash NT$6.0045"]],
  [{ cashDividend: null }, ["Not announced"]],
  [{ cashDividend: 1, stockDividend: 0.5 }, ["Cash NT$1", "Stock NT$0.5"]],
  [{ cashDividend: 0, rightsIssue: { ratioPct: 3.7, price: null } }, ["Rights issue 3.70%", "at NT$—"]],
])("%j reads %j", (event, expectedLines) => {
  expect(describeDividend(createI18n("en").t, event)).toEqual(expectedLines);
});

test.each([
  ["2026-12-10", "NT$1.5 ahead"],
  ["2026-12-09", "Went ex 12/09"],
  ["2025-12-09", "Went ex 2025/12/09"],
  ["2025-12-08", "None since 2025/12/08"],
])("on 2026-12-09, a yield whose last ex-date is %s reads %s", (lastExDate, expectedText) => {
  const yearlyYield = { lastExDate, upcomingCashDividend: 1.5 };

  expect(describeYieldTiming(createI18n("en").t, yearlyYield, "2026-12-09")).toBe(expectedText);
});

test.each([
  [{ cashDividend: 2, stockDividend: 0 }, "尚未填息（第 3 天）"],
  [{ cashDividend: 0, stockDividend: 1 }, "尚未填權（第 3 天）"],
  [{ cashDividend: 2, stockDividend: 1 }, "尚未填權息（第 3 天）"],
])("in Chinese, the pending recovery of %j reads %s", (amounts, expectedText) => {
  const event = { ...amounts, recovery: { isRecovered: false, dayCount: 3 } };

  expect(describeRecovery(createI18n("zh-TW").t, event)).toBe(expectedText);
});
