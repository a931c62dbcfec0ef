import fc from "fast-check";
import { METRIC_REFERENCES, SCREENER_METRIC_IDS } from "../metrics/registry";
import { GROUPS } from "../schemas/enums";
import { conditionSchema, CUM_AMOUNT_PERIODS } from "../schemas/screen";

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
    days: fc.constantFrom(...CUM_AMOUNT_PERIODS),
    score: fc.integer({ min: 0, max: 100 }),
  })
  .map((fields) => conditionSchema.parse(fields));

const metricConditionArbitrary = fc
  .tuple(
    fc.constantFrom(...METRIC_REFERENCES.filter(({ metric }) => SCREENER_METRIC_IDS.includes(metric))),
    fc.constantFrom({ min: 0 }, { max: 0 }, { min: 1 }, { min: -20, max: 20 }),
  )
  .map(([reference, bounds]) => conditionSchema.parse({ type: "METRIC", ...reference, ...bounds }));

export const conditionsArbitrary = fc.array(fc.oneof(conditionArbitrary, metricConditionArbitrary), {
  minLength: 1,
  maxLength: 3,
});
