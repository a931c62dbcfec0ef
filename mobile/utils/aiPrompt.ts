import { MAX_CHART_DAY_COUNT, type PublishedStockDetail } from "@lotwise/core";
import { listChartDays } from "./chartDays";
import { PROMPT_SECTIONS, type PromptContext } from "./promptSections";

const MAX_PROMPT_LENGTH = 4000;

export const QUESTIONS = ["positioning", "trend", "risks"] as const;
export type Question = (typeof QUESTIONS)[number];

/** The question, then public market data only. An overlong prompt loses whole lines from its end. */
export function buildAiPrompt(
  { t, language }: Pick<PromptContext, "t" | "language">,
  detail: PublishedStockDetail,
  question: Question,
): string {
  const days = detail.chart ? listChartDays(detail.chart, MAX_CHART_DAY_COUNT) : [];
  const sections = PROMPT_SECTIONS.map((listLines) =>
    listLines({ t, language, detail, days }).filter(Boolean).join("\n"),
  );
  const prompt = [t(`prompt.questions.${question}`), ...sections].filter(Boolean).join("\n\n");
  return prompt.length > MAX_PROMPT_LENGTH ? prompt.slice(0, prompt.lastIndexOf("\n", MAX_PROMPT_LENGTH)) : prompt;
}
