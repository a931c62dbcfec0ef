// What the list screens remember. Every field has a default, which a fresh install shows.
import { marketFilterSchema, marketQuerySchema, type RankingsQuery, rankingsQuerySchema } from "@lotwise/core";
import { z } from "zod";

export const rankingFilterSchema = rankingsQuerySchema.safeExtend({
  group: marketQuerySchema.shape.group,
  /** Applies to dealers, and is kept while another group is shown. */
  isOwnAccountOnly: z.boolean().default(false),
});
export type RankingFilter = z.infer<typeof rankingFilterSchema>;

export function buildRankingsQuery({ isOwnAccountOnly, ...query }: RankingFilter): RankingsQuery {
  return query.group === "DEALER" && isOwnAccountOnly ? { ...query, group: "DEALER_OWN" } : query;
}

export const DIVIDEND_VIEWS = ["yield", "schedule"] as const;
export const SCHEDULE_RANGES = ["upcoming", "past"] as const;

export const dividendFilterSchema = marketFilterSchema.extend({
  view: z.enum(DIVIDEND_VIEWS).default("yield"),
  range: z.enum(SCHEDULE_RANGES).default("upcoming"),
  isWatchlistOnly: z.boolean().default(false),
});
export type DividendFilter = z.infer<typeof dividendFilterSchema>;

export interface FilterProps<Filter> {
  filter: Filter;
  onChange: (changes: Partial<Filter>) => void;
}
