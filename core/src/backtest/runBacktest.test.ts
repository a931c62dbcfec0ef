import fc from "fast-check";
import { expect, test } from "vitest";
import { queryScreen } from "../queries/screen";
import {
  buildDividend,
  buildExDate,
  buildGap,
  buildSnapshotOfDay,
  buildSplit,
  buildTestHistory,
  listCodes,
  listDates,
  repeatValue,
} from "../testing";
import { ARBITRARY_DAY_COUNT, conditionsArbitrary, PROPERTY_OPTIONS, stocksArbitrary } from "../testing/arbitraries";
import { mapValues } from "../utils/collections";
import { runToCompletion } from "../utils/computation";
import { createDayMatcher, runBacktest } from "./runBacktest";
import { buildTradableMarket } from "./tradableMarket";

const FOREIGN_BUYING = { logic: "AND", conditions: [{ type: "N_OF_M_BUY", group: "FOREIGN", n: 1, m: 1 }] };
/** A match on 12-02, the 20th of 25 days, with an entry on 12-03 and an exit on 12-09. */
const ONE_MATCH = [1, 0, 0, 0, 0, 0];

/** Every stock trades enough to be tradable, unless it sets `tradedValue`. */
function runTestBacktest(stocks, market = {}, screen = FOREIGN_BUYING) {
  const liquidStocks = stocks.map((stock) => ({ tradedValue: repeatValue(10_000_000, 100), ...stock }));
  const tradableMarket = runToCompletion(buildTradableMarket(buildTestHistory(liquidStocks, market)));
  return runToCompletion(runBacktest(tradableMarket, screen));
}

function getFiveDayHorizon(stocks, market = {}) {
  return runTestBacktest(stocks, market).horizons[0];
}

function listMatchingCodes(history, screen, dayIndex) {
  return history.securities.filter((security) => createDayMatcher(security, screen)(dayIndex)).map(({ code }) => code);
}

test("a small market matches the calculation written out here", () => {
  const horizon = getFiveDayHorizon([
    { code: "1101", foreign: ONE_MATCH, open: [80, 100, 100, 100, 100], close: [120] }, // 120 / 80 = +50%
    { code: "1102", foreign: ONE_MATCH, close: [110.005] }, // +10.005%
    { code: "1103", foreign: ONE_MATCH, close: [97] }, // -3%
    { code: "1104", close: [71] }, // -29%, not a match
  ]);

  expect(horizon).toMatchObject({
    signalCount: 3,
    meanReturnPct: 18.42, // (50 + 10.005 - 3) / 3 - 0.585
    medianReturnPct: 9.42,
    marketReturnPct: 7, // (50 + 10.005 - 3 - 29) / 4
    excessReturnPct: 12,
    outperformPct: 66.67, // 50 and 10.005 exceed 7
    verdict: "INSUFFICIENT",
  });
});

test.each([
  ["1101", 0.59],
  ["0050", 0.39],
])("a trade of code %s costs %d points", (code, expected) => {
  expect(getFiveDayHorizon([{ code, foreign: ONE_MATCH }, {}]).costPct).toBe(expected);
});

test("the market return leaves ETFs out", () => {
  const horizon = getFiveDayHorizon([
    { foreign: ONE_MATCH, close: [104] },
    { code: "0050", close: [150] },
  ]);

  expect(horizon.marketReturnPct).toBe(4);
});

test("an 8-for-1 split is not a loss", () => {
  const priceEvents = [buildSplit("2026-12-08", 8)];

  expect(getFiveDayHorizon([{ foreign: ONE_MATCH, close: [12.5, 13] }], { priceEvents }).marketReturnPct).toBe(4);
});

test("a dividend inside the holding period is part of the return", () => {
  const priceEvents = [buildExDate("2026-12-04", 80)];

  expect(getFiveDayHorizon([{ foreign: ONE_MATCH }], { priceEvents }).marketReturnPct).toBe(25);
});

test("a dividend inside a capital reduction counts once", () => {
  const horizon = getFiveDayHorizon([{ foreign: ONE_MATCH, close: [...repeatValue(11, 24), 10.9] }], {
    dividends: [buildDividend("2026-12-08", 0.2)],
    priceEvents: [{ ...buildSplit("2026-12-09", 1), previousClose: 11, referencePrice: 10.88 }],
  });

  expect(horizon.marketReturnPct).toBe(0.18);
});

