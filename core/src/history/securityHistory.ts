import { listShareAdjustments, type ShareAdjustment, buildShareFactors } from "../metrics/shareAdjustments";
import type { Group, Institution, Market } from "../schemas/enums";
import type { DividendRecord, PriceEventRecord, SecurityRecord } from "../schemas/records";
import { createSeries, type Series } from "./series";

/** A security without a row in a stored report counts as zero in these series. */
const ZERO_FILLED_SERIES = [
  "volume",
  "tradedValue",
  "hedgeNetShares",
  "shortChange",
  /** Borrowed shares sold minus those returned. */
  "netSoldShares",
] as const;

/** A security without a row is unknown in these series. */
const NAN_FILLED_SERIES = [
  "open",
  "high",
  "low",
  "close",
  "changePct",
  "issuedShares",
  "foreignHoldingPct",
  "marginBalance",
  "marginChange",
  "shortBalance",
  "shortSellShares",
  "outstandingShares",
  "borrowBalance",
  "borrowNew",
  "borrowReturn",
  "score",
  "flowPart",
  "lendingPart",
  "volumePart",
] as const;

type SeriesName = (typeof ZERO_FILLED_SERIES)[number] | (typeof NAN_FILLED_SERIES)[number];

const FLOW_SERIES = ["buyShares", "netShares", "netAmounts"] as const;
export type FlowSeries = Record<(typeof FLOW_SERIES)[number], Series>;

export interface SecurityReference {
  industry: string | null;
  /** The latest announcement for each ex-date, oldest first. */
  dividends: DividendRecord[];
  priceEvents: PriceEventRecord[];
}

export interface SecurityHistory extends SecurityReference {
  code: string;
  market: Market;
  /** Every name in its quote rows, the current one first. Empty until it is first quoted. */
  names: string[];
  /** Whether each trading day has a quote row. */
  isQuoted: boolean[];
  series: Record<SeriesName, Series>;
  flows: Record<Institution, FlowSeries>;
  /** See `StockSummary.directions`. Covers every day of the history. */
  directions: Record<Group, string>;
  shareAdjustments: ShareAdjustment[];
  /** How many shares one share held on the first day has become on each day. */
  shareFactors: Series;
}

function createSeriesRecord<Name extends string>(
  names: readonly Name[],
  dayCount: number,
  initialValue: number,
): Record<Name, Series> {
  const entries = names.map((name) => [name, createSeries(dayCount, initialValue)]);
  return Object.fromEntries(entries) as Record<Name, Series>;
}

export function createSecurityHistory(
  { code, market }: SecurityRecord,
  { industry, dividends, priceEvents }: SecurityReference,
  dates: readonly string[],
): SecurityHistory {
  const shareAdjustments = listShareAdjustments(dividends, priceEvents);
  return {
    code,
    market,
    names: [],
    industry,
    dividends,
    priceEvents,
    isQuoted: dates.map(() => false),
    series: {
      ...createSeriesRecord(ZERO_FILLED_SERIES, dates.length, 0),
      ...createSeriesRecord(NAN_FILLED_SERIES, dates.length, NaN),
    },
    flows: {
      FOREIGN: createSeriesRecord(FLOW_SERIES, dates.length, 0),
      TRUST: createSeriesRecord(FLOW_SERIES, dates.length, 0),
      DEALER: createSeriesRecord(FLOW_SERIES, dates.length, 0),
    },
    directions: { FOREIGN: "", TRUST: "", DEALER: "", ALL: "" },
    shareAdjustments,
    shareFactors: buildShareFactors(shareAdjustments, dates),
  };
}

/** Trading days from the security's first quote row to `dayIndex`, inclusive. */
export function getHistoryLength(security: SecurityHistory, dayIndex: number): number {
  const firstQuoteIndex = security.isQuoted.indexOf(true);
  return firstQuoteIndex === -1 ? 0 : dayIndex - firstQuoteIndex + 1;
}
