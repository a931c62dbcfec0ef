import { computeSum, groupBy, roundTo, type ShareholdingRecord } from "@lotwise/core";
import { parseDecimal, parseInteger, parseWesternDate } from "../cells";
import { readCsvRows } from "../csv";
import { ReportFormatError } from "../errors";
import type { Report, ReportDefinition } from "../reportSource";
import { mapSecurityRows } from "../table";

const HEADER = ["資料日期", "證券代號", "持股分級", "人數", "股數", "占集保庫存數比例%"];
const COLUMNS = { date: 0, code: 1, level: 2, holderCount: 3, holdingPct: 5 };

/** A level is a range of account sizes. Level 16 is an adjustment. */
const UNDER_10_LOTS_LEVELS = [1, 2, 3];
const OVER_400_LOTS_LEVELS = [12, 13, 14, 15];
const OVER_1000_LOTS_LEVELS = [15];
const TOTAL_LEVEL = 17;

interface LevelRow {
  code: string;
  level: number;
  holderCount: number;
  holdingPct: number;
}

function summarizeLevels(code: string, date: string, rows: readonly LevelRow[]): ShareholdingRecord {
  function getLevelRow(level: number): LevelRow {
    const row = rows.find((candidate) => candidate.level === level);
    if (!row) throw new ReportFormatError(`code ${code}: no row has level ${level}`);
    return row;
  }
  const sumHoldingPct = (levels: number[]): number =>
    roundTo(computeSum(levels.map((level) => getLevelRow(level).holdingPct)), 2);

  return {
    code,
    date,
    over1000LotsPct: sumHoldingPct(OVER_1000_LOTS_LEVELS),
    over400LotsPct: sumHoldingPct(OVER_400_LOTS_LEVELS),
    under10LotsPct: sumHoldingPct(UNDER_10_LOTS_LEVELS),
    holderCount: getLevelRow(TOTAL_LEVEL).holderCount,
  };
}

function parseWeek(text: string): Report<"shareholdings"> {
  const rows = readCsvRows(text, HEADER);
  if (rows.length === 0) return { records: [] };
  const dateCells = [...new Set(rows.map((row) => row[COLUMNS.date]))];
  if (dateCells.length > 1) throw new ReportFormatError(`file has ${dateCells.length} dates, expected 1`);
  const date = parseWesternDate(dateCells[0]);
  const levelRows = mapSecurityRows(rows, COLUMNS.code, (row, code) => ({
    code,
    level: parseInteger(row[COLUMNS.level]),
    holderCount: parseInteger(row[COLUMNS.holderCount]),
    holdingPct: parseDecimal(row[COLUMNS.holdingPct]),
  }));
  const records = [...groupBy(levelRows, ({ code }) => code)].map(([code, codeRows]) =>
    summarizeLevels(code, date, codeRows),
  );
  // A security with no shares in custody has a row of zeros at every level, which is no distribution.
  return { records: records.filter(({ holderCount }) => holderCount > 0) };
}

/** TDCC serves only the latest week. */
export const tdccShareholdings: ReportDefinition<"shareholdings"> = {
  name: "tdcc",
  kind: "shareholdings",
  exchange: "TDCC",
  market: null,
  buildRequest: () => ({ url: "https://opendata.tdcc.com.tw/getOD.ashx", searchParams: { id: "1-5" } }),
  parseResponse: parseWeek,
};
