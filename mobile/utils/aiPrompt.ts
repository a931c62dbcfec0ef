import { type Group, GROUPS, LENDING_KEYS, type StockDetail } from "@lotwise/core";
import type { TFunction } from "i18next";
import { groupFlowsByDay } from "./dailyFlows";
import { formatPrice, formatSignedLots, formatSignedPercent } from "./formatNumber";
import { formatLendingValueWithUnit } from "./lendingText";

const MAX_PROMPT_LENGTH = 4000;
const FLOW_DAY_COUNT = 10;

function describeFlows(t: TFunction, { stock, quotes, flows }: StockDetail): string {
  const formatNets = (label: string, netShares: Record<Group, number>): string =>
    [label, ...GROUPS.map((group) => formatSignedLots(netShares[group]))].join(" | ");
  const hasShareChange = quotes.slice(-FLOW_DAY_COUNT).some((quote) => quote.adjustmentRatio !== 1);
  return [
    t("prompt.flows"),
    [t("stock.date"), ...GROUPS.map((group) => t(`groups.${group}`))].join(" | "),
    ...groupFlowsByDay(flows)
      .slice(-FLOW_DAY_COUNT)
      .map(({ date, netShares }) => formatNets(date, netShares)),
    ...stock.periodFlows.map(({ period, netShares }) => formatNets(t("prompt.periodTotal", { period }), netShares)),
    ...(hasShareChange ? [t("prompt.shareChange")] : []),
  ].join("\n");
}

function describeLending(t: TFunction, { lending }: StockDetail): string {
  const latest = lending.at(-1);
  if (!latest) return t("stock.noLending");
  return [
    t("prompt.lending", { date: latest.date }),
    ...LENDING_KEYS.map(
      (key) => `- ${t(`lending.keys.${key}.name`)}: ${formatLendingValueWithUnit(t, key, latest[key])}`,
    ),
  ].join("\n");
}

function describeScore(t: TFunction, { dataDate, scores }: StockDetail): string {
  const score = scores.find(({ date }) => date === dataDate);
  return score ? t("prompt.score", score) : t("prompt.noScore");
}

/** Contains public market data only. When it is too long, the data is cut and the question is kept. */
export function buildAiPrompt(t: TFunction, detail: StockDetail): string {
  const { stock, dataDate } = detail;
  const introduction = t("prompt.introduction", {
    code: stock.code,
    name: stock.name,
    market: t(`markets.${stock.market}`),
    date: dataDate,
    close: formatPrice(stock.close),
    change: formatSignedPercent(stock.changePct),
  });
  const sections = [introduction, describeFlows(t, detail), describeScore(t, detail), describeLending(t, detail)];
  const question = `\n\n${t("prompt.question")}`;
  return sections.join("\n\n").slice(0, MAX_PROMPT_LENGTH - question.length) + question;
}
