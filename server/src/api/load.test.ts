import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import { describe, expect, onTestFinished, test } from "vitest";
import { createTestApp, PUBLICATION, SCREEN } from "./testing/testApp";

const FLOOD_REQUEST_COUNT = 590;
const OTHER_CLIENT = { remoteAddress: "203.0.113.1", headers: { "accept-encoding": "gzip" } };
/** Ends a backtest that never yields, so that its test fails and does not hang. */
const MAX_BACKTEST_DURATION_MS = 10_000;

describe("while one client sends 590 distinct lending requests", () => {
  /** Returns the responses to the flood, and how many of its lists were sent before the response to `url`. */
  async function sendFlood(url = "/v1/meta") {
    const { sendRequest } = await createTestApp();
    let sentListCount = 0;
    const flood = Array.from({ length: FLOOD_REQUEST_COUNT }, async (_, index) => {
      const response = await sendRequest(`/v1/lending?limit=${index + 1}`);
      if (response.statusCode === 200) sentListCount += 1;
      return response;
    });
    const { statusCode } = await sendRequest(url, OTHER_CLIENT);
    return { statusCode, earlierListCount: sentListCount, responses: await Promise.all(flood) };
  }

  test.each(["/v1/meta", "/v1/snapshot", "/v1/snapshot?date=2026-12-08", "/v1/stocks/2330"])(
    "another client's %s does not wait for them",
    async (url) => {
      const { statusCode, earlierListCount } = await sendFlood(url);

      expect(statusCode).toBe(200);
      expect(earlierListCount).toBeLessThan(32);
    },
  );

  test("those beyond 64 get a 429 with Retry-After", async () => {
    const { responses } = await sendFlood();

    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(64);
    expect(responses.at(-1)).toMatchObject({ statusCode: 429, headers: { "retry-after": "2" } });
  });
});

test("a queue that 256 clients have filled gives a 503 with Retry-After", async () => {
  const { sendRequest } = await createTestApp();

  const responses = await Promise.all(
    Array.from({ length: 257 }, (_, index) =>
      sendRequest(`/v1/lending?limit=${index + 1}`, { remoteAddress: `2001:db8:${index}::1` }),
    ),
  );

  expect(responses.filter(({ statusCode }) => statusCode !== 200)).toMatchObject([
    { statusCode: 503, headers: { "retry-after": "2" } },
  ]);
});

test("failed requests do not count against a client's share of the queue", async () => {
  const { sendRequest } = await createTestApp();
  await Promise.all(Array.from({ length: 64 }, () => sendRequest("/v1/stocks/8888")));

  expect((await sendRequest("/v1/stocks/2330")).statusCode).toBe(200);
});

describe("backtests", () => {
  /** Each backtest on this server repeats one security until `finishBacktests` is called. */
  async function startSlowServer() {
    const counts = { started: 0, finished: 0 };
    let endTime = Date.now() + MAX_BACKTEST_DURATION_MS;
    function* repeatSecurity() {
      counts.started += 1;
      while (Date.now() < endTime) yield PUBLICATION.tradableMarket.securities[0];
      counts.finished += 1;
    }
    const tradableMarket = { ...PUBLICATION.tradableMarket, securities: { [Symbol.iterator]: repeatSecurity } };
    const { app, sendRequest } = await createTestApp({ publication: { ...PUBLICATION, tradableMarket } });
    const responses = [];
    app.server.on("request", (_request, response) => responses.push(response));
    const origin = await app.listen({ host: "127.0.0.1", port: 0 });
    const finishBacktests = () => (endTime = 0);
    onTestFinished(async () => {
      finishBacktests();
      await app.close();
    });

    /** Resolves, once the server has read the request, to a function that disconnects the client. */
    async function connectClient(screen) {
      const index = responses.length;
      const options = { method: "POST", headers: { "content-type": "application/json" }, agent: false };
      const request = sendHttpRequest(`${origin}/v1/screen/backtest`, options).end(JSON.stringify(screen));
      await expect.poll(() => responses[index]?.req.readableEnded).toBe(true);
      return async () => {
        request.once("error", () => undefined).destroy();
        await once(responses[index], "close");
      };
    }

    return { counts, sendRequest, connectClient, finishBacktests };
  }

  test.each(["/v1/meta", "/v1/stocks/2330"])("%s is answered while a backtest runs", async (url) => {
    const { counts, sendRequest } = await startSlowServer();
    void sendRequest("/v1/screen/backtest");
    await expect.poll(() => counts.started).toBe(1);

    const { statusCode } = await sendRequest(url);

    expect({ statusCode, ...counts }).toEqual({ statusCode: 200, started: 1, finished: 0 });
  });

  test("a running backtest stops when its client disconnects", async () => {
    const { counts, sendRequest, connectClient, finishBacktests } = await startSlowServer();
    const disconnect = await connectClient({ ...SCREEN, market: "OTC" });
    await expect.poll(() => counts.started).toBe(1);

    await disconnect();
    finishBacktests();
    await sendRequest("/v1/screen/backtest");

    expect(counts).toEqual({ started: 2, finished: 1 });
  });

  test("a queued backtest never starts when its client has disconnected", async () => {
    const { counts, sendRequest, connectClient, finishBacktests } = await startSlowServer();
    await connectClient({ ...SCREEN, market: "LISTED" });
    const disconnect = await connectClient({ ...SCREEN, market: "OTC" });

    await disconnect();
    finishBacktests();
    await sendRequest("/v1/screen/backtest");

    expect(counts).toEqual({ started: 2, finished: 2 });
  });

  test("a client gets its result when another client with the same screen disconnects", async () => {
    const { sendRequest, connectClient, finishBacktests } = await startSlowServer();
    const disconnect = await connectClient(SCREEN);
    const response = sendRequest("/v1/screen/backtest", OTHER_CLIENT);

    await disconnect();
    finishBacktests();

    expect((await response).statusCode).toBe(200);
  });

  test("simultaneous requests with the same screen run one backtest", async () => {
    const { counts, sendRequest, finishBacktests } = await startSlowServer();
    finishBacktests();

    await Promise.all([sendRequest("/v1/screen/backtest"), sendRequest("/v1/screen/backtest", OTHER_CLIENT)]);

    expect(counts.started).toBe(1);
  });
});
