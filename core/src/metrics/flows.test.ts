import { expect, test } from "vitest";
import { buildTestDetail, computeTestMetric, repeatValue } from "../testing";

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

test("the dealers' own account leaves hedging out", () => {
  expect(
    computeTestMetric({ metric: "netShares", group: "DEALER_OWN", days: 1 }, { dealer: [500], hedge: [-2000] }),
  ).toBe(500);
});

test.each([
  [[-1, 1, 1, 1], 3],
  [[1, -1, -1], -2],
  [[1, 0, 1], 1],
  [[1, 1, 0], 0],
])("the streak of nets %j is %d", (foreign, expected) => {
  expect(computeTestMetric({ metric: "streakDays", group: "FOREIGN" }, { foreign })).toBe(expected);
});

test("a streak stops counting at 60 days", () => {
  const stock = { foreign: repeatValue(1, 70) };

  expect(computeTestMetric({ metric: "streakDays", group: "FOREIGN" }, stock, { dayCount: 70 })).toBe(60);
});

test("a streak's net covers only its own days", () => {
  expect(computeTestMetric({ metric: "streakNetShares", group: "TRUST" }, { trust: [-90_000, 1000, 2000] })).toBe(3000);
});
