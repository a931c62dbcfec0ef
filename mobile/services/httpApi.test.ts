import { stubFetch } from "../tests/support/stubFetch";
import { createHttpApi } from "./httpApi";

const api = createHttpApi("https://api.invalid/");
const API_ERROR = '{"statusCode":0,"error":"","message":""}';

afterEach(() => jest.useRealTimers());

test("a query is encoded, without its absent parameters", async () => {
  stubFetch(() => ({ text: '{"publicationId":"a","dataDate":"2026-12-09","rows":[]}' }));

  await api.searchStocks({ q: "S&P", limit: undefined });

  expect(fetch.mock.lastCall[0]).toBe("https://api.invalid/v1/search?q=S%26P");
});

test.each([
  [{ status: 500, text: API_ERROR }, "SERVER"],
  [{ status: 429, text: API_ERROR }, "BUSY"],
  [{ status: 400, text: API_ERROR }, "BAD_REQUEST"],
  [{ status: 404, text: API_ERROR }, "NOT_FOUND"],
  [{ status: 503, text: API_ERROR }, "NOT_PUBLISHED"],
  [{ status: 503, text: API_ERROR, headers: { "retry-after": "1" } }, "BUSY"],
  [{ status: 503, text: "<html>proxy</html>" }, "SERVER"],
  [{ status: 200, text: "<html>captive portal</html>" }, "MALFORMED"],
])("the response %j is a %s error", async (response, kind) => {
  stubFetch(() => response);

  await expect(api.getMeta()).rejects.toMatchObject({ kind });
});

test("a schema mismatch names the field", async () => {
  stubFetch(() => ({ text: "{}" }));

  await expect(api.getMeta()).rejects.toThrow("/v1/meta answered with an invalid lastDataDate");
});

test("a character that is split between chunks is decoded", async () => {
  stubFetch(() => ({ text: "台積電", chunkSize: 2 }));

  expect(await api.getSnapshotJson({})).toBe("台積電");
});

test("a body that stalls times out after 10 seconds", async () => {
  jest.useFakeTimers();
  stubFetch(() => ({ text: "{}", chunkDelayMs: Infinity }));
  const onRejected = jest.fn();
  api.getMeta().catch(onRejected);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected.mock.lastCall[0].kind).toBe("TIMEOUT");
});

test("a backtest that its caller aborts is canceled, not timed out", async () => {
  stubFetch(() => ({ text: "{}", chunkDelayMs: Infinity }));
  const controller = new AbortController();
  const backtest = api.runBacktest({ logic: "AND", conditions: [] }, controller.signal);

  setTimeout(() => controller.abort());

  await expect(backtest).rejects.toMatchObject({ kind: "CANCELED" });
});
