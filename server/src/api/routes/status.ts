import { apiErrorSchema, type Meta, metaSchema, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import { z } from "zod";
import { getExpectedDataDate, getNextRunAt } from "../../pipeline/schedule";
import { type EncodedJson, encodeJson, sendEncodedJson } from "../encodedJson";
import type { MarketView } from "../MarketState";
import { requirePublication, type RouteContext } from "./routeContext";

const MS_PER_MINUTE = 60_000;

const META_SCHEMA = {
  summary: "The current publication and the pipeline's health",
  response: { 200: metaSchema, default: apiErrorSchema },
};
const HEALTH_SCHEMA = {
  summary: "Ready once a publication is loaded, also during a database outage",
  response: { 200: z.object({ status: z.literal("ok") }), default: apiErrorSchema },
};

function buildMeta({ publication, pipelineState, calendar }: MarketView, now: Date): Meta {
  return {
    lastDataDate: publication?.snapshot.dataDate ?? null,
    lendingDate: publication?.snapshot.lendingDate ?? null,
    expectedDataDate: getExpectedDataDate(calendar, now),
    edition: publication?.edition ?? null,
    publicationId: publication?.publicationId ?? null,
    publishedAt: publication?.publishedAt.toISOString() ?? null,
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    historyDayCount: publication?.snapshot.historyDayCount ?? 0,
    recentDates: publication?.snapshot.recentDates ?? [],
    missingReports: publication?.snapshot.missingReports ?? [],
    pipeline: {
      status: pipelineState.status,
      lastRunAt: pipelineState.lastRunAt?.toISOString() ?? null,
      nextRunAt: getNextRunAt(calendar, now).toISOString(),
      reports: pipelineState.reports,
    },
  };
}

/** Neither route uses a queue. */
export function addStatusRoutes({ app, market, clock }: RouteContext): void {
  let cachedMeta: { key: string; response: Promise<EncodedJson> } | undefined;

  app.get("/v1/meta", { schema: META_SCHEMA }, async (_request, reply) => {
    const now = clock();
    // `nextRunAt` and `expectedDataDate` change only on a whole minute.
    const key = `${market.revision} ${Math.floor(now.getTime() / MS_PER_MINUTE)}`;
    if (cachedMeta?.key !== key) cachedMeta = { key, response: encodeJson(JSON.stringify(buildMeta(market, now))) };
    await sendEncodedJson(reply, await cachedMeta.response);
  });

  app.get("/health", { schema: HEALTH_SCHEMA, config: { rateLimit: false } }, () => {
    requirePublication(market);
    return { status: "ok" as const };
  });
}
