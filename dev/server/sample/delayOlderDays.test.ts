import { expect, test } from "vitest";
import { delayOlderDays } from "./delayOlderDays";

const REPORT = { records: [] };
const LONG_DELAY_MS = 3_600_000;

function fetchReport({ kind = "quotes", date = "2026-11-30", delayMs = LONG_DELAY_MS, signal }) {
  const [source] = delayOlderDays([{ kind, fetchReport: async () => REPORT }], "2026-12-01", delayMs);
  return source.fetchReport({ startDate: date, endDate: date }, signal);
}

test("a daily report of startDate is not delayed", async () => {
  expect(await fetchReport({ date: "2026-12-01" })).toBe(REPORT);
});

test("an older report that is not daily is not delayed", async () => {
  expect(await fetchReport({ kind: "dividends" })).toBe(REPORT);
});

test("an older daily report waits until its signal is aborted", async () => {
  await expect(fetchReport({ signal: AbortSignal.timeout(20) })).rejects.toThrow("aborted");
});

test("an older daily report responds after delayMs", async () => {
  expect(await fetchReport({ delayMs: 20 })).toBe(REPORT);
});
