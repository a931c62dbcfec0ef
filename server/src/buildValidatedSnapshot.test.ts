import { runToCompletion } from "@lotwise/core";
import { buildTestHistory } from "@lotwise/core/testing";
import { expect, test } from "vitest";
import { buildValidatedSnapshot } from "./buildValidatedSnapshot";

test("an infinite cell fails validation, and the error names its column", () => {
  const valuation = { code: "2330", market: "LISTED", priceEarningsRatio: Infinity, priceBookRatio: 1 };
  const history = buildTestHistory([{}], { dayCount: 2, editDay: (records) => records.valuations.push(valuation) });

  expect(() => runToCompletion(buildValidatedSnapshot(history, 1))).toThrow("priceEarningsRatio");
});
