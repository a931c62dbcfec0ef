import { SHARES_PER_LOT } from "../metrics/markers";
import { type Institution, INSTITUTIONS } from "../schemas/enums";
import type { Snapshot } from "../schemas/snapshot";
import type { WatchNote } from "../schemas/watchSummary";
import { getMetricDate } from "../snapshot/missingReports";
import { getMetricValue, type IndexedStock } from "./listHelpers";

const MIN_STREAK_DAYS = 5;
export const MARGIN_DAY_COUNT = 5;
const MIN_MARGIN_CHANGE_PCT = 20;
const MIN_MARGIN_CHANGE_SHARES = 500 * SHARES_PER_LOT;

function findStreak(snapshot: Snapshot, stockIndex: number, group: Institution): WatchNote | null {
  const streakDays = getMetricValue(snapshot, stockIndex, { metric: "streakDays", group });
  const netShares = getMetricValue(snapshot, stockIndex, { metric: "streakNetShares", group });
  const netAmount = getMetricValue(snapshot, stockIndex, { metric: "streakNetAmount", group });
  if (streakDays === null || netShares === null || netAmount === null) return null;
  return Math.abs(streakDays) >= MIN_STREAK_DAYS ? { kind: "STREAK", group, streakDays, netShares, netAmount } : null;
}

function findMarginSurge(snapshot: Snapshot, stockIndex: number): WatchNote | null {
  const date = getMetricDate(snapshot, "marginChangePct");
  const changePct = getMetricValue(snapshot, stockIndex, { metric: "marginChangePct", days: MARGIN_DAY_COUNT });
  const changeShares = getMetricValue(snapshot, stockIndex, { metric: "marginChange", days: MARGIN_DAY_COUNT });
  if (date === null || changePct === null || changeShares === null) return null;
  const isSurge = changePct >= MIN_MARGIN_CHANGE_PCT && changeShares >= MIN_MARGIN_CHANGE_SHARES;
  return isSurge ? { kind: "MARGIN_SURGE", date, changePct, changeShares } : null;
}

export function listWatchNotes(snapshot: Snapshot, { stock, index }: IndexedStock): WatchNote[] {
  if (!stock.isQuoted) return [];
  const notes: (WatchNote | null)[] = [
    stock.priceLimit && { kind: "PRICE_LIMIT", limit: stock.priceLimit },
    ...INSTITUTIONS.map((group) => findStreak(snapshot, index, group)),
    findMarginSurge(snapshot, index),
  ];
  return notes.filter((note) => note !== null);
}
