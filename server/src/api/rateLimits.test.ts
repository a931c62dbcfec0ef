import { expect, test } from "vitest";
import { createTestApp } from "./testing/testApp";

const environment = { RATE_LIMIT_PER_MINUTE: "1" };

async function getSecondStatus(app, forwardedAddresses) {
  await app.sendRequest("/v1/meta", { headers: { "x-forwarded-for": forwardedAddresses[0] } });
  return (await app.sendRequest("/v1/meta", { headers: { "x-forwarded-for": forwardedAddresses[1] } })).statusCode;
}

test("clients behind a trusted proxy have separate rate limits", async () => {
  const app = await createTestApp({ environment: { ...environment, TRUSTED_PROXIES: "127.0.0.1" } });

  expect(await getSecondStatus(app, ["203.0.113.1", "203.0.113.2"])).toBe(200);
});

test("an address that a client prepends to X-Forwarded-For is ignored", async () => {
  const app = await createTestApp({ environment: { ...environment, TRUSTED_PROXIES: "127.0.0.1" } });

  expect(await getSecondStatus(app, ["203.0.113.1", "203.0.113.2, 203.0.113.1"])).toBe(429);
});

test("X-Forwarded-For is ignored without a trusted proxy", async () => {
  expect(await getSecondStatus(await createTestApp({ environment }), ["203.0.113.1", "203.0.113.2"])).toBe(429);
});

test("a cacheable response has no client's rate-limit counters", async () => {
  const { headers } = await (await createTestApp()).sendRequest("/v1/meta");

  expect(Object.keys(headers).filter((name) => name.startsWith("x-ratelimit"))).toEqual([]);
});

test("backtests have their own rate limit", async () => {
  const app = await createTestApp({ environment: { BACKTEST_RATE_LIMIT_PER_MINUTE: "1" } });
  await app.sendRequest("/v1/screen/backtest");

  const responses = [await app.sendRequest("/v1/screen/backtest"), await app.sendRequest("/v1/screen")];

  expect(responses).toMatchObject([{ statusCode: 429 }, { statusCode: 200 }]);
});
