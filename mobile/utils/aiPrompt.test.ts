import { buildDividend, buildSplit, buildTestDetail } from "@lotwise/core/testing";
import { createFakeApi } from "@lotwise/dev/fakeApi";
import { createI18n } from "@/services/i18n";
import { buildAiPrompt } from "./aiPrompt";

function buildPrompt(stock, market, { language = "en", edition = "FINAL" } = {}) {
  return buildAiPrompt(createI18n(language), { ...buildTestDetail(stock, market), edition }, "positioning");
}

test("a day's row has each group's net in lots, the close and the volume", () => {
  expect(buildPrompt({ foreign: [-3_793_000], trust: [151_000], close: [2120], volume: [25_000_000] })).toContain(
    "2026-12-09 | −3,793 | +151 | 0 | −3,642 | 2,120 | 25,000",
  );
});

test("the closes of 20 days are adjusted for a split", () => {
  expect(buildPrompt({ close: [25, 26] }, { priceEvents: [buildSplit("2026-12-08", 4)] })).toMatch(
    /^Daily closes from 2026-11-12, adjusted for share changes:( 25\.00){19} 26\.00$/m,
  );
});

test("a halted stock's close has its own date, and the halt is named", () => {
  const prompt = buildPrompt({ close: [88, 0], isQuoted: [true, false] });

  expect(prompt).toContain("Close on 2026-12-08: NT$88.00\nTrading is halted");
  expect(prompt).toContain("2026-12-09 | Halted");
});

test.each([
  ["PRELIMINARY", true],
  ["FINAL", false],
])("a %s edition is called preliminary: %s", (edition, expected) => {
  expect(buildPrompt({}, {}, { edition }).includes("figures are preliminary")).toBe(expected);
});

test("a missing report is named", () => {
  const gaps = [
    { kind: "dispositions", market: null, startDate: "2026-12-01", endDate: "2026-12-31", status: "MISSING" },
  ];

  expect(buildPrompt({}, { gaps })).toContain("Missing: listed disposition list.");
});

test.each([
  [
    "Under disposition from 12/03 to 12/16",
    { dispositions: [{ code: "2330", announcedDate: "2026-12-02", startDate: "2026-12-03", endDate: "2026-12-16" }] },
  ],
  [
    "12/04 | 61.22% | 16.05% | 23,279",
    {
      shareholdings: [
        { code: "2330", date: "2026-12-04", over1000LotsPct: 61.22, under10LotsPct: 16.05, holderCount: 23_279 },
      ],
    },
  ],
  [
    "2026-10 | 270.00M | +68.75%",
    { revenues: [{ code: "2330", month: "2026-10", revenue: 270e6, yearEarlierRevenue: 160e6 }] },
  ],
  ["Next ex-date 12/17", { dividends: [buildDividend("2026-12-17", 7), buildDividend("2027-03-17", 7)] }],
])("the prompt has the line %s", (line, market) => {
  expect(buildPrompt({}, market)).toContain(line);
});

test("the Chinese prompt states its units", () => {
  expect(buildPrompt({}, {}, { language: "zh-TW" })).toContain("數量單位為張，1 張為 1,000 股");
});

test("a stock with every section keeps its last line", async () => {
  const detail = await createFakeApi({ edition: "PRELIMINARY" }).getStockDetail("5274");

  expect(buildAiPrompt(createI18n("en"), detail, "positioning")).toMatch(/\nNext ex-date 01\/15.*$/);
});

test("an overlong prompt keeps its question and loses whole lines from its end", () => {
  const prompt = buildPrompt({ name: "長".repeat(3200) });

  expect(prompt.length).toBeLessThanOrEqual(4000);
  expect(prompt).toMatch(/^What do the figures below show.* \| 100\.0 \| 10$/s);
});
