import {
  formatCompactAmount,
  formatInMarketUnit,
  formatPrice,
  formatSignedLots,
  formatThousands,
} from "./formatNumber";

test.each([
  [8_114_061, "+8,114"],
  [-213_781_000, "−213,781"],
  [-1500, "−2"],
  [999, "+<1"],
  [-1, "−<1"],
  [0, "0"],
  [null, "—"],
])("%s shares read %s lots", (shares, expected) => {
  expect(formatSignedLots(shares)).toBe(expected);
});

test.each([
  [59.3, "59.30"],
  [239, "239.0"],
  [214.75, "214.75"],
  [12_440, "12,440"],
])("the price %d reads %s", (price, expected) => {
  expect(formatPrice(price)).toBe(expected);
});

test.each([
  [-35_730_599_876, "zh-TW", "−357.31億"],
  [85_809_000, "zh-TW", "+8,581萬"],
  [2_149_239_554, "en", "+2.15B"],
  [-4000, "en", "−<0.01M"],
])("NT$%d in %s reads %s", (amount, language, expected) => {
  expect(formatCompactAmount(amount, language)).toBe(expected);
});

test("the default unit is NT$ thousand", () => {
  expect(formatThousands(481_163_817)).toBe("+481,164");
});

test.each([
  [18_840_000_000, "zh-TW", "188.4"],
  [566_700_000_000, "zh-TW", "5,667"],
  [3_000_000, "zh-TW", "<0.1"],
  [18_840_000_000, "en", "18.84"],
])("NT$%d in the market unit of %s is %s", (amount, language, expectedText) => {
  expect(formatInMarketUnit(amount, language)).toBe(expectedText);
});
