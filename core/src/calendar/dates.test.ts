import { expect, test } from "vitest";
import { countDaysBetween } from "./dates";

test.each([
  ["2026-12-09", "2026-12-09", 0],
  ["2024-02-28", "2024-03-01", 2],
  ["2025-12-09", "2026-12-09", 365],
  ["2026-12-09", "2026-12-01", -8],
])("from %s to %s is %d days", (earlierDate, laterDate, expected) => {
  expect(countDaysBetween(earlierDate, laterDate)).toBe(expected);
});
