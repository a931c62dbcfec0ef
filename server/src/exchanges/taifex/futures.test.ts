import { expect, test } from "vitest";
import { parseResponse } from "../testing/responses";

const HEADER =
  "日期,商品名稱,身份別,多方交易口數,,空方交易口數,,多空交易口數淨額,,多方未平倉口數,,空方未平倉口數,,多空未平倉口數淨額";

/** Node has no Big5 encoder, so this inverts its decoder over the frequently used characters. */
function buildBig5Table() {
  const decoder = new TextDecoder("big5");
  const bytesByCharacter = new Map();
  for (let code = 0xa440; code <= 0xc67e; code += 1) {
    const bytes = Buffer.from(code.toString(16), "hex");
    bytesByCharacter.set(decoder.decode(bytes), bytes);
  }
  return bytesByCharacter;
}
const BIG5_TABLE = buildBig5Table();

function parseLines(...lines) {
  const characters = [...[HEADER, ...lines, ""].join("\r\n")];
  const body = Buffer.concat(characters.map((character) => BIG5_TABLE.get(character) ?? Buffer.from(character)));
  return parseResponse("futContractsDateDown", body).records;
}

test("a Big5 file gives each group's net open interest", () => {
  const records = parseLines(
    "2026/12/09,臺股期貨,自營商,1,1,1,1,0,0,3000,1,4693,1,-1693",
    "2026/12/09,臺股期貨,投信,1,1,1,1,0,0,79000,1,3000,1,76000",
    "2026/12/09,臺股期貨,外資及陸資,1,1,1,1,0,0,9000,1,106463,1,-97463",
  );

  expect(records).toEqual([
    { date: "2026-12-09", group: "DEALER", netOpenInterest: -1693 },
    { date: "2026-12-09", group: "TRUST", netOpenInterest: 76_000 },
    { date: "2026-12-09", group: "FOREIGN", netOpenInterest: -97_463 },
  ]);
});

test("the no-data page is a report without rows", () => {
  expect(parseResponse("futContractsDateDown", '<script>alert("查無資料");</script>').records).toEqual([]);
});

test("another error page is rejected", () => {
  expect(() => parseResponse("futContractsDateDown", "<html>日期時間錯誤</html>")).toThrow('expected "日期"');
});

test.each([
  ["another contract", "2026/12/09,電子期貨,投信,1,1,1,1,0,0,5,1,2,1,3", 'contract is "電子期貨"'],
  ["an unknown group", "2026/12/09,臺股期貨,合計,1,1,1,1,0,0,5,1,2,1,3", 'expected an investor group, received "合計"'],
  ["a wrong net", "2026/12/09,臺股期貨,投信,1,1,1,1,0,0,5,1,2,1,7", "net open interest 7"],
  [
    "another date",
    "2026/11/09,臺股期貨,投信,1,1,1,1,0,0,5,1,2,1,3",
    "row date 2026-11-09 is outside the requested range",
  ],
])("a futures row with %s is rejected", (_name, line, message) => {
  expect(() => parseLines(line)).toThrow(message);
});
