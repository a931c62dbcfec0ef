import {
  createListSchema,
  lendingQuerySchema,
  lendingRowSchema,
  marketOverviewSchema,
  marketQuerySchema,
  queryDividendSchedule,
  queryDividendYields,
  queryLending,
  queryMarketOverview,
  queryRankings,
  querySearch,
  queryWatchSummary,
  rankingRowSchema,
  rankingsQuerySchema,
  scheduleQuerySchema,
  scheduleRowSchema,
  searchQuerySchema,
  searchRowSchema,
  type Snapshot,
  watchRowSchema,
  watchSummaryQuerySchema,
  yieldQuerySchema,
  yieldRowSchema,
} from "@lotwise/core";
import type { FastifyReply } from "fastify";
import { describeResponses, requirePublication, type RouteContext, sendCachedResponse } from "./routeContext";

const SCHEMAS = {
  rankings: {
    summary: "Net buying or selling of one group over a period",
    querystring: rankingsQuerySchema,
    response: describeResponses(createListSchema(rankingRowSchema)),
  },
  lending: {
    summary: "Securities lending and margin figures, sorted by one of 18 keys",
    querystring: lendingQuerySchema,
    response: describeResponses(createListSchema(lendingRowSchema)),
  },
  market: {
    summary: "Official totals, indices and futures positions of 20 days, and net amounts by industry",
    querystring: marketQuerySchema,
    response: describeResponses(marketOverviewSchema),
  },
  yields: {
    summary: "One year of cash dividends over the close, highest first",
    querystring: yieldQuerySchema,
    response: describeResponses(createListSchema(yieldRowSchema)),
  },
  schedule: {
    summary: "Ex-dividend events, from one year before the data date onward",
    querystring: scheduleQuerySchema,
    response: describeResponses(createListSchema(scheduleRowSchema)),
  },
  search: {
    summary: "Securities by code, or by short, former, full or English name",
    querystring: searchQuerySchema,
    response: describeResponses(createListSchema(searchRowSchema)),
  },
  watchSummary: {
    summary: "Flows, scores and markers of up to 200 comma-separated codes",
    querystring: watchSummaryQuerySchema,
    response: describeResponses(createListSchema(watchRowSchema)),
  },
};

export function addListRoutes({ app, market, cache, datedSnapshots }: RouteContext): void {
  /** Runs the query on the snapshot of `date`, or on the latest. */
  async function sendList(reply: FastifyReply, runQuery: (snapshot: Snapshot) => object, date?: string): Promise<void> {
    const publication = requirePublication(market);
    if (date === undefined) return sendCachedResponse(reply, cache, publication, () => runQuery(publication.snapshot));

    // Outside the queue of `cache`, so that other lists do not wait while the snapshot is built.
    const encodedSnapshot = await datedSnapshots.getEncodedSnapshot(reply, publication, date);
    return sendCachedResponse(reply, cache, publication, async () =>
      runQuery(await datedSnapshots.parseSnapshot(encodedSnapshot)),
    );
  }

  app.get("/v1/rankings", { schema: SCHEMAS.rankings }, ({ query }, reply) =>
    sendList(reply, (snapshot) => queryRankings(snapshot, query), query.date),
  );
  app.get("/v1/lending", { schema: SCHEMAS.lending }, ({ query }, reply) =>
    sendList(reply, (snapshot) => queryLending(snapshot, query), query.date),
  );
  app.get("/v1/market", { schema: SCHEMAS.market }, ({ query }, reply) =>
    sendList(reply, (snapshot) => queryMarketOverview(snapshot, query), query.date),
  );
  app.get("/v1/dividends/yield", { schema: SCHEMAS.yields }, ({ query }, reply) =>
    sendList(reply, (snapshot) => queryDividendYields(snapshot, query)),
  );
  app.get("/v1/dividends/schedule", { schema: SCHEMAS.schedule }, ({ query }, reply) =>
    sendList(reply, (snapshot) => queryDividendSchedule(snapshot, query)),
  );
  app.get("/v1/search", { schema: SCHEMAS.search }, ({ query }, reply) =>
    sendList(reply, (snapshot) => querySearch(snapshot, query)),
  );
  app.get("/v1/watch-summary", { schema: SCHEMAS.watchSummary }, ({ query }, reply) =>
    sendList(reply, (snapshot) => queryWatchSummary(snapshot, query)),
  );
}
