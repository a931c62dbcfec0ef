import { runToCompletion } from "@lotwise/core";
import { buildDividend, buildTestHistory } from "@lotwise/core/testing";
import { expect, test } from "vitest";
import { buildValidatedSnapshot } from "./buildValidatedSnapshot";

test("a snapshot with a malformed date fails validation, and the error names the field", () => {
  const history = buildTestHistory([{}], { dividends: [buildDividend("2026-12-10", 7, { paymentDate: "116/01/08" })] });

  expect(() => runToCompletion(buildValidatedSnapshot(history, 24))).toThrow("paymentDate");
});
