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

function createMatcher(snapshot: Snapshot, screen: Screen): (entry: IndexedStock) => boolean {
  const matchesConditions = combinePredicates(screen.logic, createPredicates(snapshot, screen));
  return ({ stock, index }) => stock.isQuoted && matchesMarketFilter(stock, screen) && matchesConditions(index);
}

/** Highest score first. */
function buildRows(
  snapshot: Snapshot,
  screen: Screen,
  entries: readonly IndexedStock[],
  previousCodes: ReadonlySet<string> | null,
): ScreenRow[] {
  const scores = getColumn(snapshot, { metric: "score" });
  const predicates = createPredicates(snapshot, screen);
  const conditionIndexes = [...predicates.keys()];
  const valueColumns = screen.conditions.map(getShownMetric).map((shown) => (shown ? getColumn(snapshot, shown) : []));
  const rows = entries.map(({ stock, index }) =>
    buildRow(stock, {
      score: scores[index] ?? null,
      matchedConditions: conditionIndexes.filter((conditionIndex) => predicates[conditionIndex]?.(index)),
      conditionValues: valueColumns.map((column) => column[index] ?? null),
      isNew: previousCodes && !previousCodes.has(stock.code),
    }),
  );
  return sortByValue(rows, (row) => row.score, "DESC");
}

/** `previousSnapshot` is of the trading day before `snapshot`. Without it, entries and exits are unknown. */
export function queryScreen(
  snapshot: Snapshot,
  previousSnapshot: Snapshot | null,
  screen: Screen,
  limit?: number,
): ScreenResult {
  const isMatch = createMatcher(snapshot, screen);
  const previousMatches =
    previousSnapshot && canCompareMatches(snapshot, previousSnapshot, screen)
      ? listIndexedStocks(previousSnapshot).filter(createMatcher(previousSnapshot, screen))
      : null;
  const previousCodes = previousMatches && new Set(previousMatches.map(({ stock }) => stock.code));
  const stocksByCode = getStocksByCode(snapshot);
  const departed = previousMatches
    ?.map(({ stock }) => stocksByCode.get(stock.code))
    .filter((entry): entry is IndexedStock => entry !== undefined && !isMatch(entry));
  return {
    dataDate: snapshot.dataDate,
    rows: buildRows(snapshot, screen, listIndexedStocks(snapshot).filter(isMatch), previousCodes).slice(0, limit),
    departedRows: departed ? buildRows(snapshot, screen, departed, previousCodes).slice(0, limit) : null,
    uncoveredMarkets: listUncoveredMarkets(snapshot, screen),
  };
}
