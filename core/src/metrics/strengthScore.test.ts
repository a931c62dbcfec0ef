import fc from "fast-check";
import { expect, test } from "vitest";
import { buildSplit, buildTestHistory, listDates, repeatValue } from "../testing";
import { PROPERTY_OPTIONS, stocksArbitrary } from "../testing/arbitraries";
import { getStrengthScore } from "./strengthScore";

function listScores(stocks, market?) {
  const { securities, dates } = buildTestHistory(stocks, market);
  return securities.map((security) => getStrengthScore(security, dates.length - 1));
}

test("each part is the stock's percentile times its weight", () => {
  const scores = listScores([
    { code: "1101", foreign: [5000], volume: [20_000] },
    { code: "1102", netSold: [3000] },
  ]);

  expect(scores).toEqual([
    { score: 75, flowPart: 37.5, lendingPart: 18.75, volumePart: 18.75 },
    { score: 25, flowPart: 12.5, lendingPart: 6.25, volumePart: 6.25 },
  ]);
});

test("equal stocks share the middle percentile", () => {
  expect(listScores([{ code: "1101" }, { code: "1102" }, { code: "1103" }]).map(({ score }) => score)).toEqual([
    50, 50, 50,
  ]);
});

test("a stock without a score does not count in the others' percentiles", () => {
  const scores = listScores([{ code: "1101" }, { code: "1102", isQuoted: [false] }, { code: "1103" }]);

  expect(scores.map((score) => score?.score)).toEqual([50, undefined, 50]);
});

test("a sum of exactly one half rounds up", () => {
  const scores = listScores([{ code: "1101", foreign: [5000] }, { code: "1102" }]);

  expect(scores[0]).toMatchObject({ flowPart: 37.5, lendingPart: 12.5, volumePart: 12.5, score: 63 });
});

test("margin short sales count as selling pressure", () => {
  expect(listScores([{ code: "1101", shortChange: [1000] }, { code: "1102" }])[0].lendingPart).toBe(6.25);
});

test("a split is not a volume surge", () => {
  const scores = listScores([{ volume: [40_000] }, { code: "3000" }], {
    priceEvents: [buildSplit("2026-12-09", 4)],
  });

  expect(scores[0].volumePart).toBe(12.5);
});

test.each([
  [19, null],
  [20, 50],
])("%d days of history give the score %s", (dayCount, expected) => {
  const isQuoted = [...repeatValue(false, 10), ...repeatValue(true, dayCount)];

  expect(listScores([{ isQuoted }])[0]?.score ?? null).toBe(expected);
});

test("while lending lags, its five days end on the lending date", () => {
  const scores = listScores([{ code: "1101", netSold: [9000, 0, 0, 0, 0, 0] }, { code: "1102" }], {
    editDay: (records, date) => date === "2026-12-09" && (records.shortSales = []),
  });

  expect(scores[0].lendingPart).toBe(6.25);
});

test("a day without a lending report is replaced by the day before the five", () => {
  const scores = listScores([{ code: "1101", netSold: [9000, 0, 0, 0, 0, 0] }, { code: "1102" }], {
    editDay: (records, date) => date === "2026-12-07" && (records.margins = []),
  });

  expect(scores[0].lendingPart).toBe(6.25);
});

test.each([
  [5, 50],
  [6, null],
])("with lending reports missing on the last %d days the score is %s", (dayCount, expected) => {
  const scores = listScores([{}], {
    editDay: (records, date) => listDates(dayCount).includes(date) && (records.margins = []),
  });

  expect(scores[0]?.score ?? null).toBe(expected);
});

test("scores are integers from 0 to 100", () => {
  const isValidScore = ({ score }) => Number.isInteger(score) && score >= 0 && score <= 100;

  fc.assert(
    fc.property(stocksArbitrary, (stocks) => {
      expect(listScores(stocks).filter(isValidScore)).toHaveLength(stocks.length);
    }),
    PROPERTY_OPTIONS,
  );
});
