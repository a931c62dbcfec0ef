import { buildDividend, buildSplit, buildTestDetail } from "@lotwise/core/testing";
import { buildCandle, listChartDays } from "./chartDays";

function listDays(stock, market, columns = {}) {
  const { chart } = buildTestDetail(stock, { dayCount: 6, ...market });
  return listChartDays({ ...chart, columns: { ...chart.columns, ...columns } }, 2);
}

test("the three groups' net is their sum, and unknown on a halted day", () => {
  const days = listDays({ foreign: [1000, 0], trust: [200, 0], hedge: [-30, 0], isQuoted: [true, false] });

  expect(days).toMatchObject([{ allNetShares: 1170 }, { allNetShares: null }]);
});

test("a balance's change reaches five days back, also before the range", () => {
  const days = listDays({}, {}, { marginBalance: [1782, 1800, 1900, 2000, 2447, 2469] });

  expect(days).toMatchObject([{ marginBalanceChange: null }, { marginBalanceChange: 687 }]);
});

test("a balance has no change across a split", () => {
  const days = listDays(
    {},
    { priceEvents: [buildSplit("2026-12-09", 8)] },
    { marginBalance: [53, 53, 53, 53, 53, 424] },
  );

  expect(days[1].marginBalanceChange).toBeNull();
});

test.each([
  ["split", { priceEvents: [buildSplit("2026-12-09", 3)] }, 3],
  ["stock dividend", { dividends: [buildDividend("2026-12-09", 0, { stockDividend: 20 })] }, 1],
])("the balance ratio before a threefold %s", (_name, market, balanceRatio) => {
  expect(listDays({}, market)[0]).toMatchObject({ adjustmentRatio: 3, balanceRatio });
});

test("a candle before a split is in current shares", () => {
  const [day] = listDays({ open: [96, 25] }, { priceEvents: [buildSplit("2026-12-09", 4)] });

  expect(buildCandle(day)).toMatchObject({ open: 24, close: 25, sign: 1 });
});

test("a candle locked at its lower limit takes the sign of its change", () => {
  expect(buildCandle(listDays({ close: [90], change: [-10] })[1]).sign).toBe(-1);
});
