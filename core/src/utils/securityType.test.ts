import { expect, test } from "vitest";
import { getSecurityType } from "./securityType";

test.each(["2330", "2881A", "2887Z1", "911622"])("%s is a stock", (code) => {
  expect(getSecurityType(code)).toBe("STOCK");
});

test.each(["0050", "00878", "006208", "00631L", "00679B"])("%s is an ETF", (code) => {
  expect(getSecurityType(code)).toBe("ETF");
});

test.each(["00625K", "00687C", "01001T", "020000", "030001", "700123", "合計", ""])("%j is ignored", (code) => {
  expect(getSecurityType(code)).toBeNull();
});
