import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { ExchangeBlockedError } from "./errors";
import { createHttpClient } from "./httpClient";

/** A loopback server that answers with each of `handlers` in turn, then with the last one. */
async function startExchange(handlers, clientOptions = {}) {
  const requestTimes = [];
  const server = createServer((_request, response) => {
    (handlers[requestTimes.length] ?? handlers.at(-1))(response);
    requestTimes.push(performance.now());
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const fetchBody = createHttpClient({
    origin: `http://127.0.0.1:${server.address().port}`,
    requestDelayMs: 0,
    ...clientOptions,
  });
  const sendRequest = async (signal = new AbortController().signal) =>
    String(await fetchBody({ url: "https://exchange.invalid/report" }, signal));
  return { fetchBody, requestTimes, sendRequest };
}

const sendReport = (response) => response.end("report");
const dropConnection = (response) => response.destroy();
const createStatusHandler = (status, headers?) => (response) => response.writeHead(status, headers).end();

test("concurrent requests are sent one at a time, a delay apart", async () => {
  const { requestTimes, sendRequest } = await startExchange([sendReport], { requestDelayMs: 200 });

  await Promise.all([sendRequest(), sendRequest()]);

  expect(requestTimes[1] - requestTimes[0]).toBeGreaterThan(190);
});

test.each([
  ["status 520", (response) => response.writeHead(520).end("{}")],
  ["a single status 403", createStatusHandler(403)],
  ["a busy message", (response) => response.end('{"stat":"系統忙碌中，請稍後再試！"}')],
  ["a connection that drops in the body", (response) => response.write("rep", () => response.destroy())],
  ["a body that stalls", (response) => response.write("rep")],
])("%s is retried", async (_name, sendFailure) => {
  const { sendRequest } = await startExchange([sendFailure, sendReport], { timeoutMs: 1000 });

  expect(await sendRequest()).toBe("report");
});

test("a failing request is attempted three times", async () => {
  const { requestTimes, sendRequest } = await startExchange([(response) => response.writeHead(520).end()]);

  await expect(sendRequest()).rejects.toThrow("520");
  expect(requestTimes).toHaveLength(3);
});

test.each([
  ["a block page", 1, (response) => response.end("<html>FOR SECURITY REASONS</html>")],
  ["the Overrun page of MOPS", 1, (response) => response.end("<html>Overrun</html>")],
  ["an empty 307", 1, createStatusHandler(307)],
  ["status 428", 1, createStatusHandler(428)],
  ["status 429", 1, createStatusHandler(429)],
  ["status 403 with Retry-After", 1, createStatusHandler(403, { "retry-after": "60" })],
  ["status 503 with Retry-After", 1, createStatusHandler(503, { "retry-after": "60" })],
  ["a repeated status 403", 2, createStatusHandler(403)],
  ["a repeatedly dropped connection", 2, dropConnection],
])("%s is a refusal, and the request count is %d", async (_name, requestCount, sendRefusal) => {
  const { requestTimes, sendRequest } = await startExchange([sendRefusal]);

  await expect(sendRequest()).rejects.toThrow(ExchangeBlockedError);
  expect(requestTimes).toHaveLength(requestCount);
});

test.each([
  ["120", 120_000],
  ["99999999", 86_400_000],
  ["Fri, 31 Dec 1999 23:59:59 GMT", null],
  ["soon", null],
])("Retry-After %j gives retryAfterMs %s", async (header, retryAfterMs) => {
  const { sendRequest } = await startExchange([createStatusHandler(429, { "retry-after": header })]);

  await expect(sendRequest()).rejects.toMatchObject({ retryAfterMs });
});

test("a date in Retry-After gives the delay until then", async () => {
  const header = new Date(Date.now() + 3_600_000).toUTCString();
  const { sendRequest } = await startExchange([createStatusHandler(429, { "retry-after": header })]);

  const { retryAfterMs } = await sendRequest().catch((error) => error);

  expect(Math.round(retryAfterMs / 60_000)).toBe(60);
});

test("a long report may contain the words of a block page", async () => {
  const { sendRequest } = await startExchange([(response) => response.end("Overrun".padEnd(100_000))]);

  expect(await sendRequest()).toHaveLength(100_000);
});

function sendEndlessBody(response) {
  response.write(Buffer.alloc(1_000_000), (error) => error ?? sendEndlessBody(response));
}

function sendCompressedZeros(response) {
  response.writeHead(200, { "content-encoding": "gzip" }).end(gzipSync(Buffer.alloc(21_000_000)));
}

test.each([
  ["an endless body", sendEndlessBody],
  ["a small body that decompresses to 21 MB", sendCompressedZeros],
])("%s is rejected at the size limit without a retry", async (_name, sendBody) => {
  const { requestTimes, sendRequest } = await startExchange([sendBody]);

  await expect(sendRequest()).rejects.toThrow("body exceeds 20000000 bytes");
  expect(requestTimes).toHaveLength(1);
});

test("a form is sent as the body of a POST, beside the query", async () => {
  const echoRequest = async (response) =>
    response.end(`${response.req.method} ${response.req.url} ${await text(response.req)}`);
  const { fetchBody } = await startExchange([echoRequest]);
  const request = { url: "https://exchange.invalid/report", searchParams: { id: "1-5" }, form: { date: "2026/12/09" } };

  expect(String(await fetchBody(request, new AbortController().signal))).toBe(
    "POST /report?id=1-5 date=2026%2F12%2F09",
  );
});

test("a redirect is a failure", async () => {
  const { sendRequest } = await startExchange([(response) => response.writeHead(302, { location: "/errors" }).end()]);

  await expect(sendRequest()).rejects.toThrow("302");
});

test("an abort ends the wait between requests", async () => {
  const { sendRequest } = await startExchange([sendReport], { requestDelayMs: 600_000 });
  await sendRequest();

  await expect(sendRequest(AbortSignal.timeout(10))).rejects.toThrow("aborted");
});
