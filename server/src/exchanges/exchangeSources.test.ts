import { isDailyKind } from "@lotwise/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ReportFormatError } from "./errors";
import { EXAMPLES } from "./testing/examples";
import { buildResponse, getDefinition, parseResponse } from "./testing/responses";
import { twseTradingDays } from "./twse/indices";

const NAMES = Object.keys(EXAMPLES);
const DAILY_NAMES = NAMES.filter((name) => isDailyKind(getDefinition(name).kind));

function buildExample(name, tableFields?) {
  return buildResponse(name, [EXAMPLES[name].row], tableFields);
}

function parseRows(name, rows) {
  return parseResponse(name, buildResponse(name, rows)).records;
}

describe("accepted responses", () => {
  test.each(NAMES)("%s gives its record in shares, NT$ and ISO dates", (name) => {
    expect(parseRows(name, [EXAMPLES[name].row])).toMatchObject([EXAMPLES[name].record]);
  });

  test('"--" prices keep their volume', () => {
    expect(parseRows("MI_INDEX", ["2496|卓越|42|1|2,520|--|--|--|--|<p> </p>|0.00|0|0|0|0|0"])).toMatchObject([
      { close: null, volume: 42 },
    ]);
  });

  test.each([
    ["MI_INDEX", "<p style= color:green>-</p>|10.00", "<p>X</p>|0.00"],
    ["dailyQuotes", "-385.00 ", "除息 "],
  ])("%s reports no change on an ex-date", (name, cells, exDateCells) => {
    expect(parseRows(name, [EXAMPLES[name].row.replace(cells, exDateCells)])).toMatchObject([{ change: null }]);
  });

  test.each([
    ["TWT93U", "|合計|7|0|0|0|7|0|1|0|0|0|1|0| "],
    ["TWT72U", "合計|　|1|0|0|1|　|0|整體市場"],
    ["T86", EXAMPLES.T86.row.replace("2330", "030001")],
    ["disposal", "2|115/12/07||||||本日無處置資料"],
    ["attention", EXAMPLES.attention.row.replace("5274", "52741")],
  ])("%s skips the row %s", (name, row) => {
    expect(parseRows(name, [EXAMPLES[name].row, row])).toHaveLength(1);
  });

  test.each([
    [
      "BFI82U",
      [
        "自營商(自行買賣)|5|2|3",
        "自營商(避險)|1|5|-4",
        "投信|9|2|7",
        "外資及陸資(不含外資自營商)|0|20|-20",
        "合計|15|29|-14",
      ],
    ],
    [
      "insti_summary",
      [
        "外資及陸資合計|0|21|-21",
        "　外資及陸資(不含自營商)|0|20|-20",
        "投信|9|2|7",
        "自營商合計|6|7|-1",
        "　自營商(避險)|1|5|-4",
      ],
    ],
  ])("%s counts each group's amount once", (name, rows) => {
    expect(parseRows(name, rows).map(({ netAmount }) => netAmount)).toEqual([-20, 7, -1]);
  });

  test("T86 without block trades is preliminary", () => {
    expect(parseResponse("T86", buildExample("T86", { notes: ["不含鉅額"] })).isPreliminary).toBe(true);
  });

  test("a no-data message is an unpublished report", () => {
    expect(parseResponse("T86", '{"stat":"很抱歉，沒有符合條件的資料!"}').records).toEqual([]);
  });

  test("a future reduction without prices is skipped", () => {
    expect(parseRows("TWTAUU", ["115/12/21|2330|台積電|-|-|-|-|-"])).toEqual([]);
  });

  test("a trading day in the holiday schedule is not a holiday", () => {
    expect(parseRows("holidaySchedule", ["2026-02-11|農曆春節前最後交易日|市場無交易"])).toEqual([]);
  });

  test.each(["", "尚未公告"])("the ETF amount %j is unknown, not zero", (amount) => {
    const text = JSON.stringify([{ stockNo: "00679B", divDate: "116年01月04日", inDate: "", amount, year: "115" }]);

    expect(parseResponse("etfExDiv", text).records).toMatchObject([{ cashDividend: null }]);
  });

  test("an ETF ex-date mistyped decades ahead is dropped", () => {
    const text = JSON.stringify([
      { stockNo: "00679B", divDate: "190年01月04日", inDate: "", amount: "1", year: "109" },
    ]);

    expect(parseResponse("etfExDiv", text).records).toEqual([]);
  });

  test("a listed company has its industry, full name and English name", () => {
    const company = { 公司代號: "2330", 產業別: "24", 公司名稱: "台灣積體電路製造股份有限公司", 英文簡稱: "TSMC" };

    expect(parseResponse("t187ap03_L", JSON.stringify([company])).records).toEqual([
      { code: "2330", industry: "半導體業", fullName: "台灣積體電路製造", englishName: "TSMC" },
    ]);
  });

  test("an OTC company's blank English name is null", () => {
    const company = {
      SecuritiesCompanyCode: "4506",
      SecuritiesIndustryCode: "05",
      CompanyName: "崇友實業(股)公司",
      Symbol: "　",
    };

    expect(parseResponse("mopsfin_t187ap03_O", JSON.stringify([company])).records).toEqual([
      { code: "4506", industry: "電機機械", fullName: "崇友實業", englishName: null },
    ]);
  });

  test.each(["-", "N/A", "null", "0"])("the price-earnings ratio %j is unknown", (cell) => {
    expect(parseRows("peQryDate", [EXAMPLES.peQryDate.row.replace("85.10", cell)])).toMatchObject([
      { priceEarningsRatio: null },
    ]);
  });

  test("a T86 row without its foreign-dealer cells is read", () => {
    expect(parseRows("T86", [EXAMPLES.T86.row.replace("|0|0|0", "")])).toEqual([EXAMPLES.T86.record]);
  });

  test("the calendar is read although an index column is renamed", () => {
    const text = buildExample("FMTQIK").replace("漲跌點數", "新欄位");

    const report = twseTradingDays.parseResponse(text, { startDate: "2026-12-01", endDate: "2026-12-31" });

    expect(report.records).toEqual([{ date: "2026-12-09" }]);
  });

  test("one inconsistent row in a hundred is kept and reported", () => {
    const rows = Array.from({ length: 99 }, (_, index) => EXAMPLES.TWT93U.row.replace("2330", String(1000 + index)));

    const report = parseResponse(
      "TWT93U",
      buildResponse("TWT93U", [...rows, EXAMPLES.TWT93U.row.replace("51,500", "0")]),
    );

    expect(report).toMatchObject({ records: { length: 100 }, inconsistentCodes: ["2330"] });
  });
});

