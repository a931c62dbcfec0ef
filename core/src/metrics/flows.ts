import BigNumber from "bignumber.js";
import type { MarketDay } from "../history/marketDay";
import type { SecurityHistory } from "../history/securityHistory";
import { getValue, type Series, sumWindow } from "../history/series";
import { type Group, type Institution, INSTITUTIONS, type Period } from "../schemas/enums";
import type { FlowSums, GroupTuple, PeriodSums } from "../schemas/snapshot";
import { roundToCents } from "../utils/numbers";

export const GROUP_INDEX = { FOREIGN: 0, TRUST: 1, DEALER: 2, ALL: 3 } as const;
const PERIOD_INDEX = { 1: 0, 3: 1, 5: 2, 10: 3 } as const;

export const BUYING = "+";
export const SELLING = "-";
const INACTIVE = "0";

export const MAX_STREAK_DAYS = 60;

type HasFlows = Pick<SecurityHistory, "flows">;

export function mapInstitutions<Value>(getGroupValue: (group: Institution) => Value): Record<Institution, Value> {
  return { FOREIGN: getGroupValue("FOREIGN"), TRUST: getGroupValue("TRUST"), DEALER: getGroupValue("DEALER") };
}

export function mapGroups<Value>(getGroupValue: (group: Group) => Value): Record<Group, Value> {
  return { ...mapInstitutions(getGroupValue), ALL: getGroupValue("ALL") };
}

export function buildGroupTuple<Value>(getGroupValue: (group: Group) => Value): GroupTuple<Value> {
  return [getGroupValue("FOREIGN"), getGroupValue("TRUST"), getGroupValue("DEALER"), getGroupValue("ALL")];
}

/** The close. A day on which only odd lots traded has none and uses its average price. */
export function getValuationPrice({ figures }: MarketDay, column: number): BigNumber {
  const close = figures.close[column] ?? NaN;
  if (!Number.isNaN(close)) return new BigNumber(close);
  const volume = figures.volume[column] ?? 0;
  if (volume === 0) return new BigNumber(0);
  return new BigNumber(figures.tradedValue[column] ?? 0).dividedBy(volume).decimalPlaces(2);
}

export function computeNetAmount(netShares: number, price: BigNumber): number {
  return netShares === 0 || price.isZero() ? 0 : price.times(netShares).toNumber();
}

/** A period longer than the history sums the stored days. Queries do not show such a period. */
function sumPeriod(series: Series, dayIndex: number, period: Period): number {
  return roundToCents(sumWindow(series, dayIndex, Math.min(period, dayIndex + 1)));
}

function sumPeriods(series: Series, dayIndex: number): PeriodSums {
  return [
    sumPeriod(series, dayIndex, 1),
    sumPeriod(series, dayIndex, 3),
    sumPeriod(series, dayIndex, 5),
    sumPeriod(series, dayIndex, 10),
  ];
}

export function sumFlows(
  { flows }: SecurityHistory,
  seriesName: "netShares" | "netAmounts",
  dayIndex: number,
): FlowSums {
  return [
    sumPeriods(flows.FOREIGN[seriesName], dayIndex),
    sumPeriods(flows.TRUST[seriesName], dayIndex),
    sumPeriods(flows.DEALER[seriesName], dayIndex),
  ];
}

export function sumNetAmount({ flows }: SecurityHistory, dayIndex: number, group: Group, period: Period): number {
  let sum = 0;
  for (const institution of INSTITUTIONS) {
    if (group === "ALL" || group === institution) sum += sumPeriod(flows[institution].netAmounts, dayIndex, period);
  }
  return roundToCents(sum);
}

/** Resolves the indexes once, for a loop over the whole market. */
export function createFlowSumGetter(group: Group, period: Period): (sums: FlowSums) => number {
  const periodIndex = PERIOD_INDEX[period];
  if (group === "ALL") {
    return (sums) => roundToCents(sums[0][periodIndex] + sums[1][periodIndex] + sums[2][periodIndex]);
  }
  const groupIndex = GROUP_INDEX[group];
  return (sums) => sums[groupIndex][periodIndex];
}

export function getFlowSum(sums: FlowSums, group: Group, period: Period): number {
  return createFlowSumGetter(group, period)(sums);
}

export function getNetShares({ flows }: HasFlows, group: Group, dayIndex: number): number {
  if (group !== "ALL") return getValue(flows[group].netShares, dayIndex);
  return (
    getValue(flows.FOREIGN.netShares, dayIndex) +
    getValue(flows.TRUST.netShares, dayIndex) +
    getValue(flows.DEALER.netShares, dayIndex)
  );
}

function getDirection(netShares: number): string {
  if (netShares === 0) return INACTIVE;
  return netShares > 0 ? BUYING : SELLING;
}

export function buildDirections(security: HasFlows, dayCount: number): GroupTuple<string> {
  return buildGroupTuple((group) => {
    const directions: string[] = [];
    for (let dayIndex = dayCount - 1; dayIndex >= 0; dayIndex -= 1) {
      directions.push(getDirection(getNetShares(security, group, dayIndex)));
    }
    return directions.join("");
  });
}

/** Positive for consecutive buying days and negative for selling days. `directions` is newest first. */
export function countStreakDays(directions: string): number {
  const direction = directions[0];
  if (direction !== BUYING && direction !== SELLING) return 0;
  let dayCount = 1;
  while (dayCount < MAX_STREAK_DAYS && directions[dayCount] === direction) dayCount += 1;
  return direction === BUYING ? dayCount : -dayCount;
}
