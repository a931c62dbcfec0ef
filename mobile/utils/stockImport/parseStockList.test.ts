import { createI18n } from "@/services/i18n";
import { buildStockCsv } from "../csv";
import { parseStockList } from "./parseStockList";

const stocks = [
  ["0050", "元大台灣50"],
  ["006208", "富邦台50"],
  ["00631L", "元大台灣50正2"],
  ["2002", "中鋼"],
  ["2027", "大成鋼"],
  ["2317", "鴻海", "HON HAI"],
  ["2330", "台積電", "台灣積體電路製造", "TSMC"],
  ["2881", "富邦金", "富邦金融控股"],
  ["6208", "日揚"],
  ["6415", "矽力*-KY"],
  ["912000", "晨訊科-DR"],
].map(([code, name, ...otherNames]) => ({ code, name, otherNames, isQuoted: true }));
const snapshot = { stocks, metrics: {} };

/** A certain entry gives its code, an uncertain one "code?" for each candidate, and an unrecognized one "!text". */
function describeEntries(text) {
  return parseStockList(text, snapshot).map(({ text, candidates, isCertain }) =>
    candidates.length === 0 ? `!${text}` : candidates.map(({ code }) => (isCertain ? code : `${code}?`)).join(" "),
  );
}

test.each([
  "2330,2317,0050",
  "2330、2317、0050。",
  " 2330 \t2317\u30000050 ",
  "2330\r\n\r\n2317\r0050\n",
  "２３３０，２３１７；００５０",
  "2330.TW, TPE:2317, 0050.tw",
  "2330 TT/2317-TW/0050",
  "台積電、鴻海、元大臺灣50",
  "TSMC, Hon Hai, 0050",
  "台積電(2330) 鴻海（2317） 0050元大台灣50",
  "1. 台積電\n2) 鴻海\n- 0050",
  "代號\n2330\n2317\n'0050",
  "2330 台積電\n2317 鴻海\n50 元大台灣50",
])("the list %j gives 2330, 2317 and 0050", (text) => {
  expect(describeEntries(text)).toEqual(["2330", "2317", "0050"]);
});

test.each([
  ["矽力-KY", "6415"],
  ["矽力 ky", "6415"],
  ["00631l", "00631L"],
  ["006208", "006208"],
  ["6208 富邦台50", "006208"],
  ["日揚 6208", "6208"],
  ["6208", "006208? 6208?"],
  ["6208.TWO", "6208"],
  ["912000", "912000"],
  ["50", "0050?"],
  ["富邦金控", "2881?"],
  ["9999", "!9999"],
  ["不存在", "!不存在"],
  ["2002股", "!2002股"],
  ["2027/01/08", "!2027/01/08"],
])("the entry %j gives %j", (text, expected) => {
  expect(describeEntries(text)).toEqual([expected]);
});

test("a year in a title is not certain to be a code", () => {
  expect(describeEntries("2027年清單\n2330")).toEqual(["2027?", "!年清單", "2330"]);
});

test.each([",", "\t", ";", "|", "  "])("a broker's table delimited by %j gives only its stock column", (delimiter) => {
  const rows = [
    ["庫存明細", "帳號", "2027"],
    [],
    ["券商代號", "類別", "股票代號", "股票名稱", "股數", "成交價"],
    ["2881", "股票", "2317", "鴻海", "2002", "2330"],
    ["2881", "ETF", "6208", "富邦台50", "50", "120.5"],
    ["-", "-", "合計", "-", "2052", "-"],
  ];

  expect(describeEntries(rows.map((cells) => cells.join(delimiter)).join("\r\n"))).toEqual(["2317", "006208"]);
});

test.each([
  ["a name column only", "商品,股數\n鴻海,2002", ["2317"]],
  ["a code and a name in one cell", '成本,股票\n"2,330",鴻海(2317)', ["2317"]],
  ["an unknown name beside a code", "Symbol,Name\n2317,Foxconn Technology Group", ["2317"]],
  ["a number in a name", "代號,名稱\n0050,Taiwan Top 55", ["0050"]],
  ["an unknown code beside a name", "代號,名稱\n9999,中鋼", ["2002?"]],
  ["a name that contradicts the code", "代號,名稱\n2317,中鋼", ["2317? 2002?"]],
  ["a second header with other columns", "代號,股數\n2317,2002\n股數,代號\n2002,2330", ["2317", "2330"]],
  ["an unclosed quote", '代號,名稱\n2317,"鴻海\n2330,台積電', ["2317", "2330"]],
])("a table with %s (%j) gives %j", (_description, text, expected) => {
  expect(describeEntries(text)).toEqual(expected);
});

test.each([
  ["2317 鴻海 2002 215.5", ["2317", "2002?", "!215.5"]],
  ["2330\t2002\n2317\t500\n2881\t35", ["2330", "2002?", "2317", "!500", "2881", "!35"]],
  ["台積電 2330 2002", ["2330", "2002?"]],
  ["2317,1000,2330", ["2317", "!1000", "2330?"]],
  ["鴻海 2002\n富邦金 2330", ["2317", "2002?", "2881", "2330?"]],
])("in the headerless rows %j, a number beside the stock is left to the user", (text, expected) => {
  expect(describeEntries(text)).toEqual(expected);
});

test.each(["en", "zh-TW"])("the app's own export in %s gives its codes", (language) => {
  const csv = buildStockCsv(createI18n(language).t, [stocks[1], stocks[8], stocks[9]], {
    dataDate: "2027-01-08",
    rows: [],
  });

  expect(describeEntries(csv)).toEqual(["006208", "6208", "6415"]);
});
