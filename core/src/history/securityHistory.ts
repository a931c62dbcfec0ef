import { listShareAdjustments, type ShareAdjustment, buildShareFactors } from "../metrics/shareAdjustments";
import type { Institution, Market } from "../schemas/enums";
import type { DividendRecord, PriceEventRecord, SecurityRecord } from "../schemas/records";
import type { GroupTuple } from "../schemas/snapshot";
import { type Series, SeriesTable } from "./series";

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
  directions: GroupTuple<string>;
  shareAdjustments: ShareAdjustment[];
  /** How many shares one share held on the first day has become on each day. Null when that is always one. */
  shareFactors: number[] | null;
}

export interface SeriesTables {
  series: Map<SeriesName, SeriesTable>;
  flows: Record<Institution, Map<keyof FlowSeries, SeriesTable>>;
}

export function createSeriesTables(dayCount: number): SeriesTables {
  function createTables<Name>(names: readonly Name[], initialValue: number): Map<Name, SeriesTable> {
    return new Map(names.map((name) => [name, new SeriesTable(dayCount, initialValue)]));
  }
  return {
    series: new Map<SeriesName, SeriesTable>([
      ...createTables(ZERO_FILLED_SERIES, 0),
      ...createTables(NAN_FILLED_SERIES, NaN),
    ]),
    flows: {
      FOREIGN: createTables(FLOW_SERIES, 0),
      TRUST: createTables(FLOW_SERIES, 0),
      DEALER: createTables(FLOW_SERIES, 0),
    },
  };
}

function addSeriesToEach<Name extends string>(tables: Map<Name, SeriesTable>): Record<Name, Series> {
  return Object.fromEntries([...tables].map(([name, table]) => [name, table.addSeries()])) as Record<Name, Series>;
}

export function createSecurityHistory(
  { code, market }: SecurityRecord,
  { industry, dividends, priceEvents }: SecurityReference,
  dates: readonly string[],
  tables: SeriesTables,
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
    series: addSeriesToEach(tables.series),
    flows: {
      FOREIGN: addSeriesToEach(tables.flows.FOREIGN),
      TRUST: addSeriesToEach(tables.flows.TRUST),
      DEALER: addSeriesToEach(tables.flows.DEALER),
    },
    directions: ["", "", "", ""],
    shareAdjustments,
    shareFactors: buildShareFactors(shareAdjustments, dates),
  };
}

/** Trading days from the security's first quote row to `dayIndex`, inclusive. */
export function getHistoryLength(security: SecurityHistory, dayIndex: number): number {
  const firstQuoteIndex = security.isQuoted.indexOf(true);
  return firstQuoteIndex === -1 ? 0 : dayIndex - firstQuoteIndex + 1;
}
