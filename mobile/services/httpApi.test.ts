import { createHttpApi } from "./httpApi";

const api = createHttpApi("https://api.invalid/");
const API_ERROR = '{"statusCode":0,"error":"","message":""}';

function stubResponse(status, text) {
  globalThis.fetch = jest.fn(async () => ({ status, text: async () => text }));
}

afterEach(() => jest.useRealTimers());

test("a query is encoded, without its absent parameters", async () => {
  stubResponse(200, '{"dataDate":"2026-12-09","rows":[]}');

  await api.searchStocks({ q: "S&P", limit: undefined });

  expect(fetch.mock.lastCall[0]).toBe("https://api.invalid/v1/search?q=S%26P");
});

test.each([
  [500, API_ERROR, "SERVER"],
  [429, API_ERROR, "SERVER"],
  [404, API_ERROR, "NOT_FOUND"],
  [503, API_ERROR, "NOT_PUBLISHED"],
  [503, "<html>proxy</html>", "SERVER"],
  [200, "<html>captive portal</html>", "MALFORMED"],
  [200, "{}", "MALFORMED"],
])("status %d with %s is a %s error", async (status, text, kind) => {
  stubResponse(status, text);

  await expect(api.getMeta()).rejects.toMatchObject({ kind });
});

test("a body that stalls times out after 10 seconds", async () => {
  jest.useFakeTimers();
  globalThis.fetch = async (_url, { signal }) => ({
    status: 200,
    text: () => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  });
  const onRejected = jest.fn();
  api.getMeta().catch(onRejected);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected.mock.lastCall[0].kind).toBe("TIMEOUT");
});
