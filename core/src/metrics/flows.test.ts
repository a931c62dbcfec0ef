import { expect, test } from "vitest";
import { buildTestDetail } from "../testing";
import { countStreakDays } from "./flows";

test("an amount is exact where binary floating point is not", () => {
  const { flows } = buildTestDetail({ foreign: [840_502], close: [38.9] }, { dayCount: 1 });

  expect(flows[0].netAmount).toBe(32_695_527.8);
});

test("a day without a close is valued at its average price", () => {
  const { flows } = buildTestDetail(
    { foreign: [10], close: [null], volume: [42], tradedValue: [1000] },
    { dayCount: 1 },
  );

  expect(flows[0].netAmount).toBe(238.1);
});

test("a day without volume has a zero amount", () => {
  const { flows } = buildTestDetail({ foreign: [-10], close: [null], volume: [0] }, { dayCount: 1 });

  expect(flows[0].netAmount).toBe(0);
});

test("the dealer net is own account plus hedging", () => {
  const { flows } = buildTestDetail({ dealer: [500], hedge: [-2000] });

  expect(flows.at(-1)).toMatchObject({ group: "DEALER", netShares: -1500, hedgeNetShares: -2000 });
});

test.each([
  ["+++-", 3],
  ["--+", -2],
  ["+0+", 1],
  ["0++", 0],
  ["", 0],
  ["+".repeat(70), 60],
])("the streak of %j is %d", (directions, expected) => {
  expect(countStreakDays(directions)).toBe(expected);
});
