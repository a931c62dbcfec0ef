import { SCREEN_PRESETS } from "@/constants/screener";
import { findPresetId, formatFieldText, getSteppedValue, parseFieldText } from "./screenForm";

test.each([
  ["３", 1, 3],
  ["1,000", 1, 1000],
  ["−0。5", 1, -0.5],
  ["1.1", 1e8, 110_000_000],
  [" ", 1, null],
  ["3 days", 1, NaN],
])("the text %j at scale %p is %p", (text, scale, expected) => {
  expect(parseFieldText(text, scale)).toBe(expected);
});

test("an amount of NT$1 keeps its digits in units of 100 million", () => {
  expect(formatFieldText(1, 1e8)).toBe("0.00000001");
});

test.each([
  [73, 1, 75],
  [73, -1, 70],
  [75, 1, 80],
  [75, -1, 70],
  [100, 1, null],
  [0, -1, null],
  [250, -1, 100],
  [250, 1, null],
  [null, 1, 0],
  [NaN, -1, 0],
])("a score of %p steps in direction %p to %p", (value, direction, expected) => {
  expect(getSteppedValue(value, direction, { min: 0, max: 100, step: 5 })).toBe(expected);
});

test("a value below the range has no downward step", () => {
  expect(getSteppedValue(0.5, -1, { min: 50, max: Infinity, step: 50 })).toBeNull();
});

test.each(Object.keys(SCREEN_PRESETS))("the preset %s is valid and is recognized with a null filter", (id) => {
  expect(findPresetId({ market: null, ...SCREEN_PRESETS[id] })).toBe(id);
});
