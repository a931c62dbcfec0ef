import { expect, test } from "vitest";
import { normalizeName, parseTypedNumber } from "./text";

test.each([
  ["３", 3],
  ["1,000", 1000],
  ["１，２００．５", 1200.5],
  ["1。5", 1.5],
  [" 50 ", 50],
  ["50.", 50],
  [".5", 0.5],
  ["−5", -5],
  ["—5", -5],
])("parseTypedNumber reads %j as %d", (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(["1,5", "1e3", "0x10", "abc", ".", "1.2.3"])("parseTypedNumber rejects %j", (text) => {
  expect(parseTypedNumber(text)).toBeNaN();
});

test("parseTypedNumber treats blank text as not given", () => {
  expect(parseTypedNumber("　")).toBeUndefined();
});

test.each([
  ["矽力*-KY", "矽力KY"],
  [" 世芯　ｋｙ ", "世芯KY"],
  ["臺灣恒耀", "台灣恆耀"],
  ["元大S&P500", "元大SP500"],
  ["「台積電」、", "台積電"],
])("normalizeName gives %j as %j", (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});
