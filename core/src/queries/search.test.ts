import { expect, test } from "vitest";
import { buildTestSnapshot, listCodes } from "../testing";
import { querySearch } from "./search";

const snapshot = buildTestSnapshot(
  [
    { code: "0050", name: "元大台灣50" },
    { code: "00631L", name: "元大正2" },
    { code: "2330", name: "台積電" },
    { code: "2881", name: "富邦金" },
    { code: "2881A", name: "富邦特" },
    { code: "3045", name: "臺灣大" },
    { code: "5007", name: "三星" },
    { code: "6000", name: "舊名", isQuoted: [true, false] },
    { code: "6000", name: "新名", isQuoted: [false, true] },
  ],
  { dayCount: 2 },
);

test.each([
  ["2881", ["2881", "2881A"]],
  ["50", ["5007", "0050"]],
  ["台灣", ["3045", "0050"]],
  [" ２３３０ ", ["2330"]],
  ["00631l", ["00631L"]],
  ["台積電（2330）", ["2330"]],
  ["舊名", ["6000"]],
  ["330", []],
  [".*", []],
  ["", []],
])("searching %j finds %j", (q, expectedCodes) => {
  expect(listCodes(querySearch(snapshot, { q }))).toEqual(expectedCodes);
});