describe("a parser rejects", () => {
  test.each([...DAILY_NAMES, "TWT49U", "exDailyQ", "notice", "attention", "disposal"])(
    "%s for another date",
    (name) => {
      expect(() => parseResponse(name, buildExample(name).replaceAll("20261209", "20171218"))).toThrow(
        /response date 20171218.* does not match requested date 20261209/,
      );
    },
  );

  test.each([
    ["FMTQIK", "response date 2026-12 does not match requested date 2026-11"],
    ["inx", "response date 2026-12 does not match requested date 2026-11"],
    ["punish", "response date 2026-12-09 does not match requested date 2026-11-01"],
  ])("%s for another month", (name, message) => {
    expect(() => parseResponse(name, buildExample(name), { startDate: "2026-11-01", endDate: "2026-11-30" })).toThrow(
      message,
    );
  });

  test("a T86 row without its trust cells", () => {
    expect(() => parseRows("T86", [EXAMPLES.T86.row.replace("|200|700|-500", "")])).toThrow(
      "code 2330: row has 16 cells and its arithmetic fails",
    );
  });

  test("two rows for one security", () => {
    expect(() => parseRows("T86", [EXAMPLES.T86.row, EXAMPLES.T86.row])).toThrow("code 2330: more than one row");
  });

  test("a title with another date", () => {
    expect(() => parseResponse("T86", buildExample("T86", { title: "106年12月18日" }))).toThrow(
      "response date 2017-12-18",
    );
  });

  test.each(NAMES)("%s truncated", (name) => {
    expect(() => parseResponse(name, buildExample(name).slice(0, -20))).toThrow("body is not valid JSON");
  });

  test.each(DAILY_NAMES)("%s with an inserted column", (name) => {
    const text = buildExample(name).replace(/名稱",/, '名稱","新欄位",');

    expect(() => parseResponse(name, text)).toThrow('is "新欄位", expected');
  });

  test("cells shifted under an unchanged header", () => {
    expect(() => parseRows("T86", [EXAMPLES.T86.row.replace("9,000|1,000|8,000|0", "0|9,000|1,000|8,000")])).toThrow(
      "row arithmetic fails on 1 of 1 rows",
    );
  });

  test("fewer rows than declared", () => {
    expect(() => parseResponse("T86", buildExample("T86", { total: 1340 }))).toThrow("declares 1340 rows but has 1");
  });

  test("a blank number", () => {
    expect(() => parseRows("T86", [EXAMPLES.T86.row.replace("9,000", "")])).toThrow(
      'code 2330: expected an integer, received ""',
    );
  });
});

test("a parser either returns valid records or throws its format error", () => {
  const replacementArbitrary = fc.oneof(fc.jsonValue(), fc.constantFrom("", "--", "1e999", "115/13/40", "除息", "0"));
  const isValidValue = (value) => value === null || typeof value === "string" || Number.isFinite(value);

  function isValidOrRejected(name, nodeIndex, replacement) {
    let index = 0;
    const text = JSON.stringify(
      JSON.parse(buildExample(name), (_key, value) => (index++ === nodeIndex ? replacement : value)),
    );
    try {
      return parseResponse(name, text).records.every((record) => Object.values(record).every(isValidValue));
    } catch (error) {
      return error instanceof ReportFormatError;
    }
  }

  fc.assert(fc.property(fc.constantFrom(...NAMES), fc.nat(60), replacementArbitrary, isValidOrRejected), {
    seed: 20261209,
    numRuns: 10_000,
  });
});
