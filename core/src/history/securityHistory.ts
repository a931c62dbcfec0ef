import type { ShareAdjustment } from "../metrics/shareAdjustments";
import type { Institution, Market } from "../schemas/enums";
import type { StrengthScore } from "../schemas/figures";
import type { DividendRecord, PriceEventRecord } from "../schemas/records";
import type { GroupTuple } from "../schemas/snapshot";
import type { FigureName, FlowFigureName } from "./marketDay";
import type { Series } from "./series";

export type SeriesName = FigureName | keyof StrengthScore;

export interface SecurityReference {
  industry: string | null;
  /** The latest announcement for each ex-date, oldest first. */
  dividends: DividendRecord[];
  priceEvents: PriceEventRecord[];
}

export interface SecurityHistory extends SecurityReference {
  code: string;
  /** From the newest quote row. */
  market: Market;
  /** Every name in its quote rows, the current one first. */
  names: string[];
  /** Whether each trading day has a quote row. */
  isQuoted: boolean[];
  series: Record<SeriesName, Series>;
  flows: Record<Institution, Record<FlowFigureName, Series>>;
  /** See `StockSummary.directions`. Covers every day of the history. */
  directions: GroupTuple<string>;
  /** The base price of each price event, by the index of the day on which it took effect. */
  basePrices: ReadonlyMap<number, number>;
  shareAdjustments: ShareAdjustment[];
  /** How many shares one share held on the first day has become on each day. Null when that is always one. */
  shareFactors: number[] | null;
}

/** Trading days from the security's first quote row to `dayIndex`, inclusive. */
export function getHistoryLength(security: SecurityHistory, dayIndex: number): number {
  return dayIndex - security.isQuoted.indexOf(true) + 1;
}
