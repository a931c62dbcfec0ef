import { expect, test } from "vitest";
import { buildGap, buildTestSnapshot } from "../testing";
import { getMetricDate } from "./missingReports";

function buildWithoutListedMargins(dates, gaps = []) {
  return buildTestSnapshot([{}], {
    gaps,
    editDay(records, date) {
      if (dates.includes(date)) records.margins = records.margins.filter(({ market }) => market === "OTC");
    },
  });
}

function listOfKind({ missingReports }, kind) {
  return missingReports.filter((report) => report.kind === kind);
}

test("a snapshot names the market and the days of a missing daily report", () => {
  expect(listOfKind(buildWithoutListedMargins(["2026-12-03", "2026-12-08"]), "margins")).toEqual([
    { kind: "margins", market: "LISTED", status: "MISSING", dates: ["2026-12-03", "2026-12-08"] },
  ]);
});

test("a report that is not published yet is late, not missing", () => {
  const snapshot = buildWithoutListedMargins(["2026-12-09"], [buildGap("margins", "2026-12-09", { status: "LATE" })]);

  expect(listOfKind(snapshot, "margins")).toMatchObject([{ status: "LATE" }]);
});

test("the gap of a report that covers both markets is named for each", () => {
  const snapshot = buildTestSnapshot([{}], { gaps: [buildGap("futures", "2026-12-09", { market: null })] });

  expect(listOfKind(snapshot, "futures").map(({ market }) => market)).toEqual(["LISTED", "OTC"]);
});

test.each([
  [[], "2026-12-09"],
  [["2026-12-09"], "2026-12-08"],
  [["2026-12-08", "2026-12-09"], null],
])("without the margin reports of %j a margin metric is of %s", (dates, expected) => {
  expect(getMetricDate(buildWithoutListedMargins(dates), "shortMarginRatio")).toBe(expected);
});
