import { createI18n } from "@/services/i18n";
import { formatMetricMagnitude } from "./metricUnits";

test.each([
  [641_000_000, "zh-TW", "6.41億"],
  [300_000, "zh-TW", "<0.01億"],
  [641_000_000, "en", "641.00M"],
  [15_974_690_000, "en", "15,975M"],
])("the amount %p in %s reads %s", (amount, language, expected) => {
  expect(formatMetricMagnitude(createI18n(language).t, language, "AMOUNT", amount)).toBe(expected);
});
