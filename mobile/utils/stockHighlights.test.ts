import { buildTestDetail } from "@lotwise/core/testing";
import { createI18n } from "@/services/i18n";
import { listHighlights } from "./stockHighlights";

const { t } = createI18n("en");

function listTexts(stock, profile = {}) {
  const detail = buildTestDetail(stock);
  return listHighlights(t, { ...detail, stock: { ...detail.stock, ...profile } }).map(({ text }) => text);
}

test("a trade that is both a spike and a reversal is listed once", () => {
  expect(listTexts({ foreign: [-200_000, 600_000] })).toEqual([
    "Foreign net bought 600 lots, 60× the 20-day average, after selling the day before",
  ]);
});

test("a high score on thin trading says so", () => {
  expect(listTexts({ volume: [20_000] }, { reasons: [{ kind: "HIGH_SCORE", score: 85 }] })).toEqual([
    expect.stringContaining("Thinly traded: 20 lots today"),
  ]);
});

test("a reason kind that a newer server added is left out", () => {
  expect(listTexts({}, { reasons: [{ kind: "BUYBACK" }] })).toEqual([]);
});
