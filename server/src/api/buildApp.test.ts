import { setImmediate } from "node:timers/promises";
import { gunzipSync } from "node:zlib";
import * as core from "@lotwise/core";
import { buildDividend, buildTestHistory } from "@lotwise/core/testing";
import { pino } from "pino";
import { describe, expect, test } from "vitest";
import { parseConfig } from "../config";
import { INITIAL_PIPELINE_STATE } from "../database/pipelineState";
import { buildApp } from "./buildApp";

const history = buildTestHistory([{ foreign: [1000, 2000], netSold: [0] }], {
  dividends: [buildDividend("2026-12-10", 7)],
});
const snapshot = core.buildSnapshot(history);
const PUBLICATION = {
  publicationId: "abc",
  edition: "FINAL",
  publishedAt: new Date(0),
  history,
  snapshot,
  snapshotJson: JSON.stringify(core.serializeSnapshot(snapshot, "abc", "FINAL")),
};
const SCREEN = { logic: "AND", conditions: [{ type: "CONSEC_BUY", n: 2, group: null, m: null }] };
const POST_URLS = ["/v1/screen", "/v1/screen/backtest"];

const SCHEMAS_BY_URL = {
  "/v1/meta": core.metaSchema,
  "/v1/snapshot": core.serializedSnapshotSchema,
  "/v1/rankings": core.createListSchema(core.rankingRowSchema),
  "/v1/lending": core.createListSchema(core.lendingRowSchema),
  "/v1/dividends/yield": core.createListSchema(core.yieldRowSchema),
  "/v1/dividends/schedule": core.createListSchema(core.scheduleRowSchema),
  "/v1/search?q=2330": core.createListSchema(core.searchRowSchema),
  "/v1/watch-summary?codes=2330": core.createListSchema(core.watchRowSchema),
  "/v1/market": core.marketOverviewSchema,
  "/v1/stocks/2330": core.stockDetailSchema,
  "/v1/screen": core.createListSchema(core.screenRowSchema),
  "/v1/screen/backtest": core.backtestSchema,
};

async function createApp({ publication = PUBLICATION, environment = {}, logger = pino({ level: "silent" }) } = {}) {
  const market = { publication, pipelineState: INITIAL_PIPELINE_STATE, calendar: history.calendar, revision: 0 };
  const config = parseConfig({ DATABASE_URL: "postgres://unused", ...environment });
  const app = await buildApp({ config, market, logger, clock: () => new Date("2026-12-09T23:00+08:00") });
  const sendRequest = (url, options = {}) =>
    app.inject({ url, ...(POST_URLS.includes(url) && { method: "POST", body: SCREEN }), ...options });
  return { market, sendRequest };
}

const { sendRequest } = await createApp({ environment: { BACKTEST_RATE_LIMIT_PER_MINUTE: "1000" } });

describe("responses", () => {
  test.each(Object.entries(SCHEMAS_BY_URL))("%s has exactly the fields of its schema", async (url, schema) => {
    const body = (await sendRequest(url)).json();

    expect(schema.parse(body)).toEqual(body);
  });

  test.each([
    "/v1/rankings?group=&period=&market=&priceMin=&priceMax=",
    "/v1/rankings?priceMin=１００&priceMax=1,000",
    "/v1/watch-summary?codes=２３３０，%208888,",
    "/v1/screen",
  ])("%s finds the stock", async (url) => {
    expect((await sendRequest(url)).json().rows).toMatchObject([{ code: "2330" }]);
  });

  test("a matching ETag gives 304", async () => {
    const { etag } = (await sendRequest("/v1/rankings")).headers;

    expect((await sendRequest("/v1/rankings", { headers: { "if-none-match": etag } })).statusCode).toBe(304);
  });

  test("a client that accepts gzip gets it", async () => {
    const { rawPayload } = await sendRequest("/v1/snapshot", { headers: { "accept-encoding": "br, gzip" } });

    expect(gunzipSync(rawPayload).toString()).toBe(PUBLICATION.snapshotJson);
  });

  test("a new publication replaces cached responses", async () => {
    const app = await createApp();
    await app.sendRequest("/v1/rankings");

    app.market.publication = {
      ...PUBLICATION,
      publicationId: "next",
      snapshot: { ...snapshot, dataDate: "2026-12-10" },
    };

    expect((await app.sendRequest("/v1/rankings")).json().dataDate).toBe("2026-12-10");
  });

  test("the OpenAPI reference lists every route", async () => {
    const expectedPaths = Object.keys(SCHEMAS_BY_URL).map((url) => url.split("?")[0].replace("2330", "{code}"));

    expect(Object.keys((await sendRequest("/docs/json")).json().paths).sort()).toEqual(
      ["/health", ...expectedPaths].sort(),
    );
  });

  test("meta is answered while a backtest runs", async () => {
    const app = await createApp();
    await app.sendRequest("/v1/meta");
    const backtest = app.sendRequest("/v1/screen/backtest").then(() => "backtest");
    await setImmediate();

    expect(await Promise.race([backtest, app.sendRequest("/v1/meta").then(() => "meta")])).toBe("meta");
  });
});

describe("before the first publication", () => {
  test("meta answers with nulls", async () => {
    const app = await createApp({ publication: null });

    expect((await app.sendRequest("/v1/meta")).json()).toMatchObject({ lastDataDate: null, publicationId: null });
  });

  test.each(["/health", "/v1/rankings", "/v1/snapshot"])("%s answers 503", async (url) => {
    const app = await createApp({ publication: null });

    expect((await app.sendRequest(url)).statusCode).toBe(503);
  });
});

