import {
  buildTradableMarket,
  createSnapshotApi,
  getPreviousDataDate,
  type MarketApi,
  MarketApiError,
  type Meta,
  type Published,
  type PublishedSnapshot,
  queryStockDetail,
  runBacktest,
  runToCompletion,
  toTaipeiInstant,
} from "@lotwise/core";
import { type FakePublicationOptions, getFakePublication } from "./fakePublication";

export const FAILURE_MODES = ["none", "delay", "network-error", "http-500", "http-429"] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export const DELAY_MS = 3000;

export interface FakeApi extends MarketApi {
  setFailureMode(mode: FailureMode): void;
  /** Replaces the publication that every call answers from. */
  publish(options?: FakePublicationOptions): void;
}

function buildMeta(snapshot: PublishedSnapshot): Meta {
  const publishedAt = toTaipeiInstant(snapshot.dataDate, "21:00").toISOString();
  return {
    lastDataDate: snapshot.dataDate,
    lendingDate: snapshot.lendingDate,
    expectedDataDate: snapshot.dataDate,
    edition: snapshot.edition,
    publicationId: snapshot.publicationId,
    publishedAt,
    schemaVersion: snapshot.schemaVersion,
    historyDayCount: snapshot.historyDayCount,
    recentDates: snapshot.recentDates,
    missingReports: snapshot.missingReports,
    pipeline: { status: "OK", lastRunAt: publishedAt, nextRunAt: null, reports: [] },
  };
}

/** The whole API over fixture.json. */
export function createFakeApi(initialOptions: FakePublicationOptions = {}): FakeApi {
  let publication = getFakePublication(initialOptions);
  let failureMode: FailureMode = "none";
  const lists = createSnapshotApi({
    getSnapshot: (date) => publication.getSnapshot(date),
    getPreviousSnapshot() {
      const date = getPreviousDataDate(publication.getSnapshot());
      return date === null ? null : publication.getSnapshot(date);
    },
  });

  async function simulateResponse<Body>(body: Body): Promise<Body> {
    if (failureMode === "delay") await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (failureMode === "network-error") throw new MarketApiError("NETWORK", "Simulated network error");
    if (failureMode === "http-500") throw new MarketApiError("SERVER", "Simulated status 500");
    if (failureMode === "http-429") throw new MarketApiError("BUSY", "Simulated status 429");
    return body;
  }

  async function sendPublished<Body>(body: Body | Promise<Body>): Promise<Published<Body>> {
    const { publicationId } = publication.getSnapshot();
    return simulateResponse({ ...(await body), publicationId });
  }

  return {
    getMeta: () => simulateResponse(buildMeta(publication.getSnapshot())),
    getSnapshotJson: ({ date }) => simulateResponse(JSON.stringify(publication.getSnapshot(date))),
    getRankings: (query) => sendPublished(lists.getRankings(query)),
    getLending: (query) => sendPublished(lists.getLending(query)),
    getDividendYields: (query) => sendPublished(lists.getDividendYields(query)),
    getDividendSchedule: (query) => sendPublished(lists.getDividendSchedule(query)),
    searchStocks: (query) => sendPublished(lists.searchStocks(query)),
    getWatchSummary: (query) => sendPublished(lists.getWatchSummary(query)),
    runScreen: (screen) => sendPublished(lists.runScreen(screen)),
    getMarketOverview: (query) => sendPublished(lists.getMarketOverview(query)),
    runBacktest: (screen) =>
      sendPublished(runToCompletion(runBacktest(runToCompletion(buildTradableMarket(publication.history)), screen))),
    async getStockDetail(code, query) {
      const snapshot = publication.getSnapshot();
      const detail = await simulateResponse(queryStockDetail(snapshot, publication.history, code, query));
      if (!detail) throw new MarketApiError("NOT_FOUND", `The fixture has no code ${code}`);
      return { ...detail, publicationId: snapshot.publicationId, edition: snapshot.edition };
    },
    setFailureMode(mode) {
      failureMode = mode;
    },
    publish(options = {}) {
      publication = getFakePublication(options);
    },
  };
}
