import type { MarketFilter, PriceRange, RankingsQuery } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatMonthDay } from "./formatDate";
import { formatDecimal } from "./formatNumber";

/** Null without a bound. */
export function formatPriceRange({ priceMin, priceMax }: PriceRange): string | null {
  const formatBound = (price: number): string => formatDecimal(price, 0, 2);
  if (priceMin === undefined) return priceMax === undefined ? null : `≤ ${formatBound(priceMax)}`;
  return priceMax === undefined ? `≥ ${formatBound(priceMin)}` : `${formatBound(priceMin)}–${formatBound(priceMax)}`;
}

/** Skips the labels that are absent. */
export function joinLabels(labels: readonly (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(" · ");
}

/** Empty when the filter excludes nothing. */
export function describeMarketFilter(t: TFunction, { market, securityType }: MarketFilter): string {
  return joinLabels([market && t(`markets.${market}`), securityType && t(`securityTypes.${securityType}`)]);
}

/** "Foreign buying · 5D", after the date of a past day. A streak does not depend on the period. */
export function getRankingTitle(t: TFunction, { date, group, side, period, sort }: RankingsQuery): string {
  return joinLabels([
    date && formatMonthDay(date),
    t(`rankings.titles.${side}`, { group: group === "DEALER_OWN" ? t("rankings.dealerOwn") : t(`groups.${group}`) }),
    sort !== "STREAK" && t(`periods.${period}`),
  ]);
}

export function describeRankingsQuery(t: TFunction, query: RankingsQuery): string {
  const priceRange = formatPriceRange(query);
  return joinLabels([
    getRankingTitle(t, query),
    t(`rankings.sorts.${query.sort}.name`),
    describeMarketFilter(t, query),
    priceRange && `${t("priceRange.chip")} ${priceRange}`,
  ]);
}
