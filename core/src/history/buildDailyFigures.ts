import BigNumber from "bignumber.js";
import type { Columns, DailyColumns } from "../datasets/columns";
import { DAILY_REPORT_KINDS, getDataset } from "../datasets/definitions";
import { marketTotalRecordSchema, type SecurityRecord } from "../datasets/records";
import { MARKETS } from "../schemas/enums";
import {
  ACCOUNTS,
  createFigureArray,
  type DailyFigures,
  type FigureName,
  getFigureOffset,
  listFigureNames,
  SECURITY_KINDS,
  type SecurityIndexes,
} from "./dailyFigures";

type Report = Columns<SecurityRecord> & Partial<Record<FigureName, (number | null)[]>>;

const ACCOUNT_FIGURES = ACCOUNTS.map(
  (account) => ({ buy: `${account}Buy`, sell: `${account}Sell`, netCents: `${account}NetCents` }) as const,
);

function listMissingMarkets(reports: DailyColumns): DailyFigures["missingMarkets"] {
  const entries = DAILY_REPORT_KINDS.filter((kind) => !getDataset(kind).isRequired).map(
    (kind) => [kind, MARKETS.filter((market) => !reports[kind].market.includes(market))] as const,
  );
  return new Map(entries.filter(([, markets]) => markets.length > 0));
}

/**
 * Each security's row in `report`, by security index. Both markets report a security on the eve of its move between
 * them, and the market that quotes it takes precedence.
 */
function findRowIndexes(
  report: Report,
  securityIndexes: SecurityIndexes,
  quotingMarkets: DailyFigures["markets"],
): (number | undefined)[] {
  const rowIndexes = new Array<number | undefined>(securityIndexes.size).fill(undefined);
  report.code.forEach((code, rowIndex) => {
    const index = securityIndexes.get(code) as number;
    if (rowIndexes[index] === undefined || report.market[rowIndex] === quotingMarkets[index]) {
      rowIndexes[index] = rowIndex;
    }
  });
  return rowIndexes;
}

/** Keeps a value that an earlier data set supplied: the quotes' issued shares take precedence over the holdings'. */
function copyColumn(report: Report, name: FigureName, rowIndexes: (number | undefined)[], figures: Float64Array): void {
  const column = report[name] ?? [];
  rowIndexes.forEach((rowIndex, index) => {
    const offset = getFigureOffset(index, name);
    if (rowIndex !== undefined && Number.isNaN(figures[offset])) figures[offset] = column[rowIndex] ?? NaN;
  });
}

function readFigure(figures: Float64Array, index: number, name: FigureName): number {
  return figures[getFigureOffset(index, name)] ?? NaN;
}

/** The close, in cents. A day on which only odd lots traded has none and uses its average price. */
function getValuationCents(figures: Float64Array, index: number): number {
  const close = readFigure(figures, index, "close");
  if (close) return Math.round(close * 100);
  const volume = readFigure(figures, index, "volume");
  if (!volume) return 0;
  return new BigNumber(readFigure(figures, index, "tradedValue"))
    .times(100)
    .dividedBy(volume)
    .integerValue()
    .toNumber();
}

/** Shares and cents are integers, so their product is exact. */
function writeNetAmounts(figures: Float64Array, index: number): void {
  const valuationCents = getValuationCents(figures, index);
  for (const { buy, sell, netCents } of ACCOUNT_FIGURES) {
    const netShares = readFigure(figures, index, buy) - readFigure(figures, index, sell);
    figures[getFigureOffset(index, netCents)] = netShares * valuationCents;
  }
}

/** Adds the codes that `securityIndexes` lacks to it. */
export function buildDailyFigures(date: string, reports: DailyColumns, securityIndexes: SecurityIndexes): DailyFigures {
  for (const code of SECURITY_KINDS.flatMap((kind) => reports[kind].code)) {
    if (!securityIndexes.has(code)) securityIndexes.set(code, securityIndexes.size);
  }
  const { quotes, marketTotals } = reports;
  const quoteRowIndexes = findRowIndexes(quotes, securityIndexes, []);
  const names = quoteRowIndexes.map((rowIndex) => (rowIndex === undefined ? undefined : quotes.name[rowIndex]));
  const markets = quoteRowIndexes.map((rowIndex) => (rowIndex === undefined ? undefined : quotes.market[rowIndex]));

  const figures = createFigureArray(securityIndexes.size);
  for (const kind of SECURITY_KINDS) {
    const report: Report = reports[kind];
    const rowIndexes = findRowIndexes(report, securityIndexes, markets);
    for (const name of listFigureNames(kind)) copyColumn(report, name, rowIndexes, figures);
  }
  for (const index of securityIndexes.values()) writeNetAmounts(figures, index);

  return {
    date,
    names,
    markets,
    figures,
    stride: 1,
    marketTotals: marketTotals.market.map((market, index) =>
      marketTotalRecordSchema.parse({
        market,
        group: marketTotals.group[index],
        netAmount: marketTotals.netAmount[index],
      }),
    ),
    missingMarkets: listMissingMarkets(reports),
  };
}
