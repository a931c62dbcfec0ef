import { createI18n } from "@/services/i18n";
import { CONDITION_SECTIONS, createCondition } from "./conditionKinds";
import { describeCondition, describeScreen } from "./conditionText";

test.each([
  [{ type: "N_OF_M_BUY", group: "TRUST", n: 7, m: 10 }, "投信近 10 日有 7 日買超"],
  [{ type: "CUM_AMOUNT", group: "FOREIGN", days: 5, amount: 50_000_000 }, "外資近 5 日買超達 0.5億"],
  [{ type: "METRIC", metric: "netCapitalPct", group: "TRUST", days: 10, min: 0.5 }, "投信10日買賣超佔股本 0.5% 以上"],
  [{ type: "METRIC", metric: "returnPct", days: 1, min: null, max: -3 }, "當日報酬率 −3% 以下"],
  [{ type: "METRIC", metric: "priceEarningsRatio", min: 0, max: 15 }, "本益比介於 0倍 到 15倍"],
])("%j reads %s", (condition, expected) => {
  expect(describeCondition(createI18n("zh-TW").t, "zh-TW", condition)).toBe(expected);
});

test.each(["en", "zh-TW"])("every metric's sentence in %s names the group and the period that it has", (language) => {
  const { t } = createI18n(language);
  const conditions = CONDITION_SECTIONS.flatMap(({ kinds }) => kinds).map((kind) => ({
    ...createCondition(kind),
    min: 1,
  }));

  const incompleteConditions = conditions.filter((condition) => {
    const parameters = [condition.group && t(`groups.${condition.group}`), condition.days].filter(Boolean);
    return parameters.some((parameter) => !describeCondition(t, language, condition).includes(parameter));
  });

  expect(incompleteConditions).toEqual([]);
});

test("a screen's description starts with its filters", () => {
  const conditions = [{ type: "ALL_THREE" }, { type: "MIN_SCORE", score: 70 }];

  expect(describeScreen(createI18n("en").t, "en", { logic: "OR", market: "OTC", conditions })).toBe(
    "OTC · All three groups buying OR Score of at least 70",
  );
});
