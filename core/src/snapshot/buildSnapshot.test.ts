import { expect, test } from "vitest";
import { bindMetric, getMetricKey, METRIC_REFERENCES } from "../metrics/registry";
import { snapshotSchema } from "../schemas/snapshot";
import {
  buildDividend,
  buildSnapshotOfDay,
  buildSplit,
  buildTestHistory,
  buildTestSnapshot,
  listDates,
  repeatValue,
} from "../testing";

function buildVariedStock(code, dayCount) {
  const buildSeries = (step, offset) => Array.from({ length: dayCount }, (_, index) => ((index * step) % 41) + offset);
  return {
    code,
    close: buildSeries(7, 80),
    volume: buildSeries(11, 100),
    foreign: buildSeries(13, -20),
    trust: buildSeries(3, 1),
    netSold: buildSeries(17, -20),
  };
}

test("a snapshot survives JSON and its schema", () => {
  const snapshot = buildTestSnapshot([{ foreign: [5_000_000_000], netSold: [1000] }], {
    dividends: [buildDividend("2026-12-10", 7)],
  });

  expect(snapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
});

test("the snapshot of an earlier day equals the one built on that day", () => {
  const earlierHistory = buildTestHistory([buildVariedStock("2330", 27)], { dates: listDates(30).slice(0, 27) });
  const laterHistory = buildTestHistory([buildVariedStock("2330", 30)], {
    dayCount: 30,
    priceEvents: [buildSplit("2026-12-08", 4)],
  });

  expect(buildSnapshotOfDay(laterHistory, 26)).toEqual(buildSnapshotOfDay(earlierHistory));
});

test("every column equals the metric computed on the whole history", () => {
  const withoutRecentClose = { code: "3000", close: repeatValue(null, 90) };
  const history = buildTestHistory([buildVariedStock("2330", 150), withoutRecentClose], {
    dayCount: 150,
    priceEvents: [buildSplit("2026-06-01", 2), buildSplit("2026-11-02", 4)],
  });
  const expectedColumns = METRIC_REFERENCES.map((reference) => [
    getMetricKey(reference),
    history.securities.map((security) => bindMetric(reference)(security, 149)),
  ]);

  expect(buildSnapshotOfDay(history).metrics).toEqual(Object.fromEntries(expectedColumns));
});

test.each([
  [119, 1],
  [120, 0],
])("after %d days without a quote a snapshot has %d stocks", (dayCount, expectedCount) => {
  const { stocks } = buildTestSnapshot([{ isQuoted: repeatValue(false, dayCount) }], { dayCount: 130 });

  expect(stocks).toHaveLength(expectedCount);
});

test("a snapshot leaves out a security that is listed later", () => {
  const history = buildTestHistory([{ isQuoted: [false, true] }], { dayCount: 2 });

  expect(buildSnapshotOfDay(history, 0).stocks).toEqual([]);
});
