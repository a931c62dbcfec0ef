import BigNumber from "bignumber.js";
import type { Columns, DailyColumns } from "../datasets/columns";
import { DAILY_REPORT_KINDS, getDataset } from "../datasets/definitions";
import { marketTotalRecordSchema, type SecurityRecord } from "../datasets/records";
import { MARKETS } from "../schemas/enums";
import { buildRecord } from "../utils/collections";
import {
  ACCOUNTS,
  type DailyFigures,
  type FigureName,
  listFigureNames,
  SECURITY_KINDS,
  type SecurityIndexes,
} from "./dailyFigures";

type Report = Columns<SecurityRecord> & Partial<Record<FigureName, (number | null)[]>>;

const ACCOUNT_FIGURES = ACCOUNTS.map(
  (account) => ({ buy: `${account}Buy`, sell: `${account}Sell`, netCents: `${account}NetCents` }) as const,
);
const FIGURE_NAMES = [...SECURITY_KINDS.flatMap(listFigureNames), ...ACCOUNT_FIGURES.map(({ netCents }) => netCents)];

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
function copyColumn(
  column: readonly (number | null)[],
  rowIndexes: (number | undefined)[],
  target: Float64Array,
): void {
  for (let index = 0; index < target.length; index += 1) {
    const rowIndex = rowIndexes[index];
    if (rowIndex !== undefined && Number.isNaN(target[index])) target[index] = column[rowIndex] ?? NaN;
  }
}

/** The close. A day on which only odd lots traded has none and uses its average price. */
function getValuationPrice(figures: DailyFigures["figures"], index: number): BigNumber {
  const [close, volume] = [figures.close[index], figures.volume[index]];
  if (close) return new BigNumber(close);
  if (!volume) return new BigNumber(0);
  return new BigNumber(figures.tradedValue[index] ?? 0).dividedBy(volume).decimalPlaces(2);
}

function writeNetAmounts(figures: DailyFigures["figures"], index: number): void {
  if (Number.isNaN(figures.foreignBuy[index])) return;
  const priceInCents = getValuationPrice(figures, index).times(100).toNumber();
  for (const { buy, sell, netCents } of ACCOUNT_FIGURES) {
    const netShares = (figures[buy][index] ?? 0) - (figures[sell][index] ?? 0);
    figures[netCents][index] = netShares * priceInCents;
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

  const figures = buildRecord(FIGURE_NAMES, () => new Float64Array(securityIndexes.size).fill(NaN));
  for (const kind of SECURITY_KINDS) {
    const report: Report = reports[kind];
    const rowIndexes = findRowIndexes(report, securityIndexes, markets);
    for (const name of listFigureNames(kind)) copyColumn(report[name] ?? [], rowIndexes, figures[name]);
  }
  for (const index of securityIndexes.values()) writeNetAmounts(figures, index);

  return {
    date,
    names,
    markets,
    figures,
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
