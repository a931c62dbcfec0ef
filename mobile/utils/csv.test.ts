import Papa from "papaparse";
import { createI18n } from "@/services/i18n";
import { buildStockCsv } from "./csv";

const { t } = createI18n("en");

function buildCsv(code, name) {
  const row = {
    code,
    name,
    isQuoted: true,
    close: 180.5,
    foreignNetShares: -1500,
    trustNetShares: 0,
    dealerNetShares: 20,
    score: null,
    flags: ["UNUSUAL"],
  };
  return buildStockCsv(t, [row], { dataDate: "2026-12-09", rows: [row] });
}

test("the file starts with a byte order mark and names the unit of the nets", () => {
  expect(buildCsv("2330", "台積電").split("\r\n")[0]).toBe(
    "\uFEFFcode,name,date,close,foreign net (shares),trust net (shares),dealer net (shares),score,flags",
  );
});

test("a leading zero, a comma and a negative net parse back", () => {
  expect(Papa.parse(buildCsv("006208", "富邦,台50"), { dynamicTyping: true }).data[1]).toEqual([
    '="006208"',
    "富邦,台50",
    "2026-12-09",
    180.5,
    -1500,
    0,
    20,
    null,
    "Unusual",
  ]);
});

test.each(["=1+1", "+1", "-KY", "@A1"])("the name %s stays text", (name) => {
  expect(Papa.parse(buildCsv("2330", name)).data[1][1]).toBe(`'${name}`);
});

test("a stock without figures keeps its code and name", () => {
  const csv = buildStockCsv(t, [{ code: "8888", name: "已下市" }], { dataDate: "2026-12-09", rows: [] });

  expect(csv.split("\r\n")[1]).toBe("8888,已下市,2026-12-09,,,,,,");
});
