import fc from "fast-check";
import { GROUPS, PERIODS } from "../schemas/enums";
import { conditionSchema } from "../schemas/screen";

export const PROPERTY_OPTIONS = { seed: 20261209, numRuns: 100 };
export const ARBITRARY_DAY_COUNT = 25;

function createSeriesArbitrary(min: number, max: number) {
  return fc.array(fc.integer({ min, max }), { minLength: ARBITRARY_DAY_COUNT, maxLength: ARBITRARY_DAY_COUNT });
}

const seriesArbitrary = fc.record({
  close: createSeriesArbitrary(1, 500),
  volume: createSeriesArbitrary(0, 100_000),
  foreign: createSeriesArbitrary(-3, 6),
  trust: createSeriesArbitrary(-3, 3),
  dealer: createSeriesArbitrary(-3, 3),
  netSold: createSeriesArbitrary(-5000, 5000),
});

export const stocksArbitrary = fc
  .array(seriesArbitrary, { minLength: 6, maxLength: 6 })
  .map((stocks) => stocks.map((series, index) => ({ code: `110${index}`, ...series })));

const conditionArbitrary = fc
  .record({
    type: fc.constantFrom(
      "CONSEC_BUY",
      "CONSEC_SELL",
      "N_OF_M_BUY",
      "SELL_TO_BUY",
      "BUY_TO_SELL",
      "FOREIGN_AND_TRUST",
      "FOREIGN_AND_TRUST_SELL",
      "ALL_THREE",
      "CUM_AMOUNT",
      "MIN_SCORE",
    ),
    group: fc.constantFrom(...GROUPS),
    n: fc.integer({ min: 2, max: 5 }),
    m: fc.integer({ min: 5, max: 20 }),
    amount: fc.integer({ min: 1, max: 2000 }),
    days: fc.constantFrom(...PERIODS),
    score: fc.integer({ min: 0, max: 100 }),
  })
  .map((fields) => conditionSchema.parse(fields));

export const conditionsArbitrary = fc.array(conditionArbitrary, { minLength: 1, maxLength: 3 });
