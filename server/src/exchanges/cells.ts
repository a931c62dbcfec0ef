import { SHARES_PER_LOT } from "@lotwise/core";
import { isExists } from "date-fns/isExists";
import { ReportFormatError } from "./errors";

/** An ROC (Minguo) year is the Western year minus this. */
export const ROC_YEAR_OFFSET = 1911;
/** Of a cell in an error message. */
export const MAX_QUOTED_LENGTH = 40;

const INTEGER_PATTERN = /^[+-]?\d{1,15}$/;
const DECIMAL_PATTERN = /^[+-]?\d{1,15}(\.\d+)?$/;
/** Blank, dashes, N/A, null, or wording such as 除息, 尚未公告 and 註4. */
const NO_VALUE_PATTERN = /^(-*|N\/A|null|\p{Script=Han}+\d?)$/u;
/** 115/09/29, 115.09.29, 115年09月29日 or 1150929. */
const ROC_DATE_PATTERN = /^(\d{2,3})[/.年]?(\d\d)[/.月]?(\d\d)日?$/;
/** 2026/09/29 or 20260929. */
const WESTERN_DATE_PATTERN = /^(\d{4})\/?(\d\d)\/?(\d\d)$/;

function createCellError(expectedForm: string, cell: unknown): ReportFormatError {
  return new ReportFormatError(
    `expected ${expectedForm}, received ${JSON.stringify(cell ?? null).slice(0, MAX_QUOTED_LENGTH)}`,
  );
}

export function parseText(cell: unknown): string {
  if (typeof cell === "string") return cell.trim();
  if (typeof cell === "number") return String(cell);
  throw createCellError("text", cell);
}

export function parseInteger(cell: unknown): number {
  // About half of all cells.
  if (cell === "0") return 0;
  const digits = parseText(cell).replaceAll(",", "");
  if (!INTEGER_PATTERN.test(digits)) throw createCellError("an integer", cell);
  return Number(digits);
}

export function parseLotsAsShares(cell: unknown): number {
  return parseInteger(cell) * SHARES_PER_LOT;
}

export function parseDecimal(cell: unknown): number {
  const digits = parseText(cell).replaceAll(",", "");
  if (!DECIMAL_PATTERN.test(digits)) throw createCellError("a number", cell);
  return Number(digits);
}

function hasNoValue(cell: unknown): boolean {
  return cell === null || NO_VALUE_PATTERN.test(parseText(cell));
}

export function parseOptionalDecimal(cell: unknown): number | null {
  return hasNoValue(cell) ? null : parseDecimal(cell);
}

/** Some reports print 0.00 for "no price". */
export function parseOptionalPrice(cell: unknown): number | null {
  const price = parseOptionalDecimal(cell);
  return price === 0 ? null : price;
}

export function parseRocDate(cell: unknown): string {
  const [, rocYear = "", month = "", day = ""] = ROC_DATE_PATTERN.exec(parseText(cell)) ?? [];
  const year = Number(rocYear) + ROC_YEAR_OFFSET;
  if (!isExists(year, Number(month) - 1, Number(day))) throw createCellError("an ROC date", cell);
  return `${year}-${month}-${day}`;
}

export function parseOptionalRocDate(cell: unknown): string | null {
  return hasNoValue(cell) ? null : parseRocDate(cell);
}

export function parseWesternDate(cell: unknown): string {
  const [, year = "", month = "", day = ""] = WESTERN_DATE_PATTERN.exec(parseText(cell)) ?? [];
  if (!isExists(Number(year), Number(month) - 1, Number(day))) throw createCellError("a date", cell);
  return `${year}-${month}-${day}`;
}

export function formatSlashedDate(date: string): string {
  return date.replaceAll("-", "/");
}

export function formatCompactDate(date: string): string {
  return date.replaceAll("-", "");
}
