import { queryStockDetail, securityCodeSchema, stockDetailSchema } from "@lotwise/core";
import { z } from "zod";
import { HttpError } from "../errors";
import { describeResponses, prepareCachedReply, type RouteContext } from "./routeContext";

const schema = {
  summary: "30 trading days of quotes, flows, lending and scores, with dividends and statistics",
  params: z.object({ code: securityCodeSchema }),
  response: describeResponses(stockDetailSchema),
};

export function addStockRoutes(context: RouteContext): void {
  context.app.get<{ Params: { code: string } }>("/v1/stocks/:code", { schema }, ({ params: { code } }, reply) =>
    prepareCachedReply(context, reply, code, ({ snapshot, history }) => {
      const detail = queryStockDetail(snapshot, history, code);
      if (!detail) throw new HttpError(404, `No security has code ${code}`);
      return detail;
    }),
  );
}
