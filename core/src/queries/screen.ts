import type { List, ScreenRow } from "../schemas/responses";
import type { Screen } from "../schemas/screen";
import type { Snapshot } from "../schemas/snapshot";
import { createConditionPredicate, createScreenPredicate } from "../screener/conditions";
import { getPreviousScreenInputs } from "../screener/screenInputs";
import { buildRow, sortByValue } from "./listHelpers";

export function queryScreen(snapshot: Snapshot, screen: Screen, limit?: number): List<ScreenRow> {
  const matchesScreen = createScreenPredicate(screen);
  const conditions = screen.conditions.map((condition, index) => ({
    index,
    isMatch: createConditionPredicate(condition),
  }));
  const stocks = snapshot.stocks.filter((stock) => stock.isQuoted && matchesScreen(stock));
  const rows = sortByValue(stocks, (stock) => stock.score, "DESC")
    .slice(0, limit)
    .map((stock) =>
      buildRow(stock, {
        score: stock.score,
        matchedConditions: conditions.filter(({ isMatch }) => isMatch(stock)).map(({ index }) => index),
        isNew: !matchesScreen(getPreviousScreenInputs(stock)),
      }),
    );
  return { dataDate: snapshot.dataDate, rows };
}
