import type { SecurityHistory } from "../history/securityHistory";
import { getValue } from "../history/series";
import { buildGroupTuple, sumFlows } from "../metrics/flows";
import { MAX_CONDITION_DAYS } from "../schemas/screen";
import type { StockSummary } from "../schemas/snapshot";
import { toNullable } from "../utils/numbers";

/** The longest condition, plus one day to evaluate it as of the previous trading day. */
const DIRECTION_DAY_COUNT = MAX_CONDITION_DAYS + 1;

/** Everything that a condition reads about one security on one evening. */
export type ScreenInputs = Pick<StockSummary, "directions" | "netAmounts" | "score">;

export function getScreenInputs(security: SecurityHistory, dayIndex: number): ScreenInputs {
  const laterDayCount = security.isQuoted.length - 1 - dayIndex;
  return {
    directions: buildGroupTuple((group) =>
      security.directions[group].slice(laterDayCount, laterDayCount + DIRECTION_DAY_COUNT),
    ),
    netAmounts: sumFlows(security, "netAmounts", dayIndex),
    score: toNullable(getValue(security.series.score, dayIndex)),
  };
}

export function getPreviousScreenInputs({ directions, previousNetAmounts, previousScore }: StockSummary): ScreenInputs {
  return {
    directions: [directions[0].slice(1), directions[1].slice(1), directions[2].slice(1), directions[3].slice(1)],
    netAmounts: previousNetAmounts,
    score: previousScore,
  };
}
