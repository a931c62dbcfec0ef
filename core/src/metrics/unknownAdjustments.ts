// A missing report must not make a split or a dividend look like a price move. These functions find the days on which
// one may have taken effect, so that the figures that span such a day are withheld.
import { findEffectiveIndex, findGap, type SecurityHistory } from "../history/marketHistory";
import { carryForward, getFigure, getValue, readSeries } from "../history/series";
import { memoizeLast } from "../utils/memoize";
import { roundToCents } from "../utils/numbers";

interface UnknownAdjustments {
  /** Days with an unknown share ratio. */
  shares: number[];
  /** Days with an unknown reference price. */
  returns: number[];
}

/** The days on which the exchange did not measure the change from the previous close. */
function listRebasedDays(security: SecurityHistory): Set<number> {
  const closes = readSeries(security, "close");
  const latestCloses = carryForward(closes);
  const dayIndexes = [...closes.keys()].filter((dayIndex) => {
    const priceMove = getValue(closes, dayIndex) - getValue(latestCloses, dayIndex - 1);
    return !Number.isNaN(priceMove) && roundToCents(priceMove) !== getFigure(security, "change", dayIndex);
  });
  return new Set(dayIndexes);
}

const listUnknownAdjustments = memoizeLast((security: SecurityHistory): UnknownAdjustments => {
  const unknown: UnknownAdjustments = { shares: [], returns: [] };
  if (!security.gaps.some(({ kind }) => kind === "priceEvents" || kind === "dividends")) return unknown;

  const { market, records } = security;
  const rebasedDays = listRebasedDays(security);
  const eventTypes = new Map(records.priceEvents.map(({ date, type }) => [findEffectiveIndex(security, date), type]));
  const dividendDays = new Set(records.dividends.map(({ exDate }) => findEffectiveIndex(security, exDate)));
  security.dates.forEach((date, dayIndex) => {
    const eventType = eventTypes.get(dayIndex);
    const lacksPriceEvent = rebasedDays.has(dayIndex) && !eventType && !!findGap(security, "priceEvents", market, date);
    const lacksAnnouncement = eventType === "EX_DATE" && !!findGap(security, "dividends", market, date);
    if (lacksPriceEvent) unknown.returns.push(dayIndex);
    // A stored announcement states the day's share ratio, and an ETF pays no stock dividend.
    const mayChangeShares = lacksPriceEvent || (lacksAnnouncement && security.securityType === "STOCK");
    if (mayChangeShares && !dividendDays.has(dayIndex)) unknown.shares.push(dayIndex);
  });
  return unknown;
});

/** Whether such a day lies after `dayIndex`, up to `asOfIndex`. */
export function hasUnknownAdjustment(
  security: SecurityHistory,
  type: keyof UnknownAdjustments,
  dayIndex: number,
  asOfIndex: number,
): boolean {
  return listUnknownAdjustments(security)[type].some((index) => index > dayIndex && index <= asOfIndex);
}
