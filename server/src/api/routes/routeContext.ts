import { apiErrorSchema } from "@lotwise/core";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Clock } from "../../pipeline/clock";
import { DatedSnapshots } from "../DatedSnapshots";
import { sendEncodedJson } from "../encodedJson";
import { HttpError } from "../errors";
import type { MarketView } from "../MarketState";
import type { LoadedPublication } from "../preparePublication";
import { type BodyBuilder, ResponseCache } from "../ResponseCache";

/** A full queue of whole-market lists empties in about the app's 10-second timeout. */
const QUERY_CACHE_LIMITS = { maxMegabytes: 64, maxTaskCount: 256, maxTaskCountPerClient: 64 };

export interface RouteContext {
  app: FastifyInstance<
    RawServerDefault,
    RawRequestDefaultExpression,
    RawReplyDefaultExpression,
    FastifyBaseLogger,
    ZodTypeProvider
  >;
  market: MarketView;
  clock: Clock;
  /** For lists, screens and stock details, which each take milliseconds to build. */
  cache: ResponseCache;
  datedSnapshots: DatedSnapshots;
}

export function createRouteContext(app: FastifyInstance, market: MarketView, clock: Clock): RouteContext {
  return {
    app: app.withTypeProvider<ZodTypeProvider>(),
    market,
    clock,
    cache: new ResponseCache(QUERY_CACHE_LIMITS),
    datedSnapshots: new DatedSnapshots(),
  };
}

export function requirePublication({ publication }: MarketView): LoadedPublication {
  if (!publication) throw new HttpError(503, "No data has been published yet");
  return publication;
}

/** Adds `publicationId` to the body, which must depend only on `publication` and the validated request. */
export async function sendCachedResponse(
  reply: FastifyReply,
  cache: ResponseCache,
  { publicationId }: LoadedPublication,
  buildBody: BodyBuilder,
): Promise<void> {
  const { routeOptions, params, query, body } = reply.request;
  const key = JSON.stringify([publicationId, routeOptions.url, params, query, body]);
  const response = await cache.getResponse(reply, key, async (signal) => ({
    publicationId,
    ...(await buildBody(signal)),
  }));
  await sendEncodedJson(reply, response);
}

/** The response schemas of a route that answers with `sendCachedResponse`. */
export function describeResponses(bodySchema: z.ZodType): Record<200 | "default", z.ZodType> {
  return { 200: z.object({ publicationId: z.string() }).and(bodySchema), default: apiErrorSchema };
}
