import {
  type Backtest,
  backtestSchema,
  limitQuerySchema,
  queryScreen,
  runBacktest,
  type Screen,
  screenResultSchema,
  screenSchema,
} from "@lotwise/core";
import { LRUCache } from "lru-cache";
import PQueue from "p-queue";
import { runInSlices } from "../../runInSlices";
import { HttpError } from "../errors";
import { describeResponses, prepareCachedReply, requirePublication, type RouteContext } from "./routeContext";

/** A longer queue would outlast the app's 10-second timeout. */
const MAX_QUEUED_BACKTESTS = 16;
const MAX_CACHED_BACKTESTS = 1000;

export function addScreenRoute(context: RouteContext): void {
  const schema = {
    summary: "Securities that match a screen, highest score first",
    querystring: limitQuerySchema,
    body: screenSchema,
    response: describeResponses(screenResultSchema),
  };
  context.app.post<{ Body: Screen; Querystring: { limit?: number } }>(
    "/v1/screen",
    { schema },
    ({ body, query }, reply) =>
      prepareCachedReply(context, reply, [body, query], ({ snapshot, previousSnapshot }) =>
        queryScreen(snapshot, previousSnapshot, body, query.limit),
      ),
  );
}

export function addBacktestRoute({ app, market }: RouteContext, requestsPerMinute: number): void {
  // One at a time, so that other requests wait for at most one step of one backtest.
  const queue = new PQueue({ concurrency: 1 });
  const results = new LRUCache<string, Promise<Backtest>>({ max: MAX_CACHED_BACKTESTS });
  const options = {
    schema: {
      summary: "Returns after a screen's past signals, against the equal-weighted market",
      body: screenSchema,
      response: describeResponses(backtestSchema),
    },
    config: { rateLimit: { max: requestsPerMinute } },
  };

  app.post<{ Body: Screen }>("/v1/screen/backtest", options, ({ body }) => {
    const { publicationId, tradableMarket } = requirePublication(market);
    const key = JSON.stringify([publicationId, body]);
    let result = results.get(key);
    if (!result) {
      if (queue.size >= MAX_QUEUED_BACKTESTS)
        throw new HttpError(429, `${queue.size} backtests are queued; retry later`);
      result = queue.add(() => runInSlices(runBacktest(tradableMarket, body)));
      results.set(key, result);
    }
    return result;
  });
}