describe("invalid requests", () => {
  test.each([
    ["/v1/rankings?period=2", "period"],
    ["/v1/rankings?priceMin=100&priceMax=50", "priceMin"],
    ["/v1/lending?sort=close", "sort"],
    ["/v1/dividends/schedule?from=2026-02-30", "from"],
    [`/v1/search?q=${"a".repeat(41)}`, "q"],
    [`/v1/watch-summary?codes=${"2330,".repeat(201)}`, "codes"],
  ])("case %# gives a 400 that names its parameter", async (url, parameter) => {
    expect((await sendRequest(url)).json()).toEqual({
      statusCode: 400,
      error: "Bad Request",
      message: expect.stringContaining(`querystring/${parameter}`),
    });
  });

  test.each([
    [[{ type: "N_OF_M_BUY", n: 6, m: 4 }], "conditions/0/n"],
    [[{ type: "CONSEC_BUY", n: 1 }], "conditions/0/n"],
    [[{ type: "CONSEC_SELL", n: 21 }], "conditions/0/n"],
    [[{ type: "CUM_AMOUNT", amount: 0, days: 1 }], "conditions/0/amount"],
    [[{ type: "MIN_SCORE", score: 101 }], "conditions/0/score"],
    [[], "conditions"],
    [Array(11).fill({ type: "ALL_THREE" }), "conditions"],
  ])("screen %# is rejected at its field", async (conditions, path) => {
    expect((await sendRequest("/v1/screen", { body: { logic: "AND", conditions } })).json().message).toContain(
      `body/${path} `,
    );
  });

  test("an unknown code gives 404", async () => {
    expect((await sendRequest("/v1/stocks/8888")).json()).toEqual({
      statusCode: 404,
      error: "Not Found",
      message: "No security has code 8888",
    });
  });

  test.each(POST_URLS)("%s gives 413 for a body over 16 KB", async (url) => {
    expect((await sendRequest(url, { body: { ...SCREEN, padding: "x".repeat(16_384) } })).statusCode).toBe(413);
  });

  const MALFORMED_VALUES = ["%", "%00", "-1", "1e999", "__proto__", "';--", "9".repeat(5000)];
  const isClientError = ({ statusCode }) => statusCode >= 400 && statusCode < 500;

  test.each([
    "/v1/rankings?priceMin=",
    "/v1/lending?sort=",
    "/v1/dividends/yield?limit=",
    "/v1/dividends/schedule?to=",
    "/v1/search?limit=",
    "/v1/watch-summary?codes=!",
    "/v1/market?period=",
    "/v1/stocks/",
  ])("%s with malformed values gives a 4xx", async (prefix) => {
    const responses = await Promise.all(MALFORMED_VALUES.map((value) => sendRequest(prefix + value)));

    expect(responses.filter(isClientError)).toHaveLength(MALFORMED_VALUES.length);
  });

  test.each([...Object.keys(SCHEMAS_BY_URL), "/health"])("POST %s with malformed bodies gives a 4xx", async (url) => {
    const bodies = [
      "",
      "{",
      "null",
      "[]",
      '{"__proto__":{}}',
      "[".repeat(8000) + "]".repeat(8000),
      "0".repeat(1_000_000),
    ];

    const responses = await Promise.all(
      bodies.map((body) => sendRequest(url, { method: "POST", body, headers: { "content-type": "application/json" } })),
    );

    expect(responses.filter(isClientError)).toHaveLength(bodies.length);
  });
});

describe("rate limits", () => {
  const environment = { RATE_LIMIT_PER_MINUTE: "1" };

  async function getSecondStatus(app, forwardedAddresses) {
    await app.sendRequest("/v1/meta", { headers: { "x-forwarded-for": forwardedAddresses[0] } });
    return (await app.sendRequest("/v1/meta", { headers: { "x-forwarded-for": forwardedAddresses[1] } })).statusCode;
  }

  test("clients behind a trusted proxy have separate limits", async () => {
    const app = await createApp({ environment: { ...environment, TRUSTED_PROXIES: "127.0.0.1" } });

    expect(await getSecondStatus(app, ["203.0.113.1", "203.0.113.2"])).toBe(200);
  });

  test("an address that a client adds before its own is ignored", async () => {
    const app = await createApp({ environment: { ...environment, TRUSTED_PROXIES: "127.0.0.1" } });

    expect(await getSecondStatus(app, ["203.0.113.1", "203.0.113.2, 203.0.113.1"])).toBe(429);
  });

  test("X-Forwarded-For is ignored without a trusted proxy", async () => {
    expect(await getSecondStatus(await createApp({ environment }), ["203.0.113.1", "203.0.113.2"])).toBe(429);
  });

  test("a cacheable response has no client's counters", async () => {
    const { headers } = await (await createApp()).sendRequest("/v1/meta");

    expect(Object.keys(headers).filter((name) => name.startsWith("x-ratelimit"))).toEqual([]);
  });

  test("backtests have their own limit", async () => {
    const app = await createApp({ environment: { BACKTEST_RATE_LIMIT_PER_MINUTE: "1" } });
    await app.sendRequest("/v1/screen/backtest");

    const responses = [await app.sendRequest("/v1/screen/backtest"), await app.sendRequest("/v1/screen")];

    expect(responses).toMatchObject([{ statusCode: 429 }, { statusCode: 200 }]);
  });
});

test("the log of a failed request has no address or query string", async () => {
  const lines = [];
  const app = await createApp({
    publication: { ...PUBLICATION, snapshot: {} },
    logger: pino({}, { write: (line) => lines.push(line) }),
  });

  await app.sendRequest("/v1/watch-summary?codes=00631L", { remoteAddress: "203.0.113.1" });

  expect(lines).toEqual([expect.not.stringMatching(/00631L|203\.0\.113/)]);
});
