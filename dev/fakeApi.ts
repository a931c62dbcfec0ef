import {
  buildDailyFigures,
  buildMarketHistory,
  buildSnapshot,
  buildTradableMarket,
  createSnapshotApi,
  type DailyColumns,
  getLastDayIndex,
  type MarketApi,
  MarketApiError,
  type Meta,
  queryStockDetail,
  type ReferenceRecords,
  runBacktest,
  runToCompletion,
  type ScoredHistory,
  scoreHistory,
  type SecurityIndexes,
  SNAPSHOT_SCHEMA_VERSION,
  toTaipeiInstant,
} from "@lotwise/core";
import fixture from "./fixture.json";

export const FAILURE_MODES = ["none", "delay", "network-error", "http-500"] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export const DELAY_MS = 3000;
const PUBLICATION_ID = "lotwise-dev-fixture";

export interface FakeApi extends MarketApi {
  setFailureMode(mode: FailureMode): void;
}

function buildFixtureHistory(): ScoredHistory {
  const securityIndexes: SecurityIndexes = new Map();
  const days = fixture.dates.map((date, dayIndex) =>
    buildDailyFigures(date, fixture.days[dayIndex] as DailyColumns, securityIndexes),
  );
  const reference = { ...(fixture.reference as ReferenceRecords), tradingDays: days.map(({ date }) => ({ date })) };
  const history = runToCompletion(buildMarketHistory({ days, securityIndexes, reference, gaps: [] }));
  return runToCompletion(scoreHistory(history));
}

/** The whole API over fixture.json, computed by the same `core` functions as on the server. */
export function createFakeApi(): FakeApi {
  const history = buildFixtureHistory();
  const snapshot = runToCompletion(buildSnapshot(history, getLastDayIndex(history)));
  const { dataDate, lendingDate, historyDayCount } = snapshot;
  const publishedAt = toTaipeiInstant(dataDate, "21:00").toISOString();
  const meta: Meta = {
    lastDataDate: dataDate,
    lendingDate,
    expectedDataDate: dataDate,
    edition: "FINAL",
    publicationId: PUBLICATION_ID,
    publishedAt,
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    historyDayCount,
    pipeline: { status: "OK", lastRunAt: publishedAt, nextRunAt: null, reports: [] },
  };
  let failureMode: FailureMode = "none";

  async function simulateResponse<Body>(body: Body): Promise<Body> {
    if (failureMode === "delay") await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (failureMode === "network-error") throw new MarketApiError("NETWORK", "Simulated network error");
    if (failureMode === "http-500") throw new MarketApiError("SERVER", "Simulated status 500");
    return body;
  }

  return {
    ...createSnapshotApi({
      getSnapshot: () => simulateResponse(snapshot),
      getPreviousSnapshot: () => runToCompletion(buildSnapshot(history, getLastDayIndex(history) - 1)),
    }),
    getMeta: () => simulateResponse(meta),
    getSnapshot: () =>
      simulateResponse({
        ...snapshot,
        schemaVersion: SNAPSHOT_SCHEMA_VERSION,
        publicationId: PUBLICATION_ID,
        edition: "FINAL",
      }),
    runBacktest: (screen) =>
      simulateResponse(runToCompletion(runBacktest(runToCompletion(buildTradableMarket(history)), screen))),
    async getStockDetail(code) {
      const detail = await simulateResponse(queryStockDetail(snapshot, history, code));
      if (!detail) throw new MarketApiError("NOT_FOUND", `The fixture has no code ${code}`);
      return detail;
    },
    setFailureMode(mode) {
      failureMode = mode;
    },
  };
}
