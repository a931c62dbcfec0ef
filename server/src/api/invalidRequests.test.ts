import { describe, expect, test } from "vitest";
import { createTestApp, POST_URLS, SCREEN } from "./testing/testApp";

const { sendRequest, getJson } = await createTestApp({ environment: { BACKTEST_RATE_LIMIT_PER_MINUTE: "1000" } });

function buildBadRequest(fieldPath) {
  return { statusCode: 400, error: "Bad Request", message: expect.stringMatching(new RegExp(`^${fieldPath}[ /]`)) };
}

test.each([
  ["a period of 2 days", "period", "/v1/rankings?period=2"],
  ["a minimum price above the maximum", "priceMin", "/v1/rankings?priceMin=100&priceMax=50"],
  ["an unknown lending key", "sort", "/v1/lending?sort=close"],
  ["February 30", "from", "/v1/dividends/schedule?from=2026-02-30"],
  ["a chart of 251 days", "chartDays", "/v1/stocks/2330?chartDays=251"],
  ["a search of 41 characters", "q", `/v1/search?q=${"a".repeat(41)}`],
  ["a list of 201 codes", "codes", `/v1/watch-summary?codes=${"2330,".repeat(201)}`],
])("%s gives a 400 that names %s", async (_input, parameter, url) => {
  expect(await getJson(url)).toEqual(buildBadRequest(`querystring/${parameter}`));
});

test.each([
  "/v1/snapshot?date=",
  "/v1/rankings?priceMin=",
  "/v1/lending?sort=",
  "/v1/dividends/yield?limit=",
  "/v1/dividends/schedule?to=",
  "/v1/search?limit=",
  "/v1/watch-summary?codes=!",
  "/v1/market?period=",
  "/v1/stocks/",
  "/v1/stocks/2330?chartDays=",
])("%s followed by a malformed value gives 400", async (prefix) => {
  const values = ["%", "%00", "-1", "1e+999", "__proto__", "';--"];

  const responses = await Promise.all(values.map((value) => sendRequest(prefix + value)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([400, 400, 400, 400, 400, 400]);
});

test("an unknown code gives 404", async () => {
  expect(await getJson("/v1/stocks/8888")).toEqual({
    statusCode: 404,
    error: "Not Found",
    message: "No security has code 8888",
  });
});

test("a method that the route lacks gives a 404 that refers to /docs", async () => {
  expect(await getJson("/v1/rankings", { method: "POST" })).toMatchObject({
    statusCode: 404,
    message: "No route has this method and path; /docs lists the routes",
  });
});

describe.each(POST_URLS)("POST %s", (url) => {
  const RETURN_CONDITION = { type: "METRIC", metric: "returnPct", days: 5, min: 10 };

  test.each([
    ["6 days out of 4", "n", { type: "N_OF_M_BUY", n: 6, m: 4 }],
    ["a streak of 1 day", "n", { type: "CONSEC_BUY", n: 1 }],
    ["a streak of 21 days", "n", { type: "CONSEC_SELL", n: 21 }],
    ["an amount of 0", "amount", { type: "CUM_AMOUNT", amount: 0, days: 1 }],
    ["a score of 101", "score", { type: "MIN_SCORE", score: 101 }],
    ["an unknown type", "type", { type: "RSI" }],
    ["a metric without a bound", "min", { ...RETURN_CONDITION, min: null }],
    ["a minimum above the maximum", "min", { ...RETURN_CONDITION, max: 5 }],
    ["text as a bound", "max", { ...RETURN_CONDITION, max: "high" }],
    ["an unknown metric", "metric", { ...RETURN_CONDITION, metric: "rsi" }],
    ["days that the metric lacks", "days", { ...RETURN_CONDITION, days: 3 }],
    ["a metric without its days", "days", { ...RETURN_CONDITION, days: undefined }],
    ["an unknown group", "group", { ...RETURN_CONDITION, metric: "netAmount", group: "BANK" }],
  ])("%s gives a 400 that names %s", async (_input, field, condition) => {
    const body = { logic: "AND", conditions: [{ type: "ALL_THREE" }, condition] };

    expect(await getJson(url, { body })).toEqual(buildBadRequest(`body/conditions/1/${field}`));
  });

  test.each([0, 11])("a screen of %d conditions gives a 400 that names conditions", async (conditionCount) => {
    const body = { logic: "AND", conditions: Array(conditionCount).fill({ type: "ALL_THREE" }) };

    expect(await getJson(url, { body })).toEqual(buildBadRequest("body/conditions"));
  });

  test.each([
    ["an empty body", ""],
    ["unfinished JSON", "{"],
    ["null", "null"],
    ["a __proto__ key", '{"__proto__":{}}'],
    ["8,000 nested arrays", "[".repeat(8000) + "]".repeat(8000)],
  ])("%s gives 400", async (_input, body) => {
    expect((await sendRequest(url, { body, headers: { "content-type": "application/json" } })).statusCode).toBe(400);
  });

  test("a body over 16 KB gives 413", async () => {
    expect((await sendRequest(url, { body: { ...SCREEN, padding: "x".repeat(16_384) } })).statusCode).toBe(413);
  });
});
