import {
  apiErrorSchema,
  backtestSchema,
  createListSchema,
  lendingRowSchema,
  type MarketApi,
  MarketApiError,
  type MarketApiErrorKind,
  marketOverviewSchema,
  metaSchema,
  rankingRowSchema,
  scheduleRowSchema,
  screenResultSchema,
  searchRowSchema,
  publishedSnapshotSchema,
  stockDetailSchema,
  watchRowSchema,
  yieldRowSchema,
} from "@lotwise/core";
import type { z } from "zod";
import { parseJson } from "@/utils/parseJson";

const TIMEOUT_MS = 10_000;

type Query = Record<string, string | number | string[] | undefined>;

function buildPath(path: string, query: Query): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return `${path}?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString()}`;
}

/** The timeout covers the body too, because a connection can stall after its headers. */
async function fetchText(url: string, body: object | undefined): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const postOptions = body && {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  };
  try {
    const response = await fetch(url, { ...postOptions, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    throw new MarketApiError(controller.signal.aborted ? "TIMEOUT" : "NETWORK", `No response from ${url}`, {
      cause: error,
    });
  } finally {
    clearTimeout(timer);
  }
}

/** A proxy also answers 404 and 503, so they have their API meaning only with the API's error body. */
function getErrorKind(status: number, text: string): MarketApiErrorKind {
  if (!parseJson(text, apiErrorSchema)) return "SERVER";
  if (status === 404) return "NOT_FOUND";
  return status === 503 ? "NOT_PUBLISHED" : "SERVER";
}

export function createHttpApi(baseUrl: string): MarketApi {
  async function requestJson<Body>(path: string, schema: z.ZodType<Body>, requestBody?: object): Promise<Body> {
    const { status, text } = await fetchText(baseUrl.replace(/\/$/, "") + path, requestBody);
    if (status !== 200) throw new MarketApiError(getErrorKind(status, text), `${path} answered with status ${status}`);
    const body = parseJson(text, schema);
    if (body === null) throw new MarketApiError("MALFORMED", `The body of ${path} does not match its schema`);
    return body;
  }

  return {
    getMeta: () => requestJson("/v1/meta", metaSchema),
    getSnapshot: () => requestJson("/v1/snapshot", publishedSnapshotSchema),
    getRankings: (query) => requestJson(buildPath("/v1/rankings", query), createListSchema(rankingRowSchema)),
    getLending: (query) => requestJson(buildPath("/v1/lending", query), createListSchema(lendingRowSchema)),
    getDividendYields: (query) =>
      requestJson(buildPath("/v1/dividends/yield", query), createListSchema(yieldRowSchema)),
    getDividendSchedule: (query) =>
      requestJson(buildPath("/v1/dividends/schedule", query), createListSchema(scheduleRowSchema)),
    searchStocks: (query) => requestJson(buildPath("/v1/search", query), createListSchema(searchRowSchema)),
    getWatchSummary: (query) => requestJson(buildPath("/v1/watch-summary", query), createListSchema(watchRowSchema)),
    getMarketOverview: (query) => requestJson(buildPath("/v1/market", query), marketOverviewSchema),
    getStockDetail: (code) => requestJson(`/v1/stocks/${encodeURIComponent(code)}`, stockDetailSchema),
    runScreen: (screen) => requestJson("/v1/screen", screenResultSchema, screen),
    runBacktest: (screen) => requestJson("/v1/screen/backtest", backtestSchema, screen),
  };
}
