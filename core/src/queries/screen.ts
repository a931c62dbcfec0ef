import type { ScreenResult, ScreenRow } from "../schemas/responses";
import type { Screen } from "../schemas/screen";
import type { Snapshot } from "../schemas/snapshot";
import { combinePredicates, createConditionPredicate, getShownMetric, type Predicate } from "../screener/conditions";
import { canCompareMatches, listUncoveredMarkets } from "../screener/coverage";
import {
  buildRow,
  getColumn,
  getStocksByCode,
  type IndexedStock,
  listIndexedStocks,
  matchesMarketFilter,
  sortByValue,
} from "./listHelpers";

function createPredicates(snapshot: Snapshot, { conditions }: Screen): Predicate[] {
  return conditions.map((condition) =>
    createConditionPredicate(condition, (reference) => {
      const column = getColumn(snapshot, reference);
      return (index) => column[index] ?? null;
    }),
  );
}

function listMatches(snapshot: Snapshot, screen: Screen): IndexedStock[] {
  const matchesConditions = combinePredicates(screen.logic, createPredicates(snapshot, screen));
  return listIndexedStocks(snapshot).filter(
    ({ stock, index }) => stock.isQuoted && matchesMarketFilter(stock, screen) && matchesConditions(index),
  );
}

/** The stocks of `snapshot` that matched in `previousSnapshot`. */
function findPreviousMatches(snapshot: Snapshot, previousSnapshot: Snapshot, screen: Screen): Set<IndexedStock> {
  const stocksByCode = getStocksByCode(snapshot);
  const entries = listMatches(previousSnapshot, screen).map(({ stock }) => stocksByCode.get(stock.code));
  return new Set(entries.filter((entry) => entry !== undefined));
}

interface RowContext {
  previousMatches: ReadonlySet<IndexedStock> | null;
  /** Saves evaluating the conditions again. */
  isEveryConditionMet: boolean;
  limit: number | undefined;
}

/** Highest score first. */
function buildRows(
  snapshot: Snapshot,
  screen: Screen,
  entries: readonly IndexedStock[],
  { previousMatches, isEveryConditionMet, limit }: RowContext,
): ScreenRow[] {
  const scores = getColumn(snapshot, { metric: "score" });
  const predicates = createPredicates(snapshot, screen);
  const conditionIndexes = [...predicates.keys()];
  const valueColumns = screen.conditions.map(getShownMetric).map((shown) => (shown ? getColumn(snapshot, shown) : []));
  const sortedEntries = sortByValue(entries, ({ index }) => scores[index] ?? null, "DESC");
  return sortedEntries.slice(0, limit).map((entry) => {
    const { stock, index } = entry;
    return buildRow(stock, {
      score: scores[index] ?? null,
      matchedConditions: isEveryConditionMet
        ? conditionIndexes
        : conditionIndexes.filter((conditionIndex) => predicates[conditionIndex]?.(index)),
      conditionValues: valueColumns.map((column) => column[index] ?? null),
      isNew: previousMatches && !previousMatches.has(entry),
    });
  });
}

/** `previousSnapshot` is of the trading day before `snapshot`. Without it, entries and exits are unknown. */
export function queryScreen(
  snapshot: Snapshot,
  previousSnapshot: Snapshot | null,
  screen: Screen,
  limit?: number,
): ScreenResult {
  const matches = new Set(listMatches(snapshot, screen));
  const canCompare = previousSnapshot !== null && canCompareMatches(snapshot, previousSnapshot, screen);
  const previousMatches = canCompare ? findPreviousMatches(snapshot, previousSnapshot, screen) : null;
  const departed = previousMatches && [...previousMatches].filter((entry) => !matches.has(entry));
  const buildList = (entries: IndexedStock[], isEveryConditionMet: boolean): ScreenRow[] =>
    buildRows(snapshot, screen, entries, { previousMatches, isEveryConditionMet, limit });
  return {
    dataDate: snapshot.dataDate,
    rows: buildList([...matches], screen.logic === "AND"),
    departedRows: departed && buildList(departed, false),
    uncoveredMarkets: listUncoveredMarkets(snapshot, screen),
  };
}
