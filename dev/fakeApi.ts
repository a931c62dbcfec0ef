import {
  buildMarketDay,
  buildMarketHistory,
  buildSnapshot,
  ColumnIndex,
  createSnapshotApi,
  type DailyRecords,
  decodeTable,
  mapValues,
  type MarketApi,
  MarketApiError,
  type MarketHistory,
  type Meta,
  queryStockDetail,
  type ReferenceRecords,
  runBacktest,
  serializeSnapshot,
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

function buildFixtureHistory(): MarketHistory {
  const { dates, reference } = fixture;
  const columns = new ColumnIndex();
  const days = dates.map((date, dayIndex) => {
    const tables = fixture.days[dayIndex];
    if (!tables) throw new Error(`fixture.days has no entry for ${date}`);
    return buildMarketDay(date, mapValues(tables, decodeTable) as DailyRecords, columns);
  });
  return buildMarketHistory({ days, columns, tradedDates: dates, reference: reference as ReferenceRecords });
}

/** The whole API over fixture.json, computed by the same `core` functions as on the server. */
export function createFakeApi(): FakeApi {
  const history = buildFixtureHistory();
  const snapshot = buildSnapshot(history);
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
    ...createSnapshotApi(() => simulateResponse(snapshot)),
    getMeta: () => simulateResponse(meta),
    getSnapshot: () => simulateResponse(serializeSnapshot(snapshot, PUBLICATION_ID, "FINAL")),
    runBacktest: async (screen) => simulateResponse(await runBacktest(history, screen)),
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
