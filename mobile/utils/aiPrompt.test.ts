import { buildTestDetail } from "@lotwise/core/testing";
import { createI18n } from "@/services/i18n";
import { buildAiPrompt } from "./aiPrompt";

const { t } = createI18n("en");

test("flows are in lots, by group", () => {
  expect(buildAiPrompt(t, buildTestDetail({ foreign: [-3_793_000], trust: [151_000] }))).toContain(
    "2026-12-09 | −3,793 | +151 | 0 | −3,642",
  );
});

test("the Chinese prompt states its units", () => {
  expect(buildAiPrompt(createI18n("zh-TW").t, buildTestDetail({}))).toContain("數量單位為張，1 張為 1,000 股");
});

test("an overlong prompt is cut to 4,000 characters and keeps its question", () => {
  const prompt = buildAiPrompt(t, buildTestDetail({ name: "長".repeat(5000) }));

  expect(prompt).toHaveLength(4000);
  expect(prompt).toMatch(/say what this data cannot tell\.$/);
});
