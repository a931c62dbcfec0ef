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
  const sumLevels = (field: "holdingPct" | "holderCount", levels: number[]): number =>
    roundTo(computeSum(rows.filter(({ level }) => levels.includes(level)).map((row) => row[field])), 2);
  return {
    code,
    date,
    over1000LotsPct: sumLevels("holdingPct", OVER_1000_LOTS_LEVELS),
    over400LotsPct: sumLevels("holdingPct", OVER_400_LOTS_LEVELS),
    under10LotsPct: sumLevels("holdingPct", UNDER_10_LOTS_LEVELS),
    holderCount: sumLevels("holderCount", [TOTAL_LEVEL]),
  };
}

/** A security with no shares in custody has zeros at every level. */
function hasDistribution(rows: readonly LevelRow[]): boolean {
  return rows.length === TOTAL_LEVEL && rows.some(({ holderCount }) => holderCount > 0);
}

function parseWeek(text: string): Report<"shareholdings"> {
  const rows = readCsvRows(text, HEADER);
  if (rows.length === 0) return { records: [] };
  const lastLevel = parseInteger(rows.at(-1)?.[COLUMNS.level]);
  if (lastLevel !== TOTAL_LEVEL)
    throw new ReportFormatError(`last row has level ${lastLevel}, expected ${TOTAL_LEVEL}`);
  const dateCells = [...new Set(rows.map((row) => row[COLUMNS.date]))];
  if (dateCells.length > 1) throw new ReportFormatError(`file has ${dateCells.length} dates, expected 1`);
  const date = parseWesternDate(dateCells[0]);
  const levelRows = mapSecurityRows(rows, COLUMNS.code, (row, code) => ({
    code,
    level: parseInteger(row[COLUMNS.level]),
    holderCount: parseInteger(row[COLUMNS.holderCount]),
    holdingPct: parseDecimal(row[COLUMNS.holdingPct]),
  }));
  // One incomplete security does not reject the file, because the week cannot be downloaded later.
  const distributions = [...groupBy(levelRows, ({ code }) => code)].filter(([, codeRows]) => hasDistribution(codeRows));
  return { records: distributions.map(([code, codeRows]) => summarizeLevels(code, date, codeRows)) };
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