test("a stock that stops trading exits at its last close", () => {
  const stock = { foreign: ONE_MATCH, close: [60, 0, 0], isQuoted: [false, false] };

  expect(getFiveDayHorizon([stock]).marketReturnPct).toBe(-40);
});

test.each([
  ["has no open on the entry day", { close: [null, 100, 100, 100, 100] }],
  ["opens 9.6% higher", { open: [109.6, 100, 100, 100, 100] }],
  ["trades under NT$10 million a day", { tradedValue: repeatValue(9_999_999, 25) }],
])("a match that %s opens no trade", (_cause, fields) => {
  expect(getFiveDayHorizon([{ foreign: ONE_MATCH, ...fields }])).toMatchObject({ signalCount: 0, meanReturnPct: null });
});

test("a trade across a split whose report is missing is left out", () => {
  const stock = { foreign: ONE_MATCH, close: [12.5, 12.5] };

  expect(getFiveDayHorizon([stock], { gaps: [buildGap("priceEvents", "2026-12-08")] }).signalCount).toBe(0);
});

test("a stock that matches every day opens one trade per holding period", () => {
  const { horizons } = runTestBacktest([{ foreign: repeatValue(1, 40) }], { dayCount: 40 });

  expect(horizons.map(({ signalCount }) => signalCount)).toEqual([4, 2, 1, 0]);
});

test("the test starts on the 20th stored day, also with a 60-day condition", () => {
  const screen = { logic: "AND", conditions: [{ type: "METRIC", metric: "returnPct", days: 60, min: 0 }] };

  expect(runTestBacktest([{}], { dayCount: 22 }, screen).fromDate).toBe("2026-12-07");
});

test("the latest trades come newest first, with their entry and exit dates", () => {
  expect(getFiveDayHorizon([{ foreign: repeatValue(1, 30) }], { dayCount: 30 }).latestTrades).toMatchObject([
    { code: "2330", name: "台積電", entryDate: "2026-12-03", exitDate: "2026-12-09" },
    { entryDate: "2026-11-26", exitDate: "2026-12-02" },
  ]);
});

test("a quarter without a trade has no excess return", () => {
  const stocks = [{ foreign: ONE_MATCH, close: [110] }, { code: "1101" }];

  expect(getFiveDayHorizon(stocks, { dayCount: 80 }).quarters).toEqual([
    { quarter: "2026Q3", signalCount: 0, excessReturnPct: null },
    { quarter: "2026Q4", signalCount: 1, excessReturnPct: 5 },
  ]);
});

test("a day's matches in a backtest are the screener's matches on that day", () => {
  fc.assert(
    fc.property(stocksArbitrary, conditionsArbitrary, fc.constantFrom("AND", "OR"), (stocks, conditions, logic) => {
      const history = buildTestHistory(stocks);
      const screenerCodes = listCodes(queryScreen(buildSnapshotOfDay(history, 22), null, { logic, conditions }));

      expect(new Set(listMatchingCodes(history, { logic, conditions }, 22))).toEqual(new Set(screenerCodes));
    }),
    PROPERTY_OPTIONS,
  );
});

test("changing later days never changes an earlier day's matches", () => {
  const dayIndexArbitrary = fc.integer({ min: 15, max: ARBITRARY_DAY_COUNT - 2 });
  const replaceLaterDays = ({ code, ...series }, replacement, firstIndex) => ({
    code,
    ...mapValues(series, (values, name) => [...values.slice(0, firstIndex), ...replacement[name].slice(firstIndex)]),
  });

  fc.assert(
    fc.property(
      stocksArbitrary,
      stocksArbitrary,
      conditionsArbitrary,
      dayIndexArbitrary,
      (stocks, replacements, conditions, dayIndex) => {
        const changedStocks = stocks.map((stock, index) => replaceLaterDays(stock, replacements[index], dayIndex + 1));
        const laterSplit = { ...buildSplit(listDates(ARBITRARY_DAY_COUNT)[dayIndex + 1], 4), code: "1100" };
        const listMatches = (history) => listMatchingCodes(history, { logic: "OR", conditions }, dayIndex);

        expect(listMatches(buildTestHistory(changedStocks, { priceEvents: [laterSplit] }))).toEqual(
          listMatches(buildTestHistory(stocks)),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
