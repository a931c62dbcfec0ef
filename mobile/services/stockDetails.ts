import {
  MarketApiError,
  MAX_CHART_DAY_COUNT,
  type PublishedStockDetail,
  publishedStockDetailSchema,
  queryPartialStockDetail,
  type StockDetail,
} from "@lotwise/core";
import { parseJson } from "@/utils/parseJson";
import type { AppServices } from "./appServices";

export interface StockDetailResult {
  /** Of the publication on screen. It has only the snapshot's figures until that publication's download succeeds. */
  detail: StockDetail;
  /**
   * The latest download, which supplies the charts and the daily, weekly and monthly rows. It is `detail` itself, or
   * one of another publication.
   */
  history: PublishedStockDetail | null;
  /** Why the download failed. */
  error: Error | null;
}

export function isUnknownCodeError(error: unknown): boolean {
  return error instanceof MarketApiError && error.kind === "NOT_FOUND";
}

/** Prefers a cached detail of the publication on screen, then the server, then whatever the device has. */
export async function loadStockDetail(
  { api, marketSync, stockFiles }: Pick<AppServices, "api" | "marketSync" | "stockFiles">,
  code: string,
): Promise<StockDetailResult> {
  const { publication } = marketSync.getState();
  const cached = parseJson(await stockFiles.readText(code), publishedStockDetailSchema);
  if (cached && cached.publicationId === publication?.publicationId) {
    return { detail: cached, history: cached, error: null };
  }

  try {
    // The longest range is always requested, so that changing the range is instant and works offline.
    const detail = await marketSync.requestPublished(() =>
      api.getStockDetail(code, { chartDays: MAX_CHART_DAY_COUNT }),
    );
    void stockFiles.writeText(code, JSON.stringify(detail));
    return { detail, history: detail, error: null };
  } catch (error) {
    if (!(error instanceof Error) || isUnknownCodeError(error)) throw error;
    const detail = publication ? queryPartialStockDetail(publication.snapshot, code) : cached;
    if (detail) return { detail, history: cached, error };
    throw publication ? new MarketApiError("NOT_FOUND", `The snapshot has no code ${code}`, { cause: error }) : error;
  }
}
