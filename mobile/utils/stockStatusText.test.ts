import { buildDividend, buildTestDetail } from "@lotwise/core/testing";
import { createI18n } from "@/services/i18n";
import { describeMissingClose, describeNextExDate, describeRestriction } from "./stockStatusText";

const { t } = createI18n("en");

test.each([
  ["DISPOSITION", "2026-12-10", "2026-12-18", /^Disposition announced, from 12\/10 to 12\/18\. Orders are matched/],
  ["DISPOSITION", "2026-12-09", "2026-12-17", /^Under disposition from 12\/09 to 12\/17\. Orders are matched/],
  ["DISPOSITION", "2026-12-01", "2026-12-09", /to 12\/09, its last day\. Unless it is extended/],
  ["ATTENTION", "2026-12-09", "2026-12-09", /^On the attention list of 12\/09 .* Orders work as usual/],
])("%s from %s to %s says what it means for an order", (kind, startDate, endDate, expected) => {
  const detail = { dataDate: "2026-12-09", stock: { restriction: { kind, startDate, endDate } } };

  expect(describeRestriction(t, detail)).toMatch(expected);
});

test("a quoted day without a close is not called a halt", () => {
  expect(describeMissingClose(t, buildTestDetail({ close: [88, null] }))).toBe(
    "There was no board-lot trade on 12/09. The price shown is the close of 12/08.",
  );
});

test.each([
  ["2026-12-10", /The last day to buy has passed$/],
  ["2026-12-11", /Buy by 12\/10 to receive it$/],
])("on the evening of 12/09, the ex-date %s reads %s", (exDate, expected) => {
  const market = { dividends: [buildDividend(exDate, 7)], holidays: [{ date: "2026-12-25" }] };

  expect(describeNextExDate(t, buildTestDetail({}, market))).toMatch(expected);
});
