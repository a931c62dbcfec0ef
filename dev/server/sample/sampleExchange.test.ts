import { isDailyKind } from "@lotwise/core";
import { checkDailyReport } from "@lotwise/server/checks/checkDailyReport";
import { expect, test } from "vitest";
import { listSampleDates } from "./calendar";
import { createSampleSources } from "./sampleExchange";
import { listSampleSecurities } from "./securities";

const NOVEMBER = { startDate: "2026-11-01", endDate: "2026-11-30" };
const DECEMBER = { startDate: "2026-12-01", endDate: "2026-12-31" };

function createSampleExchange(taipeiTime) {
  const sources = createSampleSources(listSampleSecurities(30), () => new Date(`${taipeiTime}:00+08:00`));
  async function fetchRecords(kind, market, range) {
    const source = sources.find((candidate) => candidate.kind === kind && candidate.market === market);
    return (await source.fetchReport(range)).records;
  }
  return { sources, fetchRecords };
}

test("the report checks accept every daily sample report around the scenarios", async () => {
  const { sources, fetchRecords } = createSampleExchange("2026-12-31T23:00");
  const tradingDates = listSampleDates("2026-12-31", 40);
  const loadRecords = (kind, market, date) => fetchRecords(kind, market, { startDate: date, endDate: date });

  for (const { kind, market } of sources.filter((source) => isDailyKind(source.kind))) {
    for (const date of tradingDates) {
      const report = { kind, market, date, records: await loadRecords(kind, market, date) };

      expect(await checkDailyReport(report, { tradingDates, loadRecords })).toEqual({
        isAccepted: true,
        disproved: [],
      });
    }
  }
});

test("the evening's sample dispositions include one that starts on the next day", async () => {
  expect(await createSampleExchange("2026-12-09T18:30").fetchRecords("dispositions", "OTC", DECEMBER)).toEqual([
    { code: "4123", announcedDate: "2026-11-25", startDate: "2026-11-26", endDate: "2026-12-09" },
    { code: "6488", announcedDate: "2026-12-09", startDate: "2026-12-10", endDate: "2026-12-23" },
  ]);
});

test.each([
  ["2026-12-09T18:00", []],
  ["2026-12-09T18:30", [{ code: "3293", date: "2026-12-09" }]],
])("at %s the sample attention list is %j", async (time, expected) => {
  expect(await createSampleExchange(time).fetchRecords("attentions", "OTC", DECEMBER)).toEqual(expected);
});

test.each([
  ["2026-12-04T23:00", "2026-11-27"],
  ["2026-12-05T07:00", "2026-12-04"],
  ["2026-12-25T07:00", "2026-12-24"],
])("at %s the sample has only the shareholdings of %s", async (time, expectedDate) => {
  const records = await createSampleExchange(time).fetchRecords("shareholdings", null, DECEMBER);

  expect([...new Set(records.map(({ date }) => date))]).toEqual([expectedDate]);
});

test.each([
  ["2026-12-09T23:00", 0],
  ["2026-12-10T23:00", 17],
])("at %s the sample has the November revenue of %d listed companies", async (time, companyCount) => {
  expect(await createSampleExchange(time).fetchRecords("revenues", "LISTED", NOVEMBER)).toHaveLength(companyCount);
});
