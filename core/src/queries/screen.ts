import { createFlowSumGetter } from "../metrics/flows";
import type { List, ScreenRow } from "../schemas/responses";
import type { Screen } from "../schemas/screen";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { combinePredicates, createConditionPredicate, type FigureReader } from "../screener/conditions";
import { sortByValue } from "./listHelpers";

/** The two day offsets that a snapshot covers. */
const TODAY = 0;
const PREVIOUS_DAY = 1;

const SNAPSHOT_READER: FigureReader<StockSummary> = {
  createNetAmountGetter(group, period) {
    const getSum = createFlowSumGetter(group, period);
    return (stock, dayOffset) => getSum(dayOffset === TODAY ? stock.netAmounts : stock.previousNetAmounts);
  },
  getScore: (stock, dayOffset) => (dayOffset === TODAY ? stock.score : stock.previousScore) ?? NaN,
};

export function queryScreen(snapshot: Snapshot, { logic, conditions }: Screen, limit?: number): List<ScreenRow> {
  const predicates = conditions.map((condition) => createConditionPredicate(condition, SNAPSHOT_READER));
  const matchesScreen = combinePredicates(logic, predicates);
  const requiredCount = logic === "AND" ? conditions.length : 1;
  const rows: ScreenRow[] = [];
  for (const stock of snapshot.stocks) {
    const matchedConditions: number[] = [];
    for (let index = 0; index < predicates.length; index += 1) {
      if (predicates[index]?.(stock, TODAY)) matchedConditions.push(index);
    }
    if (!stock.isQuoted || matchedConditions.length < requiredCount) continue;
    const { code, name, market, securityType, close, changePct, score } = stock;
    const isNew = !matchesScreen(stock, PREVIOUS_DAY);
    rows.push({ code, name, market, securityType, close, changePct, score, matchedConditions, isNew });
  }
  return { dataDate: snapshot.dataDate, rows: sortByValue(rows, (row) => row.score, "DESC").slice(0, limit) };
}
