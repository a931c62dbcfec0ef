import { type Meta, metaSchema, publishedSnapshotSchema, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import { z } from "zod";
import { getExpectedDataDate, getNextRunAt } from "../../pipeline/schedule";
import type { MarketView } from "../MarketState";
import { describeResponses, requirePublication, type RouteContext } from "./routeContext";

const MS_PER_MINUTE = 60_000;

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
    pipeline: {
      status: pipelineState.status,
      lastRunAt: pipelineState.lastRunAt?.toISOString() ?? null,
      nextRunAt: getNextRunAt(calendar, now).toISOString(),
      reports: pipelineState.reports,
    },
  };
}

export function addStatusRoutes({ app, market, cache, clock }: RouteContext): void {
  app.get(
    "/v1/meta",
    {
      schema: { summary: "The current publication and the pipeline's health", response: describeResponses(metaSchema) },
    },
    (_request, reply) => {
      const now = clock();
      // `nextRunAt` and `expectedDataDate` change only on a whole minute.
      const key = `meta ${market.revision} ${Math.floor(now.getTime() / MS_PER_MINUTE)}`;
      return cache.prepareReply(reply, key, () => JSON.stringify(buildMeta(market, now)));
    },
  );

  app.get(
    "/v1/snapshot",
    { schema: { summary: "The data behind every list call", response: describeResponses(publishedSnapshotSchema) } },
    (_request, reply) => {
      const { publicationId, snapshotJson } = requirePublication(market);
      return cache.prepareReply(reply, `snapshot ${publicationId}`, () => snapshotJson);
    },
  );

  app.get(
    "/health",
    {
      schema: {
        summary: "Ready once a publication is loaded, also during a database outage",
        response: describeResponses(z.object({ status: z.literal("ok") })),
      },
      config: { rateLimit: false },
    },
    () => {
      requirePublication(market);
      return { status: "ok" };
    },
  );
}
