import { getDate } from "../history/marketHistory";
import { findLastReportedIndex, getFigure, isQuoted } from "../history/series";
import { listReasons } from "../metrics/markers";
import { computeChange, computeChangePct, findPriceLimit } from "../metrics/priceChange";
import { findRestriction } from "../metrics/restrictions";
import type { ScoredSecurity } from "../metrics/strengthScore";
import { getIssuedShares } from "../metrics/volume";
import type { StockSummary } from "../schemas/snapshot";
import { roundFigure, toNullable } from "../utils/numbers";

type Listing = Pick<StockSummary, "code" | "name" | "market" | "securityType" | "otherNames" | "industry">;

/** The name and the market come from the newest quote record up to `dayIndex`. */
export function describeListing(security: ScoredSecurity, dayIndex: number): Listing {
  const { code, securityType, listingPeriods } = security;
  const company = security.records.companies[0];
  const newestFirst = listingPeriods.filter(({ startDate }) => startDate <= getDate(security, dayIndex)).reverse();
  const names = new Set([...newestFirst.map((period) => period.name), company?.fullName, company?.englishName]);
  const [name = code, ...otherNames] = [...names].filter((text) => typeof text === "string");
  const market = newestFirst[0]?.market ?? security.market;
  return { code, name, market, securityType, otherNames, industry: company?.industry ?? null };
}

export function summarizeDay(security: ScoredSecurity, dayIndex: number): Omit<StockSummary, keyof Listing> {
  const closeIndex = findLastReportedIndex(security, "close", dayIndex);
  return {
    close: toNullable(getFigure(security, "close", closeIndex)),
    changePct: roundFigure(computeChangePct(security, dayIndex)),
    change: roundFigure(computeChange(security, dayIndex)),
    closeDate: security.dates[closeIndex] ?? null,
    priceLimit: findPriceLimit(security, dayIndex),
    restriction: findRestriction(security, dayIndex),
    isQuoted: isQuoted(security, dayIndex),
    issuedShares: toNullable(getIssuedShares(security, dayIndex)),
    reasons: isQuoted(security, dayIndex) ? listReasons(security, dayIndex) : [],
  };
}
