import { getFigure } from "../history/series";
import { FLOW_GROUPS, GROUPS, MAX_CONDITION_DAYS, PERIODS } from "../schemas/enums";
import type { StrengthScore } from "../schemas/figures";
import { countBuyingDays, getReversedStreakDays, getStreakDays, sumNetAmount, sumNetShares } from "./flows";
import { sumMarginChange } from "./lending";
import type { MetricDefinition } from "./metricDefinition";
import { getScoreValue } from "./strengthScore";

function defineScoreMetric(name: keyof StrengthScore): MetricDefinition {
  return { unit: "SCORE", dataset: "flows", compute: (security, dayIndex) => getScoreValue(security, name, dayIndex) };
}

/** The metrics behind the rankings, the watchlist and the condition types other than `METRIC`, by id. */
export const LIST_METRICS = {
  netShares: {
    unit: "SHARES",
    isSigned: true,
    dataset: "flows",
    parameters: { group: FLOW_GROUPS, days: PERIODS },
    compute: (security, dayIndex, { group, days }) => sumNetShares(security, group, dayIndex, days),
  },
  streakDays: {
    unit: "DAYS",
    isSigned: true,
    dataset: "flows",
    parameters: { group: FLOW_GROUPS },
    compute: (security, dayIndex, { group }) => getStreakDays(security, group, dayIndex),
  },
  streakNetShares: {
    unit: "SHARES",
    isSigned: true,
    dataset: "flows",
    parameters: { group: FLOW_GROUPS },
    compute: (security, dayIndex, { group }) =>
      sumNetShares(security, group, dayIndex, Math.abs(getStreakDays(security, group, dayIndex))),
  },
  streakNetAmount: {
    unit: "AMOUNT",
    isSigned: true,
    dataset: "flows",
    parameters: { group: FLOW_GROUPS },
    compute: (security, dayIndex, { group }) =>
      sumNetAmount(security, group, dayIndex, Math.abs(getStreakDays(security, group, dayIndex))),
  },
  reversedStreakDays: {
    unit: "DAYS",
    isSigned: true,
    dataset: "flows",
    parameters: { group: GROUPS },
    compute: (security, dayIndex, { group }) => getReversedStreakDays(security, group, dayIndex),
  },
  buyingDayCount: {
    unit: "DAYS",
    dataset: "flows",
    parameters: { group: GROUPS, days: Array.from({ length: MAX_CONDITION_DAYS }, (_, index) => index + 1) },
    compute: (security, dayIndex, { group, days }) => countBuyingDays(security, group, dayIndex, days),
  },
  volume: {
    unit: "SHARES",
    dataset: "quotes",
    compute: (security, dayIndex) => getFigure(security, "volume", dayIndex),
  },
  marginChange: {
    unit: "SHARES",
    isSigned: true,
    dataset: "margins",
    parameters: { days: [5] },
    compute: (security, dayIndex, { days }) => sumMarginChange(security, dayIndex, days),
  },
  score: defineScoreMetric("score"),
  flowPart: defineScoreMetric("flowPart"),
  lendingPart: defineScoreMetric("lendingPart"),
  volumePart: defineScoreMetric("volumePart"),
} satisfies Record<string, MetricDefinition>;
