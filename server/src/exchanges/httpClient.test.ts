import { once } from "node:events";
import { createServer } from "node:http";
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
  const fetchText = createHttpClient({
    origin: `http://127.0.0.1:${server.address().port}`,
    requestDelayMs: 0,
    ...clientOptions,
  });
  const sendRequest = (signal = new AbortController().signal) =>
    fetchText({ url: "https://exchange.invalid/report" }, signal);
  return { requestTimes, sendRequest };
}

const sendReport = (response) => response.end("report");

test("concurrent requests are sent one at a time, a delay apart", async () => {
  const { requestTimes, sendRequest } = await startExchange([sendReport], { requestDelayMs: 200 });

  await Promise.all([sendRequest(), sendRequest()]);

  expect(requestTimes[1] - requestTimes[0]).toBeGreaterThan(190);
});

test.each([
  ["status 520", (response) => response.writeHead(520).end("{}")],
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

test.each([200, 307])("a block page with status %d is not retried", async (status) => {
  const { requestTimes, sendRequest } = await startExchange([
    (response) => response.writeHead(status).end("<html>FOR SECURITY REASONS</html>"),
  ]);

  await expect(sendRequest()).rejects.toThrow(ExchangeBlockedError);
  expect(requestTimes).toHaveLength(1);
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
