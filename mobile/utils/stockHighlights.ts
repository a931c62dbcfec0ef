import {
  getFlag,
  type Institution,
  MIN_SIGNIFICANT_AMOUNT,
  type Flag,
  type Reason,
  reasonSchema,
  type StockDetail,
  type StockProfile,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatLots } from "./formatNumber";
import { describeReason } from "./markerText";
import { describeNextExDate } from "./stockStatusText";
import { describeFact } from "./summaryText";

export interface Highlight {
  kind: Flag | "NOTE" | "EX_DATE";
  text: string;
}

/** A trade that is both a spike and a reversal is one line. A kind that a newer server added is left out. */
function listReasonHighlights(t: TFunction, { reasons, volume, averageTradedValue }: StockProfile): Highlight[] {
  const hasReason = (kind: "SPIKE" | "REVERSAL", group: Institution): boolean =>
    reasons.some((reason) => reason.kind === kind && reason.group === group);

  function describeInFull(reason: Reason): string {
    const text = describeReason(t, reason);
    if (reason.kind === "SPIKE" && hasReason("REVERSAL", reason.group)) {
      return t(`stock.withReversal.${reason.netShares > 0 ? "BUY" : "SELL"}`, { spike: text });
    }
    if (reason.kind === "HIGH_SCORE" && (averageTradedValue ?? Infinity) < MIN_SIGNIFICANT_AMOUNT) {
      return `${text}\n${t("summary.thinTrading", { lots: formatLots(volume) })}`;
    }
    return text;
  }

  return reasons
    .filter((reason) => reasonSchema.safeParse(reason).success)
    .filter((reason) => reason.kind !== "REVERSAL" || !hasReason("SPIKE", reason.group))
    .map((reason) => ({ kind: getFlag(reason), text: describeInFull(reason) }));
}

/** The reasons for the stock's markers, then long streaks and a margin surge, then its next ex-date. */
export function listHighlights(t: TFunction, detail: StockDetail): Highlight[] {
  const { stock, dataDate } = detail;
  // The price headline shows a limit move.
  const notes = stock.notes.filter(({ kind }) => kind !== "PRICE_LIMIT");
  const nextExDate = describeNextExDate(t, detail);
  return [
    ...listReasonHighlights(t, stock),
    ...notes.map((note): Highlight => ({ kind: "NOTE", text: describeFact(t, note, { dataDate }).text })),
    ...(nextExDate === null ? [] : [{ kind: "EX_DATE" as const, text: nextExDate }]),
  ];
}
