import { expect, test } from "vitest";
import { buildTestSnapshot } from "../testing";

test.each([
  ["2345", 1660, 150, "UP"],
  ["2345", 1655, 145, null],
  ["1101", 50.5, 4.55, "UP"],
  ["1101", 41.4, -4.55, "DOWN"],
  ["1101", 41.45, -4.5, null],
  ["0056", 44.01, 4, "UP"],
])("code %s closing at %d after a change of %d has price limit %s", (code, close, change, expected) => {
  const { stocks } = buildTestSnapshot([{ code, close: [close], change: [change] }], { dayCount: 1 });

  expect(stocks[0].priceLimit).toBe(expected);
});
