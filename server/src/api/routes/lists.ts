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
import type { z } from "zod";
import { describeResponses, prepareCachedReply, type RouteContext } from "./routeContext";

interface ListRoute<Query, Body> {
  summary: string;
  querySchema: z.ZodType<Query>;
  bodySchema: z.ZodType<Body>;
  runQuery: (snapshot: Snapshot, query: Query) => Body;
}

export function addListRoutes(context: RouteContext): void {
  function addRoute<Query, Body extends object>(url: string, route: ListRoute<Query, Body>): void {
    const schema = {
      summary: route.summary,
      querystring: route.querySchema,
      response: describeResponses(route.bodySchema),
    };
    context.app.get(url, { schema }, ({ query }, reply) =>
      prepareCachedReply(context, reply, query, ({ snapshot }) => route.runQuery(snapshot, query as Query)),
    );
  }

  addRoute("/v1/rankings", {
    summary: "Net buying or selling of one group over a period",
    querySchema: rankingsQuerySchema,
    bodySchema: createListSchema(rankingRowSchema),
    runQuery: queryRankings,
  });
  addRoute("/v1/lending", {
    summary: "Securities lending and margin figures, sorted by one of 18 keys",
    querySchema: lendingQuerySchema,
    bodySchema: createListSchema(lendingRowSchema),
    runQuery: queryLending,
  });
  addRoute("/v1/dividends/yield", {
    summary: "One year of cash dividends over the close, highest first",
    querySchema: yieldQuerySchema,
    bodySchema: createListSchema(yieldRowSchema),
    runQuery: queryDividendYields,
  });
  addRoute("/v1/dividends/schedule", {
    summary: "Ex-dividend events, from one year before the data date onward",
    querySchema: scheduleQuerySchema,
    bodySchema: createListSchema(scheduleRowSchema),
    runQuery: queryDividendSchedule,
  });
  addRoute("/v1/search", {
    summary: "Securities by code or name",
    querySchema: searchQuerySchema,
    bodySchema: createListSchema(searchRowSchema),
    runQuery: querySearch,
  });
  addRoute("/v1/watch-summary", {
    summary: "Flows, scores and markers of up to 200 comma-separated codes",
    querySchema: watchSummaryQuerySchema,
    bodySchema: createListSchema(watchRowSchema),
    runQuery: queryWatchSummary,
  });
  addRoute("/v1/market", {
    summary: "Official market totals of 20 days, and net amounts by industry",
    querySchema: marketQuerySchema,
    bodySchema: marketOverviewSchema,
    runQuery: queryMarketOverview,
  });
}
