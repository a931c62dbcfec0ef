import fc from "fast-check";
import { expect, test } from "vitest";
import { buildSplit, buildTestSnapshot, repeatValue } from "../testing";
import { PROPERTY_OPTIONS, stocksArbitrary } from "../testing/arbitraries";

test("each part is the stock's percentile times its weight", () => {
  const { scores } = buildTestSnapshot([
    { code: "1101", foreign: [5000], volume: [20_000] },
    { code: "1102", netSold: [3000] },
  ]);

  expect(scores).toEqual([
    { code: "1101", score: 75, flowPart: 37.5, lendingPart: 18.75, volumePart: 18.75 },
    { code: "1102", score: 25, flowPart: 12.5, lendingPart: 6.25, volumePart: 6.25 },
  ]);
});

test("equal stocks share the middle percentile", () => {
  expect(
    buildTestSnapshot([{ code: "1101" }, { code: "1102" }, { code: "1103" }]).scores.map(({ score }) => score),
  ).toEqual([50, 50, 50]);
});

test("a sum of exactly one half rounds up", () => {
  const { scores } = buildTestSnapshot([{ code: "1101", foreign: [5000] }, { code: "1102" }]);

  expect(scores[0]).toMatchObject({ flowPart: 37.5, lendingPart: 12.5, volumePart: 12.5, score: 63 });
});

test("margin short sales count as selling pressure", () => {
  expect(buildTestSnapshot([{ code: "1101", shortChange: [1000] }, { code: "1102" }]).scores[0].lendingPart).toBe(6.25);
});

test("a split is not a volume surge", () => {
  const { scores } = buildTestSnapshot([{ volume: [40_000] }, { code: "3000" }], {
    priceEvents: [buildSplit("2026-12-09", 4)],
  });

  expect(scores[0].volumePart).toBe(12.5);
});

test.each([
  [19, null],
  [20, 50],
])("%d days of history give the score %s", (dayCount, expected) => {
  const isQuoted = [...repeatValue(false, 10), ...repeatValue(true, dayCount)];

  expect(buildTestSnapshot([{ isQuoted }]).stocks[0].score).toBe(expected);
});

test("while lending lags, its five days end on the lending date", () => {
  const { scores } = buildTestSnapshot([{ code: "1101", netSold: [9000, 0, 0, 0, 0, 0] }, { code: "1102" }], {
    editDay: (records, date) => date === "2026-12-09" && (records.shortSales = []),
  });

  expect(scores[0].lendingPart).toBe(6.25);
});

test("a lending report missing inside the five days leaves the day unscored", () => {
  const { scores } = buildTestSnapshot([{}], {
    editDay: (records, date) => date === "2026-12-07" && (records.margins = []),
  });

  expect(scores).toEqual([]);
});

test("scores are integers from 0 to 100", () => {
  const isValidScore = ({ score }) => Number.isInteger(score) && score >= 0 && score <= 100;

  fc.assert(
    fc.property(stocksArbitrary, (stocks) => {
      expect(buildTestSnapshot(stocks).scores.filter(isValidScore)).toHaveLength(stocks.length);
    }),
    PROPERTY_OPTIONS,
  );
});
