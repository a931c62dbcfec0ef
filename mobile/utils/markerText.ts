import { type Flag, MAX_STREAK_DAYS, type Reason } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatDecimal, formatLots, formatSignedPercent } from "./formatNumber";

const NO_BREAK_SPACE = "\u00A0";

/** U+FE0F selects the color form of ⚡. */
export const FLAG_SYMBOLS: Record<Flag, string> = { UNUSUAL: "⚡\uFE0F", STRONG: "🔥" };

export function appendFlagSymbols(name: string, flags: readonly Flag[]): string {
  const symbols = flags.map((flag) => FLAG_SYMBOLS[flag]).join(NO_BREAK_SPACE);
  return `${name} ${symbols}`.trim();
}

/** "net sold 2,836 lots" */
export function describeNetFlow(t: TFunction, netShares: number): string {
  return t(`reasons.flow.${netShares > 0 ? "BUY" : "SELL"}`, { lots: formatLots(Math.abs(netShares)) });
}

export function describeReason(t: TFunction, reason: Reason): string {
  if (reason.kind === "HIGH_SCORE") return t("reasons.highScore", { score: reason.score });
  if (reason.kind === "ALL_THREE_BUYING") {
    return t("reasons.allThreeBuying", { change: formatSignedPercent(reason.changePct) });
  }

  const side = reason.netShares > 0 ? "BUY" : "SELL";
  const values = { group: t(`groups.${reason.group}`), flow: describeNetFlow(t, reason.netShares) };
  if (reason.kind === "REVERSAL") return t(`reasons.reversal.${side}`, values);
  if (reason.multiple === null) return t("reasons.firstActivity", values);
  return t("reasons.spike", { ...values, multiple: formatDecimal(reason.multiple, 0, 1) });
}

/** The longest streak that is counted reads "60+". */
export function formatStreakLength(streakDays: number): string {
  const dayCount = Math.abs(streakDays);
  return dayCount === MAX_STREAK_DAYS ? `${dayCount}+` : String(dayCount);
}

/** `streakDays` is signed. */
export function describeStreak(t: TFunction, streakDays: number): string {
  if (streakDays === 0) return t("streak.none");
  const side = streakDays > 0 ? "BUY" : "SELL";
  if (Math.abs(streakDays) === 1) return t(`streak.firstDay.${side}`);
  return t(`streak.${side}`, { days: formatStreakLength(streakDays) });
}
