import fc from "fast-check";
import { expect, test } from "vitest";
import type { Screen } from "../schemas/screen";
import { buildDividend, buildSplit, buildTestHistory, listDates, repeatValue } from "../testing";
import { ARBITRARY_DAY_COUNT, conditionsArbitrary, PROPERTY_OPTIONS, stocksArbitrary } from "../testing/arbitraries";
import { createSignalEvaluator, runBacktest } from "./backtest";

const FOREIGN_BUYING: Screen = { logic: "AND", conditions: [{ type: "N_OF_M_BUY", group: "FOREIGN", n: 1, m: 1 }] };
/** Over six days, a signal on 12-02, an entry on 12-03 and an exit on 12-09. */
const FIRST_DAY_SIGNAL = [1, 0, 0, 0, 0, 0];

async function getFiveDayHorizon(stocks, market = {}) {
  return (await runBacktest(buildTestHistory(stocks, { dayCount: 6, ...market }), FOREIGN_BUYING)).horizons[0];
}

function listSignalCodes(history, screen, dayIndex) {
  const evaluateSignals = createSignalEvaluator(history, screen);
  return [...history.securities.values()]
    .filter((security) => evaluateSignals(security)[dayIndex])
    .map(({ code }) => code);
}

test("a small market matches the calculation written out here", async () => {
  const horizon = await getFiveDayHorizon([
    { code: "1101", foreign: FIRST_DAY_SIGNAL, open: [80, 100, 100, 100, 100], close: [120] }, // 120 / 80 = +50%
    { code: "1102", foreign: FIRST_DAY_SIGNAL, close: [110] }, // +10%
    { code: "1103", foreign: FIRST_DAY_SIGNAL, close: [97] }, // -3%
    { code: "1104", close: [71] }, // -29%, not a signal
  ]);

  expect(horizon).toEqual({
    holdingDays: 5,
    signalCount: 3,
    meanReturnPct: 19, // (50 + 10 - 3) / 3
    medianReturnPct: 10,
    marketReturnPct: 7, // (50 + 10 - 3 - 29) / 4
    outperformPct: 66.67, // 50 and 10 exceed 7
  });
});

test("an 8-for-1 split is not a loss", async () => {
  const horizon = await getFiveDayHorizon([{ foreign: FIRST_DAY_SIGNAL, close: [12.5, 13] }], {
    priceEvents: [buildSplit("2026-12-08", 8)],
  });

  expect(horizon.meanReturnPct).toBe(4);
});

test.each([
  ["2026-12-04", 5],
  ["2026-12-03", 0],
])("NT$5 with ex-date %s returns %d percent after an entry on 12-03", async (exDate, expected) => {
  const horizon = await getFiveDayHorizon([{ foreign: FIRST_DAY_SIGNAL }], { dividends: [buildDividend(exDate, 5)] });

  expect(horizon.meanReturnPct).toBe(expected);
});

test("cash is paid on the shares held before a same-day stock dividend", async () => {
  const horizon = await getFiveDayHorizon([{ foreign: FIRST_DAY_SIGNAL, close: [45] }], {
    dividends: [buildDividend("2026-12-09", 10, { stockDividend: 10 })],
  });

  expect(horizon.meanReturnPct).toBe(0);
});

test("a stock that does not trade on the entry day is skipped", async () => {
  const horizon = await getFiveDayHorizon([{ foreign: FIRST_DAY_SIGNAL, close: [null, 100, 100, 100, 100] }]);

  expect(horizon).toMatchObject({ signalCount: 0, meanReturnPct: null });
});

test("a stock that stops trading exits at its last close", async () => {
  const horizon = await getFiveDayHorizon([{ foreign: FIRST_DAY_SIGNAL, close: [60, 0, 0], isQuoted: [false, false] }]);

  expect(horizon.meanReturnPct).toBe(-40);
});

test("a horizon counts only the signals whose holding period has ended", async () => {
  const { horizons } = await runBacktest(
    buildTestHistory([{ foreign: repeatValue(1, 12) }], { dayCount: 12 }),
    FOREIGN_BUYING,
  );

  expect(horizons.map(({ signalCount }) => signalCount)).toEqual([7, 2, 0]);
});

test("evaluation starts on the first day with enough history", async () => {
  const { fromDate } = await runBacktest(buildTestHistory([{}], { dayCount: 22 }), {
    logic: "AND",
    conditions: [{ type: "MIN_SCORE", score: 0 }],
  });

  expect(fromDate).toBe("2026-12-07");
});

test("changing later days never changes an earlier day's signals", () => {
  const dayIndexArbitrary = fc.integer({ min: 15, max: ARBITRARY_DAY_COUNT - 2 });
  const replaceLaterDays = ({ code, ...series }, replacement, firstIndex) => ({
    code,
    ...Object.fromEntries(
      Object.entries(series).map(([name, values]) => [
        name,
        [...values.slice(0, firstIndex), ...replacement[name].slice(firstIndex)],
      ]),
    ),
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
        const getSignalCodes = (history) => listSignalCodes(history, { logic: "OR", conditions }, dayIndex);

        expect(getSignalCodes(buildTestHistory(changedStocks, { priceEvents: [laterSplit] }))).toEqual(
          getSignalCodes(buildTestHistory(stocks)),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
