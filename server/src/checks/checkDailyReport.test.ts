import { DAILY_REPORT_KINDS, mapValues } from "@lotwise/core";
import { describe, expect, test } from "vitest";
import { buildReport, buildReports, checkReport, DATES, mapRows, replaceRows, copyRowsFrom } from "./testing/reports";

const [DISTANT_DAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [DATES[0], ...DATES.slice(-4)];
const SECURITY_KINDS = DAILY_REPORT_KINDS.filter((kind) => kind !== "marketTotals");
const ACCEPTED = { isAccepted: true, disproved: [] };

/** What is stored when the first edition of Wednesday's report arrives. */
function buildEarlierReports(kind) {
  return [...buildReports([MONDAY, TUESDAY]), ...(kind === "quotes" ? [] : [buildReport("quotes", WEDNESDAY)])];
}

function truncateRows(report, rowCount) {
  return replaceRows(report, report.records.slice(0, rowCount));
}

describe("a first edition", () => {
  test.each(DAILY_REPORT_KINDS)("of true %s is accepted", async (kind) => {
    expect(await checkReport(buildReport(kind, WEDNESDAY), buildEarlierReports(kind))).toEqual(ACCEPTED);
  });

  test.each(SECURITY_KINDS)("of %s with half of its rows is refused", async (kind) => {
    const verdict = await checkReport(truncateRows(buildReport(kind, WEDNESDAY), 50), buildEarlierReports(kind));

    expect(verdict.reason).toMatch(/, 50 of (100 rows|50 rows of the most traded stocks) are missing$/);
  });

  test.each([
    ["quotes", "quotes of 2026-12-08, 100 of 100 rows have a discontinuous close"],
    ["flows", "quotes of 2026-12-09, 100 of 100 rows have flows above their volume"],
    ["margins", "margins of 2026-12-08, 100 of 100 rows have a discontinuous marginBalance"],
    ["shortSales", "shortSales of 2026-12-08, 100 of 100 rows have a discontinuous outstandingShares"],
    ["borrowings", "borrowings of 2026-12-08, 100 of 100 rows have a discontinuous borrowBalance"],
    ["holdings", "holdings of 2026-12-08, 100 of 100 rows differ in foreign holding by over 0.5 points"],
    ["dayTrades", "quotes of 2026-12-09, 100 of 100 rows have day trades above their volume"],
    [
      "valuations",
      "valuations of 2026-12-08, 100 of 100 rows have a price-earnings ratio that does not follow their price",
    ],
  ])("of %s with another day's rows is refused", async (kind, conflict) => {
    const verdict = await checkReport(
      copyRowsFrom(buildReport(kind, WEDNESDAY), DISTANT_DAY),
      buildEarlierReports(kind),
    );

    expect(verdict).toEqual({ isAccepted: false, reason: `against the ${conflict}`, disproved: [] });
  });

  test.each(DAILY_REPORT_KINDS)("of %s that repeats the previous day is refused", async (kind) => {
    const verdict = await checkReport(copyRowsFrom(buildReport(kind, WEDNESDAY), TUESDAY), buildEarlierReports(kind));

    expect(verdict.reason).toMatch(/rows are identical$/);
  });

  test.each(DAILY_REPORT_KINDS)("of %s with only zeros is refused, with nothing stored", async (kind) => {
    const report = mapRows(buildReport(kind, WEDNESDAY), (row) =>
      mapValues(row, (value) => (typeof value === "number" ? 0 : value)),
    );

    expect((await checkReport(report, [])).reason).toMatch(/is zero or absent in every LISTED row$/);
  });

  test("of flows without any purchase by trusts is refused", async () => {
    const report = mapRows(buildReport("flows", WEDNESDAY), (row) => ({ ...row, trustBuy: 0 }));

    expect((await checkReport(report, [])).reason).toBe("trustBuy is zero or absent in every LISTED row");
  });

  test("of a report for both markets is refused when it has only one", async () => {
    const report = { ...buildReport("borrowings", WEDNESDAY), market: null };

    expect((await checkReport(report, [])).reason).toBe("no row is of market OTC");
  });

  test("of a report for both markets does not expect one market's quotes to have the other's securities", async () => {
    const listed = buildReport("borrowings", WEDNESDAY);
    const otcRows = listed.records.map((row) => ({ ...row, code: row.code.replace(/^1/, "5"), market: "OTC" }));
    const report = { ...listed, market: null, records: [...listed.records, ...otcRows] };

    expect(await checkReport(report, [buildReport("quotes", WEDNESDAY)])).toEqual(ACCEPTED);
  });

  test("of holdings that lack a fifth of the most traded stocks is refused without an adjacent day", async () => {
    const report = truncateRows(buildReport("holdings", WEDNESDAY), 90);

    expect(await checkReport(report, [buildReport("quotes", WEDNESDAY)])).toMatchObject({ isAccepted: false });
  });

  test("of flows may omit the least traded third of the market", async () => {
    const report = buildReport("flows", WEDNESDAY);

    expect(await checkReport(replaceRows(report, report.records.slice(33)), buildEarlierReports("flows"))).toEqual(
      ACCEPTED,
    );
  });

  test.each([
    [2, true],
    [3, false],
  ])("of flows that exceed the volume of %d securities in 100 has isAccepted %s", async (rowCount, isAccepted) => {
    const report = mapRows(buildReport("flows", WEDNESDAY), (row, index) =>
      index < rowCount ? { ...row, foreignBuy: 1e12 } : row,
    );

    expect(await checkReport(report, buildEarlierReports("flows"))).toMatchObject({ isAccepted });
  });
});

describe("a revision", () => {
  const edition = buildReport("flows", WEDNESDAY);

  test("may change figures and add a row", async () => {
    const revision = mapRows(edition, (row, index) => (index < 5 ? { ...row, trustSell: row.trustSell + 9000 } : row));

    expect(await checkReport(revision, [...buildEarlierReports("flows"), truncateRows(edition, 99)])).toEqual(ACCEPTED);
  });

  test("is refused when it loses rows", async () => {
    const verdict = await checkReport(truncateRows(edition, 95), [edition]);

    expect(verdict.reason).toBe("5 of 100 rows of the stored edition are missing");
  });

  test("is refused when it conflicts with the day that the stored edition continues", async () => {
    const stored = [buildReport("margins", TUESDAY), buildReport("margins", WEDNESDAY)];

    expect(await checkReport(copyRowsFrom(stored[1], DISTANT_DAY), stored)).toMatchObject({ isAccepted: false });
  });
});

describe("a wrong report that was stored first", () => {
  const quotes = buildReport("quotes", WEDNESDAY);
  const WRONG_QUOTES = [
    ["half of its rows", truncateRows(quotes, 50)],
    ["another day's rows", copyRowsFrom(quotes, DISTANT_DAY)],
    ["other securities", mapRows(quotes, (row) => ({ ...row, code: row.code.replace(/^1/, "5") }))],
  ];

  test.each(WRONG_QUOTES)("with %s is replaced by the right one", async (_name, wrongQuotes) => {
    expect(await checkReport(quotes, [wrongQuotes])).toEqual(ACCEPTED);
  });

  test.each(WRONG_QUOTES)("with %s is disproved by the previous day", async (_name, wrongQuotes) => {
    const verdict = await checkReport(buildReport("quotes", TUESDAY), [wrongQuotes]);

    expect(verdict.disproved).toMatchObject([{ kind: "quotes", market: "LISTED", date: "2026-12-09" }]);
  });

  test("is disproved by the day's flows, although the previous day lacks the same rows", async () => {
    const stored = [TUESDAY, WEDNESDAY].map((date) => truncateRows(buildReport("quotes", date), 50));

    expect((await checkReport(buildReport("flows", WEDNESDAY), stored)).disproved).toEqual([
      {
        kind: "quotes",
        market: "LISTED",
        date: "2026-12-09",
        reason: "against the flows of 2026-12-09, 50 of 100 rows are missing",
      },
    ]);
  });

  test("is disproved by the confirmed day whose rows it repeats", async () => {
    const stored = [buildReport("margins", MONDAY), copyRowsFrom(buildReport("margins", WEDNESDAY), TUESDAY)];

    expect(await checkReport(buildReport("margins", TUESDAY), stored)).toMatchObject({
      isAccepted: true,
      disproved: [{ date: "2026-12-09" }],
    });
  });

  test("is disproved by a refused day with the same wrong rows", async () => {
    const [tuesday, wednesday] = [TUESDAY, WEDNESDAY].map((date) =>
      copyRowsFrom(buildReport("margins", date), DISTANT_DAY),
    );

    expect(await checkReport(tuesday, [wednesday])).toMatchObject({
      isAccepted: false,
      disproved: [{ date: "2026-12-09" }],
    });
  });
});

test("a correction of every balance is accepted once the next day continues it", async () => {
  const [wednesday, thursday] = [WEDNESDAY, THURSDAY].map((date) =>
    mapRows(buildReport("margins", date), (row) => ({ ...row, marginBalance: row.marginBalance + 500_000 })),
  );

  expect(await checkReport(wednesday, [...buildEarlierReports("margins"), thursday])).toEqual(ACCEPTED);
});
