import type { SummaryFact, UpcomingEvent } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatMonthDay } from "./formatDate";
import { formatDecimal } from "./formatNumber";
import { describeNetFlow, describeReason, formatStreakLength } from "./markerText";

export interface FactText {
  text: string;
  /** The part of `text` that takes the color of `sign`. */
  highlight?: { text: string; sign: number };
}

interface FactTextOptions {
  dataDate: string;
  /** Gives the flow of a spike or a reversal without saying why it is unusual. */
  isBrief?: boolean;
}

function describeFlowFact(t: TFunction, fact: Extract<SummaryFact, { netShares: number }>, isBrief = false): FactText {
  const values = { group: t(`groups.${fact.group}`), flow: describeNetFlow(t, fact.netShares) };
  const highlight = { text: values.flow, sign: fact.netShares };
  if (fact.kind === "STREAK") {
    return { text: t("summary.streak", { ...values, days: formatStreakLength(fact.streakDays) }), highlight };
  }
  return { text: isBrief ? t("summary.briefFlow", values) : describeReason(t, fact), highlight };
}

export function describeFact(t: TFunction, fact: SummaryFact, { dataDate, isBrief }: FactTextOptions): FactText {
  switch (fact.kind) {
    case "PRICE_LIMIT": {
      const text = t(`summary.priceLimit.${fact.limit}`);
      return { text, highlight: { text, sign: fact.limit === "UP" ? 1 : -1 } };
    }
    case "MARGIN_SURGE": {
      const values = { change: `+${formatDecimal(fact.changePct)}%`, date: formatMonthDay(fact.date) };
      const text = t(fact.date === dataDate ? "summary.marginSurge" : "summary.earlierMarginSurge", values);
      return { text, highlight: { text: values.change, sign: fact.changePct } };
    }
    case "HIGH_SCORE":
    case "ALL_THREE_BUYING":
      return { text: describeReason(t, fact) };
    default:
      return describeFlowFact(t, fact, isBrief);
  }
}

export function describeUpcomingEvent(t: TFunction, event: UpcomingEvent, dataDate: string): string {
  const date = formatMonthDay(event.date);
  switch (event.kind) {
    case "DISPOSITION_START":
      return t("summary.events.DISPOSITION_START", { date, endDate: formatMonthDay(event.endDate) });
    case "DISPOSITION_END":
      return t("summary.events.DISPOSITION_END", { date });
    default: {
      const exDate = t(`summary.events.${event.kind}`, { date });
      // The data date's session has closed, so it is too late to buy on that day.
      const canStillBuy = event.lastBuyDate !== null && event.lastBuyDate > dataDate;
      return canStillBuy ? t("summary.events.lastBuy", { exDate, date: formatMonthDay(event.lastBuyDate) }) : exDate;
    }
  }
}
