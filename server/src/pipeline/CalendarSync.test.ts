import { runStatement } from "@lotwise/dev/server/databases";
import { failRequests, replaceRecords } from "@lotwise/dev/server/testing/faults";
import { test } from "@lotwise/dev/server/testing/serverTest";
import { afterEach, expect, vi } from "vitest";

function closeMarketOnOctober23(request, { records }) {
  return { records: /^quotes .* 2026-10-23/.test(request) ? [] : records.filter(({ date }) => date !== "2026-10-23") };
}

const dropEndOfNovember = replaceRecords("tradingDays BOTH 2026-11", (records) => records.slice(0, -2));

afterEach(() => vi.unstubAllEnvs());

test("days that the calendar report omits are published", async ({ runServer }) => {
  await runServer({ now: "2026-11-25T23:00" });

  const { meta } = await runServer({ now: "2026-12-01T23:00", interceptReport: dropEndOfNovember });

  expect(meta.recentDates.slice(-4)).toEqual(["2026-11-26", "2026-11-27", "2026-11-30", "2026-12-01"]);
});

test("publication waits at an omitted day that cannot be checked", async ({ runServer }) => {
  await runServer({ now: "2026-11-25T23:00" });

  const { meta } = await runServer({
    now: "2026-12-01T23:00",
    interceptReport: (request, report) =>
      dropEndOfNovember(request, report) ?? failRequests("quotes LISTED 2026-11-27")(request),
  });

  expect(meta).toMatchObject({ lastDataDate: "2026-11-26", pipeline: { status: "ERROR" } });
});

test("a day that the stored calendar lacks is restored", async ({ runServer, databaseName }) => {
  await runServer();
  await runStatement(databaseName, `delete from "tradingDays" where date = '2026-12-08'`);

  expect((await runServer()).meta.recentDates.slice(-2)).toEqual(["2026-12-08", "2026-12-09"]);
});

test("a confirmed closure is not requested again", async ({ runServer }) => {
  const options = { now: "2026-10-26T23:00", interceptReport: closeMarketOnOctober23 };
  await runServer(options);

  expect((await runServer(options)).requests).not.toContain("quotes LISTED 2026-10-23");
});

test("the evening of an unplanned closure is pending, not an error", async ({ runServer }) => {
  const { meta } = await runServer({ now: "2026-10-23T23:00", interceptReport: closeMarketOnOctober23 });

  expect(meta).toMatchObject({ lastDataDate: "2026-10-22", pipeline: { status: "OK" } });
});

test("an unplanned closure is not counted once a later day has traded", async ({ runServer }) => {
  await runServer({ now: "2026-10-23T23:00", interceptReport: closeMarketOnOctober23 });

  const { getJson } = await runServer({ now: "2026-10-27T23:00", interceptReport: closeMarketOnOctober23 });

  expect((await getJson("/v1/market")).dates.slice(-3)).toEqual(["2026-10-22", "2026-10-26", "2026-10-27"]);
});

test("a failed calendar month is not skipped over", async ({ runServer }) => {
  await runServer({ now: "2026-10-30T23:00" });

  const { getJson } = await runServer({
    now: "2026-12-01T23:00",
    interceptReport: failRequests("tradingDays BOTH 2026-11"),
  });

  expect((await getJson("/v1/market")).dates.slice(-2)).toEqual(["2026-11-30", "2026-12-01"]);
});

test("the backfill stops at a past month without trading days", async ({ runServer }) => {
  const { meta } = await runServer({
    historyDays: 120,
    interceptReport: (request) => (request.startsWith("tradingDays BOTH 2026-11") ? { records: [] } : undefined),
  });

  expect(meta.historyDayCount).toBe(7);
});

test.for(["Pacific/Kiritimati", "America/Los_Angeles"])(
  "dates are not shifted on a server in %s",
  async (timeZone, { runServer }) => {
    vi.stubEnv("TZ", timeZone);

    expect((await runServer()).meta).toMatchObject({ lastDataDate: "2026-12-09", edition: "FINAL" });
  },
);
