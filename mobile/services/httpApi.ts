import {
  apiErrorSchema,
  backtestSchema,
  type CancelSignal,
  createListSchema,
  lendingRowSchema,
  type List,
  type MarketApi,
  MarketApiError,
  type MarketApiErrorKind,
  marketOverviewSchema,
  metaSchema,
  type Published,
  publishedStockDetailSchema,
  rankingRowSchema,
  scheduleRowSchema,
  screenResultSchema,
  searchRowSchema,
  watchRowSchema,
  yieldRowSchema,
} from "@lotwise/core";
import { z } from "zod";
import { parseJson } from "@/utils/parseJson";
import { fetchText, type RequestOptions, type TextResponse } from "./fetchText";

type Query = Record<string, string | number | string[] | undefined>;

function buildPath(path: string, query: Query): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  const queryString = new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
  return queryString === "" ? path : `${path}?${queryString}`;
}

function buildPostOptions(body: object, signal?: CancelSignal): RequestOptions {
  return { method: "POST", headers: { "content-type": "application/json" }, body: JSON.stringify(body), signal };
}

function addPublicationId<Body>(schema: z.ZodType<Body>): z.ZodType<Published<Body>> {
  return schema.and(z.object({ publicationId: z.string() }));
}

/** A proxy also answers 400, 404 and 503, so they have their API meaning only with the API's error body. */
function getErrorKind({ status, headers, text }: TextResponse): MarketApiErrorKind {
  if (status === 429 || headers.has("retry-after")) return "BUSY";
  if (!parseJson(text, apiErrorSchema)) return "SERVER";
  if (status === 400) return "BAD_REQUEST";
  if (status === 404) return "NOT_FOUND";
  return status === 503 ? "NOT_PUBLISHED" : "SERVER";
}

export function createHttpApi(baseUrl: string): MarketApi {
  async function requestText(path: string, options?: RequestOptions): Promise<string> {
    const response = await fetchText(baseUrl.replace(/\/$/, "") + path, options);
    if (response.status === 200) return response.text;
    throw new MarketApiError(getErrorKind(response), `${path} answered with status ${response.status}`);
  }

  async function requestJson<Body>(path: string, schema: z.ZodType<Body>, options?: RequestOptions): Promise<Body> {
    const text = await requestText(path, options);
    try {
      return schema.parse(JSON.parse(text));
    } catch (cause) {
      const field = cause instanceof z.ZodError && cause.issues[0]?.path.join(".");
      throw new MarketApiError("MALFORMED", `${path} answered with an invalid ${field || "body"}`, { cause });
    }
  }

  function requestList<Row>(path: string, query: Query, rowSchema: z.ZodType<Row>): Promise<Published<List<Row>>> {
    return requestJson(buildPath(path, query), addPublicationId(createListSchema(rowSchema)));
  }

  return {
    getMeta: () => requestJson("/v1/meta", metaSchema),
    getSnapshotJson: (query) => requestText(buildPath("/v1/snapshot", query)),
    getRankings: (query) => requestList("/v1/rankings", query, rankingRowSchema),
    getLending: (query) => requestList("/v1/lending", query, lendingRowSchema),
    getDividendYields: (query) => requestList("/v1/dividends/yield", query, yieldRowSchema),
    getDividendSchedule: (query) => requestList("/v1/dividends/schedule", query, scheduleRowSchema),
    searchStocks: (query) => requestList("/v1/search", query, searchRowSchema),
    getWatchSummary: (query) => requestList("/v1/watch-summary", query, watchRowSchema),
    getMarketOverview: (query) => requestJson(buildPath("/v1/market", query), addPublicationId(marketOverviewSchema)),
    getStockDetail: (code, query = {}) =>
      requestJson(buildPath(`/v1/stocks/${encodeURIComponent(code)}`, query), publishedStockDetailSchema),
    runScreen: (screen) => requestJson("/v1/screen", addPublicationId(screenResultSchema), buildPostOptions(screen)),
    runBacktest: (screen, signal) =>
      requestJson("/v1/screen/backtest", addPublicationId(backtestSchema), buildPostOptions(screen, signal)),
  };
}
