import { createI18n } from "@/services/i18n";
import { describeDividend } from "./dividendText";

test.each([
  [{ cashDividend: 6.0045 }, ["Cash NT$6.0045"]],
  [{ cashDividend: null }, ["Not announced"]],
  [{ cashDividend: 1, stockDividend: 0.5 }, ["Cash NT$1", "Stock NT$0.5"]],
  [{ cashDividend: 0, rightsIssue: { ratioPct: 3.7, price: null } }, ["Rights issue 3.70%", "at NT$—"]],
])("%j reads %j", (event, expectedLines) => {
  expect(describeDividend(createI18n("en").t, event)).toEqual(expectedLines);
});
