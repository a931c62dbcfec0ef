import { z } from "zod";

export const MARKETS = ["LISTED", "OTC"] as const;
export const marketSchema = z.enum(MARKETS);
export type Market = z.infer<typeof marketSchema>;

export const SECURITY_TYPES = ["STOCK", "ETF"] as const;
export const securityTypeSchema = z.enum(SECURITY_TYPES);
export type SecurityType = z.infer<typeof securityTypeSchema>;

/** The three groups that the exchanges report. */
export const INSTITUTIONS = ["FOREIGN", "TRUST", "DEALER"] as const;
export const institutionSchema = z.enum(INSTITUTIONS);
export type Institution = z.infer<typeof institutionSchema>;

/** An institution, or the sum of the three. */
export const GROUPS = [...INSTITUTIONS, "ALL"] as const;
export const groupSchema = z.enum(GROUPS);
export type Group = z.infer<typeof groupSchema>;

/** A group, or the dealers' own account without their hedging. */
export const FLOW_GROUPS = [...GROUPS, "DEALER_OWN"] as const;
export const flowGroupSchema = z.enum(FLOW_GROUPS);
export type FlowGroup = z.infer<typeof flowGroupSchema>;

/** The longest window of a condition that counts days. */
export const MAX_CONDITION_DAYS = 20;

/** Lengths in trading days. */
export const PERIODS = [1, 3, 5, 10, 20, 60] as const;
export const periodSchema = z.literal(PERIODS);
export type Period = z.infer<typeof periodSchema>;

export const SIDES = ["BUY", "SELL"] as const;

export const RANKING_SORTS = ["SHARES", "AMOUNT", "CAPITAL_PCT", "STREAK"] as const;
export type RankingSort = (typeof RANKING_SORTS)[number];

export const SORT_DIRECTIONS = ["DESC", "ASC"] as const;
export type SortDirection = (typeof SORT_DIRECTIONS)[number];

export const priceLimitSchema = z.enum(["UP", "DOWN"]);
export type PriceLimit = z.infer<typeof priceLimitSchema>;

/** A `LATE` report is not published yet. A `MISSING` one failed, or has not been filled in. */
export const gapStatusSchema = z.enum(["LATE", "MISSING"]);
export type GapStatus = z.infer<typeof gapStatusSchema>;

export const editionSchema = z.enum(["PRELIMINARY", "FINAL"]);
export type Edition = z.infer<typeof editionSchema>;
