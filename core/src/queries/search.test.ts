import { describe, expect, test } from "vitest";
import { buildTestSnapshot, listCodes } from "../testing";
import { querySearch } from "./search";

const SECURITIES = [
  { code: "0050", name: "元大台灣50" },
  { code: "00631L", name: "元大正2" },
  { code: "00728", name: "第一金工業30" },
  { code: "00757", name: "統一FANG+" },
  { code: "00878", name: "國泰永續高股息" },
  { code: "1216", name: "統一", fullName: "統一企業", englishName: "UNI-PRESIDENT" },
  { code: "1310", name: "台苯", englishName: "TSMC" },
  { code: "1473", name: "台南" },
  { code: "2317", name: "鴻海", fullName: "鴻海精密工業", englishName: "HON HAI" },
  { code: "2330", name: "台積電", fullName: "台灣積體電路製造", englishName: "TSMC", volume: [9_000_000] },
  { code: "2412", name: "中華電", fullName: "中華電信" },
  { code: "2505", name: "國揚", englishName: "ky" },
  { code: "2603", name: "長榮", fullName: "長榮海運" },
  { code: "2618", name: "長榮航", fullName: "長榮航空", englishName: "EVAAIR" },
  { code: "2881", name: "富邦金", fullName: "富邦金融控股", englishName: "Fubon Financial" },
  { code: "2881A", name: "富邦特" },
  { code: "2891", name: "中信金", fullName: "中國信託金融控股" },
  { code: "2892", name: "第一金" },
  { code: "2912", name: "統一超" },
  { code: "3045", name: "臺灣大" },
  { code: "3661", name: "世芯-KY" },
  { code: "5007", name: "三星" },
  { code: "5906", name: "台南-KY", volume: [9_000_000] },
  { code: "6000", name: "舊名", isQuoted: [true, false] },
  { code: "6000", name: "新名", isQuoted: [...Array(19).fill(false), true] },
  { code: "6415", name: "矽力*-KY" },
  { code: "8349", name: "恒耀" },
];

const snapshot = buildTestSnapshot(SECURITIES, {
  dayCount: 20,
  companies: SECURITIES.map(({ code, fullName = null, englishName = null }) => ({
    code,
    fullName,
    englishName,
    industry: null,
  })),
});

function expectCodes(q, expectedCodes) {
  expect(listCodes(querySearch(snapshot, { q }))).toEqual(expectedCodes);
}

describe("letter case, width, punctuation and character variants are ignored", () => {
  test.each([
    [" ２３３０ ", ["2330"]],
    ["00631l", ["00631L"]],
    ["世芯KY", ["3661"]],
    ["矽力-KY", ["6415"]],
    ["恆耀", ["8349"]],
  ])("%j finds %j", expectCodes);
});

describe("former, full and English names match", () => {
  test.each([
    ["舊名", ["6000"]],
    ["中華電信", ["2412"]],
    ["長榮航空", ["2618"]],
    ["中國信託", ["2891"]],
    ["臺灣積體電路製造股份有限公司", ["2330"]],
    ["honhai", ["2317"]],
    ["financial", ["2881"]],
  ])("%j finds %j", expectCodes);
});

describe("an abbreviation matches", () => {
  test.each([
    ["富邦金控", ["2881"]],
    ["中國信託金控", ["2891"]],
    ["國泰高股息", ["00878"]],
  ])("%j finds %j", expectCodes);
});

describe("longer text finds only the securities that it names", () => {
  test.each([
    ["2330.TW", ["2330"]],
    ["TPE:2881A", ["2881A"]],
    ["台積電(2330-TW)", ["2330"]],
    ["台積電2330", ["2330"]],
    ["高股息 國泰", ["00878"]],
    ["外資買超長榮航", ["2618"]],
    ["長榮航、長榮與世芯", ["2618", "2603", "3661"]],
    ["Hon Hai Precision", ["2317"]],
    ["台積電收 1216 元", ["2330", "1216"]],
    ["不存在-KY", []],
  ])("%j finds %j", expectCodes);
});

describe("a fragment of a code or of an English word does not match", () => {
  test.each([
    ["330", []],
    ["23301", []],
    ["AI", []],
    [".*", []],
    ["", []],
  ])("%j finds %j", expectCodes);
});

describe("order", () => {
  test("an exact name is first", () => expectCodes("第一金", ["2892", "00728"]));

  test("a code prefix comes before a name", () => expectCodes("50", ["5007", "0050"]));

  test("a name prefix comes before a part of a name, and that before a full name", () =>
    expectCodes("台灣", ["3045", "0050", "2330"]));

  test("stocks come before ETFs", () => expectCodes("統一", ["1216", "2912", "00757"]));

  test("a current name comes before an equal name without its suffix", () => expectCodes("台南", ["1473", "5906"]));

  test("of two companies with one English name, the more traded is first", () => expectCodes("TSMC", ["2330", "1310"]));
});
