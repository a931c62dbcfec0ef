import { apiErrorSchema } from "@lotwise/core";
import type { FastifyInstance, FastifyReply, FastifySchema } from "fastify";
import type { z } from "zod";
import type { Clock } from "../../pipeline/clock";
import { HttpError } from "../errors";
import type { LoadedPublication, MarketView } from "../MarketState";
import type { ResponseCache } from "../ResponseCache";

export interface RouteContext {
  app: FastifyInstance;
  market: MarketView;
  cache: ResponseCache;
  clock: Clock;
}

export function requirePublication({ publication }: MarketView): LoadedPublication {
  if (!publication) throw new HttpError(503, "No data has been published yet");
  return publication;
}

/** Answers from the cache. `parameters` are the validated inputs that, with the publication, determine the body. */
export function prepareCachedReply(
  { market, cache }: RouteContext,
  reply: FastifyReply,
  parameters: unknown,
  buildBody: (publication: LoadedPublication) => object,
): Promise<Buffer> {
  const publication = requirePublication(market);
  const key = JSON.stringify([publication.publicationId, reply.request.routeOptions.url, parameters]);
  return cache.prepareReply(reply, key, () => JSON.stringify(buildBody(publication)));
}

export function describeResponses(bodySchema: z.ZodType): FastifySchema["response"] {
  return { 200: bodySchema, default: apiErrorSchema };
}
