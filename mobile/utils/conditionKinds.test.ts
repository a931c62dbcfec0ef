import { conditionSchema, SCREENER_METRIC_IDS } from "@lotwise/core";
import { CONDITION_SECTIONS, createCondition } from "./conditionKinds";

const KINDS = CONDITION_SECTIONS.flatMap(({ kinds }) => kinds);

test("the picker lists every metric", () => {
  expect(KINDS).toEqual(expect.arrayContaining(SCREENER_METRIC_IDS));
});

test("every new condition is valid once it has a bound", () => {
  const invalidKinds = KINDS.filter((kind) => !conditionSchema.safeParse({ ...createCondition(kind), min: 1 }).success);

  expect(invalidKinds).toEqual([]);
});

test.each([
  ["TRUST", "TRUST"],
  ["DEALER_OWN", "FOREIGN"],
])("a condition that replaces one on the group %s has the group %s", (group, expectedGroup) => {
  const replacedCondition = { type: "METRIC", metric: "netAmount", group, days: 5, min: 1 };

  expect(createCondition("netCapitalPct", replacedCondition).group).toBe(expectedGroup);
});
