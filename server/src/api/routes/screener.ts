import {
  backtestSchema,
  limitQuerySchema,
  queryScreen,
  runBacktest,
  screenResultSchema,
  screenSchema,
} from "@lotwise/core";
import { runInSlices } from "../../runInSlices";
import { ResponseCache } from "../ResponseCache";
import { describeResponses, requirePublication, type RouteContext, sendCachedResponse } from "./routeContext";

/** A longer queue would outlast the app's 10-second timeout. */
const BACKTEST_CACHE_LIMITS = { maxMegabytes: 16, maxTaskCount: 16, maxTaskCountPerClient: 8 };

export function addScreenRoute({ app, market, cache }: RouteContext): void {
  const schema = {
    summary: "Securities that match a screen, highest score first",
    querystring: limitQuerySchema,
    body: screenSchema,
    response: describeResponses(screenResultSchema),
  };
  app.post("/v1/screen", { schema }, ({ body, query }, reply) => {
    const publication = requirePublication(market);
    return sendCachedResponse(reply, cache, publication, () =>
      queryScreen(publication.snapshot, publication.previousSnapshot, body, query.limit),
    );
  });
}

export function addBacktestRoute({ app, market }: RouteContext, requestsPerMinute: number): void {
  const cache = new ResponseCache(BACKTEST_CACHE_LIMITS);
  const options = {
    schema: {
      summary: "Returns of a screen's past matches against the tradable stocks, with a verdict per holding period",
      body: screenSchema,
      response: describeResponses(backtestSchema),
    },
    config: { rateLimit: { max: requestsPerMinute } },
  };
  app.post("/v1/screen/backtest", options, ({ body }, reply) => {
    const publication = requirePublication(market);
    return sendCachedResponse(reply, cache, publication, (signal) =>
      runInSlices(runBacktest(publication.tradableMarket, body), signal),
    );
  });
}
