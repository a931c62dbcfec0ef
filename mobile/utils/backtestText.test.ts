import { createI18n } from "@/services/i18n";
import { explainVerdict, formatTradeDates, summarizeQuarters } from "./backtestText";

const { t } = createI18n("zh-TW");

test.each([
  ["INCONCLUSIVE", 2413, 0.53, "2,413 筆交易，未扣成本平均領先 0.53 個百分點，仍在誤差範圍內；每筆交易成本約 0.59%。"],
  ["WORSE", 100, -1.2, "100 筆交易，未扣成本平均落後 1.20 個百分點，超出誤差範圍；每筆另有約 0.59% 的交易成本。"],
  ["INSUFFICIENT", 29, 9, "只有 29 筆交易，至少要 30 筆才能判斷；以下數字可能只是運氣。"],
  ["INSUFFICIENT", 30, 9, "30 筆交易集中在不到 480 個交易日內，只反映一段行情；以下數字可能只是運氣。"],
  ["INSUFFICIENT", 0, null, "沒有任何完成的交易：可能沒有符合又買得到的股票，或歷史資料還不夠長。"],
])(
  "the verdict %s from %p trades with an excess return of %p is explained",
  (verdict, signalCount, excessReturnPct, expected) => {
    expect(explainVerdict(t, { verdict, signalCount, excessReturnPct, holdingDays: 60, costPct: 0.59 })).toBe(expected);
  },
);

test("a quarter without trades counts as neither ahead nor behind", () => {
  const quarters = [1.5, null, -0.2].map((excessReturnPct) => ({ excessReturnPct }));

  expect(summarizeQuarters(t, quarters)).toBe("有交易的 2 季中，1 季領先市場；另有 1 季沒有交易。");
});

test.each([
  ["2026-11-12", "2026-12-09", "11/12～12/09"],
  ["2025-11-12", "2025-12-09", "2025/11/12～12/09"],
])("in 2026, a trade from %s to %s reads %s", (entryDate, exitDate, expected) => {
  expect(formatTradeDates(t, { entryDate, exitDate }, "2026-12-09")).toBe(expected);
});
