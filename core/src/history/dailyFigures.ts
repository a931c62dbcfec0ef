import {
  DAILY_REPORT_KINDS,
  type DailyKind,
  listRecordFields,
  type RecordOf,
  type ReportKind,
} from "../datasets/definitions";
import type { MarketTotalRecord, SecurityRecord } from "../datasets/records";
import type { Market } from "../schemas/enums";
import { buildRecord } from "../utils/collections";

/** The daily data sets that have a record per security. */
export type SecurityKind = { [Kind in DailyKind]: RecordOf<Kind> extends SecurityRecord ? Kind : never }[DailyKind];
export const SECURITY_KINDS = DAILY_REPORT_KINDS.filter((kind): kind is SecurityKind =>
  listRecordFields(kind).includes("code"),
);

const TEXT_FIELDS = ["code", "market", "name"] as const;
export type FigureOf<Kind extends SecurityKind> = Kind extends SecurityKind
  ? Exclude<keyof RecordOf<Kind>, (typeof TEXT_FIELDS)[number]>
  : never;

export function listFigureNames(kind: SecurityKind): FigureOf<SecurityKind>[] {
  return listRecordFields(kind).filter(
    (field): field is FigureOf<SecurityKind> => !TEXT_FIELDS.some((textField) => textField === field),
  );
}

/** The parties of a flow record. */
export const ACCOUNTS = ["foreign", "trust", "dealerOwn", "dealerHedge"] as const;
export type Account = (typeof ACCOUNTS)[number];

/** A number field of a daily record, or an account's net amount in cents, which add up exactly. */
export type FigureName = FigureOf<SecurityKind> | `${Account}NetCents`;

const FIGURE_NAMES = [
  ...new Set<FigureName>([
    ...SECURITY_KINDS.flatMap(listFigureNames),
    ...ACCOUNTS.map((account) => `${account}NetCents` as const),
  ]),
];
const FIGURE_OFFSETS = buildRecord(FIGURE_NAMES, (name) => FIGURE_NAMES.indexOf(name));

export function createFigureArray(securityCount: number): Float64Array {
  return new Float64Array(securityCount * FIGURE_NAMES.length).fill(NaN);
}

export function getFigureOffset(securityIndex: number, name: FigureName): number {
  return securityIndex * FIGURE_NAMES.length + FIGURE_OFFSETS[name];
}

/** Each code's index in the arrays of `DailyFigures`. An index is never reassigned. */
export type SecurityIndexes = Map<string, number>;

/**
 * One trading day's reports, by security index. It depends on no other day and never changes, so
 * successive publications share it.
 */
export interface DailyFigures {
  date: string;
  /** Undefined without a quote record. */
  names: (string | undefined)[];
  /** The market that quotes each security. Undefined without a quote record. */
  markets: (Market | undefined)[];
  /** By `getFigureOffset`, and NaN without a value. It ends before the securities that were first reported later. */
  figures: Float64Array;
  /** The factor for an offset into `figures`: one, or the count of days that `interleaveDays` combined. */
  stride: number;
  marketTotals: MarketTotalRecord[];
  /** The markets whose report is not stored. A data set that lacks none has no entry. */
  missingMarkets: ReadonlyMap<ReportKind, readonly Market[]>;
}
