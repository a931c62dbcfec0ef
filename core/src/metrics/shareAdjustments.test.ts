import { expect, test } from "vitest";
import { buildDividend, buildSplit, buildTestDetail } from "../testing";

test("the change is measured from the close minus the reported change", () => {
  expect(buildTestDetail({ close: [59.3], change: [-1.2] }).stock.changePct).toBe(-1.98);
});

test("a split day's change is measured from its base price", () => {
  const split = { ...buildSplit("2026-12-09", 8), previousClose: 214.75, referencePrice: 26.84, basePrice: 26.84 };

  expect(buildTestDetail({ close: [214.75, 24.96], change: [null] }, { priceEvents: [split] }).stock.changePct).toBe(
    -7,
  );
});

test("an unreported change without an event is null, not zero", () => {
  expect(buildTestDetail({ change: [null] }).stock.changePct).toBeNull();
});

test("an event dated on a closure takes effect on the next trading day", () => {
  const { quotes } = buildTestDetail(
    { close: [100, 51], change: [null] },
    { dates: ["2026-10-22", "2026-10-27"], priceEvents: [buildSplit("2026-10-23", 2)] },
  );

  expect(quotes).toMatchObject([{ adjustmentRatio: 2 }, { adjustmentRatio: 1, changePct: 2 }]);
});

test("an event listed in two rows counts once", () => {
  const { quotes } = buildTestDetail({}, { priceEvents: [buildSplit("2026-12-09", 2), buildSplit("2026-12-09", 2)] });

  expect(quotes[0].adjustmentRatio).toBe(2);
});

test.each([
  [null, 1.1],
  [2.5, 1.4],
])("a stock dividend of NT$1 at par %s has ratio %d", (parValue, expected) => {
  const { quotes } = buildTestDetail(
    {},
    { dividends: [buildDividend("2026-12-09", 0, { stockDividend: 1, parValue })] },
  );

  expect(quotes[0].adjustmentRatio).toBe(expected);
});

test("an upcoming stock dividend adjusts nothing", () => {
  const { quotes } = buildTestDetail({}, { dividends: [buildDividend("2026-12-10", 0, { stockDividend: 1 })] });

  expect(quotes[0].adjustmentRatio).toBe(1);
});
