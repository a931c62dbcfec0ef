import { gunzipSync } from "node:zlib";
import * as core from "@lotwise/core";
import { buildTestHistory } from "@lotwise/core/testing";
import { pino } from "pino";
import { describe, expect, test } from "vitest";
import { buildPublication, createTestApp, PUBLICATION } from "./testing/testApp";

const SCHEMAS_BY_URL = {
  "/v1/meta": core.metaSchema,
  "/v1/snapshot": core.publishedSnapshotSchema,
  "/v1/rankings": core.createListSchema(core.rankingRowSchema),
  "/v1/lending": core.createListSchema(core.lendingRowSchema),
  "/v1/dividends/yield": core.createListSchema(core.yieldRowSchema),
  "/v1/dividends/schedule": core.createListSchema(core.scheduleRowSchema),
  "/v1/search?q=2330": core.createListSchema(core.searchRowSchema),
  "/v1/watch-summary?codes=2330": core.createListSchema(core.watchRowSchema),
  "/v1/market": core.marketOverviewSchema,
  "/v1/stocks/2330": core.publishedStockDetailSchema,
  "/v1/screen": core.screenResultSchema,
  "/v1/screen/backtest": core.backtestSchema,
};

const { sendRequest, getJson } = await createTestApp();

test.each(Object.entries(SCHEMAS_BY_URL))(
  "%s has exactly the fields of its schema, and the publication's id",
  async (url, schema) => {
    const body = await getJson(url);

    expect(body).toEqual({ ...schema.parse(body), publicationId: "abc" });
  },
);

test.each([
  "/v1/rankings?group=&period=&market=&priceMin=&priceMax=&date=",
  "/v1/rankings?priceMin=１００&priceMax=1,000",
  "/v1/watch-summary?codes=２３３０，%208888,",
  "/v1/screen",
])("%s finds the only stock", async (url) => {
  expect((await getJson(url)).rows).toMatchObject([{ code: "2330" }]);
});

test("meta names the reports that the publication lacks", async () => {
  const history = buildTestHistory([{}], { dayCount: 2, editDay: (records) => records.margins.pop() });
  const app = await createTestApp({ publication: await buildPublication(history) });
  const dates = ["2026-12-08", "2026-12-09"];

  expect(await app.getJson("/v1/meta")).toMatchObject({
    recentDates: dates,
    missingReports: expect.arrayContaining([{ kind: "margins", market: "OTC", status: "MISSING", dates }]),
  });
});

test("the log of a failed request has no address or query string", async () => {
  const lines = [];
  const app = await createTestApp({
    publication: { ...PUBLICATION, snapshot: {} },
    logger: pino({}, { write: (line) => lines.push(line) }),
  });

  await app.sendRequest("/v1/watch-summary?codes=00631L", { remoteAddress: "203.0.113.1" });

  expect(lines).toEqual([expect.not.stringMatching(/00631L|203\.0\.113/)]);
});

describe("caching and compression", () => {
  test.each(["gzip", "identity"])("a matching ETag gives 304 to a client that accepts %s", async (encoding) => {
    const { etag } = (await sendRequest("/v1/rankings")).headers;
    const headers = { "if-none-match": etag, "accept-encoding": encoding };

    expect(await sendRequest("/v1/rankings", { headers })).toMatchObject({ statusCode: 304, body: "" });
  });

  test("a client that accepts gzip gets it", async () => {
    const { rawPayload } = await sendRequest("/v1/snapshot", { headers: { "accept-encoding": "br, gzip" } });

    expect(JSON.parse(gunzipSync(rawPayload).toString()).dataDate).toBe("2026-12-09");
  });

  test("a new publication replaces cached responses", async () => {
    const app = await createTestApp();
    await app.sendRequest("/v1/rankings");

    app.market.publication = await buildPublication(buildTestHistory([{ foreign: [3000] }]), { publicationId: "next" });

    expect(await app.getJson("/v1/rankings")).toMatchObject({ publicationId: "next", rows: [{ netShares: 3000 }] });
  });
});

describe("before the first publication", async () => {
  const app = await createTestApp({ publication: null });

  test("meta answers with nulls", async () => {
    expect(await app.getJson("/v1/meta")).toMatchObject({ lastDataDate: null, publicationId: null, recentDates: [] });
  });

  test.each(["/health", "/v1/rankings", "/v1/snapshot"])("%s answers 503", async (url) => {
    expect((await app.sendRequest(url)).statusCode).toBe(503);
  });
});

describe("the OpenAPI reference", async () => {
  const { paths } = await getJson("/docs/json");

  function findMetricSchema(metric) {
    const { conditions } = paths["/v1/screen"].post.requestBody.content["application/json"].schema.properties;
    return conditions.items.oneOf.at(-1).oneOf.find(({ properties }) => properties.metric.enum[0] === metric);
  }

  test("lists every route", () => {
    const expectedPaths = Object.keys(SCHEMAS_BY_URL).map((url) => url.split("?")[0].replace("2330", "{code}"));

    expect(Object.keys(paths).sort()).toEqual(["/health", ...expectedPaths].sort());
  });

  test("has a condition for every screener metric", () => {
    expect(core.SCREENER_METRIC_IDS.filter((metric) => !findMetricSchema(metric))).toEqual([]);
  });

  test("lists the days that a metric's definition allows", () => {
    expect(findMetricSchema("highGapPct").properties.days.enum).toEqual([20, 60]);
  });
});
