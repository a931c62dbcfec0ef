import type { SummaryFact, UpcomingEvent } from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatMonthDay } from "./formatDate";
import { formatDecimal, formatSignedLots } from "./formatNumber";
import { describeNetFlow, describeReason, formatStreakLength } from "./markerText";

export interface FactText {
  text: string;
  /** The part of `text` that takes the color of `sign`. */
  highlight?: { text: string; sign: number };
}

interface FactTextOptions {
  dataDate: string;
  /** The short wording of a headline, in place of a sentence. */
  isBrief?: boolean;
}

type FlowFact = Extract<SummaryFact, { netShares: number }>;

function describeFlowBriefly(t: TFunction, fact: FlowFact): FactText {
  const group = t(`groups.${fact.group}`);
  const side = fact.netShares > 0 ? "BUY" : "SELL";
  const flow =
    fact.kind === "STREAK"
      ? t(`summary.brief.streak.${side}`, { days: formatStreakLength(fact.streakDays) })
      : t("summary.brief.lots", { lots: formatSignedLots(fact.netShares) });
  const highlight = { text: flow, sign: fact.netShares };
  if (fact.kind === "STREAK") return { text: t("summary.brief.groupStreak", { group, flow }), highlight };
  if (fact.kind === "REVERSAL") return { text: t(`summary.brief.reversal.${side}`, { group, flow }), highlight };
  if (fact.multiple === null) return { text: t("summary.brief.firstActivity", { group, flow }), highlight };
  return { text: t("summary.brief.spike", { group, flow, multiple: formatDecimal(fact.multiple, 0, 1) }), highlight };
}

function describeFlowFully(t: TFunction, fact: FlowFact): FactText {
  const flow = describeNetFlow(t, fact.netShares);
  const text =
    fact.kind === "STREAK"
      ? t("summary.streak", { group: t(`groups.${fact.group}`), flow, days: formatStreakLength(fact.streakDays) })
      : describeReason(t, fact);
  return { text, highlight: { text: flow, sign: fact.netShares } };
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
      return { text: isBrief ? t("summary.brief.highScore", { score: fact.score }) : describeReason(t, fact) };
    case "ALL_THREE_BUYING":
      return { text: isBrief ? t("summary.brief.allThreeBuying") : describeReason(t, fact) };
    default:
      return isBrief ? describeFlowBriefly(t, fact) : describeFlowFully(t, fact);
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
