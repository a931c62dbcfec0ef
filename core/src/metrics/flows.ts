import { type Account, ACCOUNTS } from "../history/dailyFigures";
import type { SecurityHistory } from "../history/marketHistory";
import { buildPrefixSums, sumWindow } from "../history/prefixSums";
import { getValue, readActivitySeries, type Series } from "../history/series";
import type { FlowGroup } from "../schemas/enums";
import { memoizeLastByKey } from "../utils/memoize";

export const MAX_STREAK_DAYS = 60;

const GROUP_ACCOUNTS: Record<FlowGroup, readonly Account[]> = {
  FOREIGN: ["foreign"],
  TRUST: ["trust"],
  DEALER: ["dealerOwn", "dealerHedge"],
  DEALER_OWN: ["dealerOwn"],
  ALL: ACCOUNTS,
};

function listFigures<Suffix extends string>(group: FlowGroup, suffix: Suffix): `${Account}${Suffix}`[] {
  return GROUP_ACCOUNTS[group].map((account) => `${account}${suffix}` as const);
}

export const getBuyShares = memoizeLastByKey((security: SecurityHistory, group: FlowGroup) =>
  readActivitySeries(security, "flows", listFigures(group, "Buy")),
);

export const getNetShares = memoizeLastByKey((security: SecurityHistory, group: FlowGroup) =>
  readActivitySeries(security, "flows", listFigures(group, "Buy"), listFigures(group, "Sell")),
);

const getNetShareSums = memoizeLastByKey((security: SecurityHistory, group: FlowGroup) =>
  buildPrefixSums(getNetShares(security, group)),
);

const getNetCentSums = memoizeLastByKey((security: SecurityHistory, group: FlowGroup) =>
  buildPrefixSums(readActivitySeries(security, "flows", listFigures(group, "NetCents"))),
);

const getBuyingDaySums = memoizeLastByKey((security: SecurityHistory, group: FlowGroup) =>
  buildPrefixSums(getNetShares(security, group).map((netShares) => Number(netShares > 0))),
);

const getStreaks = memoizeLastByKey((security: SecurityHistory, group: FlowGroup): Series => {
  const netShares = getNetShares(security, group);
  const streaks = new Float64Array(netShares.length);
  let streakDays = 0;
  for (let dayIndex = 0; dayIndex < streaks.length; dayIndex += 1) {
    const sign = Math.sign(getValue(netShares, dayIndex));
    const length = sign === Math.sign(streakDays) ? Math.abs(streakDays) + 1 : 1;
    streakDays = sign * Math.min(length, MAX_STREAK_DAYS);
    streaks[dayIndex] = streakDays;
  }
  return streaks;
});

export function sumNetShares(security: SecurityHistory, group: FlowGroup, dayIndex: number, dayCount: number): number {
  return sumWindow(getNetShareSums(security, group), dayIndex, dayCount);
}

/** Each day's net shares at that day's price, in NT$. */
export function sumNetAmount(security: SecurityHistory, group: FlowGroup, dayIndex: number, dayCount: number): number {
  return sumWindow(getNetCentSums(security, group), dayIndex, dayCount) / 100;
}

/** Days before the first stored one count as days without buying. */
export function countBuyingDays(
  security: SecurityHistory,
  group: FlowGroup,
  dayIndex: number,
  dayCount: number,
): number {
  return sumWindow(getBuyingDaySums(security, group), dayIndex, Math.min(dayCount, dayIndex + 1));
}

/** Positive for consecutive buying days and negative for selling days. */
export function getStreakDays(security: SecurityHistory, group: FlowGroup, dayIndex: number): number {
  return getValue(getStreaks(security, group), dayIndex);
}

/** The streak that ended because the group traded in the opposite direction on `dayIndex`, or zero. */
export function getReversedStreakDays(security: SecurityHistory, group: FlowGroup, dayIndex: number): number {
  const earlierStreakDays = getStreakDays(security, group, dayIndex - 1);
  return earlierStreakDays * getStreakDays(security, group, dayIndex) < 0 ? earlierStreakDays : 0;
}
