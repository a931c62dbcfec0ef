import {
  publishedStockDetailSchema,
  queryStockDetail,
  securityCodeSchema,
  stockDetailQuerySchema,
} from "@lotwise/core";
import { z } from "zod";
import { HttpError } from "../errors";
import { describeResponses, requirePublication, type RouteContext, sendCachedResponse } from "./routeContext";

const schema = {
  summary: "30 trading days of one security's figures, a chart of up to 250 days, dividends, holders and revenue",
  params: z.object({ code: securityCodeSchema }),
  querystring: stockDetailQuerySchema,
  response: describeResponses(publishedStockDetailSchema.omit({ publicationId: true })),
};

export function addStockRoutes({ app, market, cache }: RouteContext): void {
  app.get("/v1/stocks/:code", { schema }, ({ params: { code }, query }, reply) => {
    const publication = requirePublication(market);
    return sendCachedResponse(reply, cache, publication, () => {
      const detail = queryStockDetail(publication.snapshot, publication.history, code, query);
      if (!detail) throw new HttpError(404, `No security has code ${code}`);
      return { edition: publication.edition, ...detail };
    });
  });
}
