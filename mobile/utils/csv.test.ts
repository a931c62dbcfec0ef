import Papa from "papaparse";
import { createI18n } from "@/services/i18n";
import { buildStockCsv } from "./csv";

const { t } = createI18n("en");

function buildCsv(code, name, fields, extraColumns) {
  const row = {
    code,
    name,
    close: 180.5,
    closeDate: "2026-12-09",
    volume: 9000,
    foreignNetShares: -1500,
    trustNetShares: 0,
    dealerNetShares: 20,
    score: null,
    flags: ["UNUSUAL"],
    ...fields,
  };
  return buildStockCsv(t, [row], { dataDate: "2026-12-09", rows: [row] }, extraColumns);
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

test("a halted stock has neither its old close nor nets of zero under the data date", () => {
  const halted = { closeDate: "2026-09-22", volume: null, foreignNetShares: 0, dealerNetShares: 0, flags: [] };

  expect(buildCsv("8183", "精星", halted).split("\r\n")[1]).toBe("8183,精星,2026-12-09,,,,,,");
});

test("a stock with odd-lot trades only has its nets and no close", () => {
  const oddLots = { closeDate: "2026-12-08", volume: 1800, flags: [] };

  expect(buildCsv("1341", "富林-KY", oddLots).split("\r\n")[1]).toBe("1341,富林-KY,2026-12-09,,-1500,0,20,,");
});

test("extra columns follow the standard ones", () => {
  const csv = buildCsv("2330", "台積電", {}, [{ title: "Trust streak", values: [-7] }]);

  expect(Papa.parse(csv).data.map((cells) => cells.slice(8))).toEqual([
    ["flags", "Trust streak"],
    ["Unusual", "-7"],
  ]);
});
