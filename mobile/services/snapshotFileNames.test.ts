import { getSnapshotFileNames } from "./snapshotFileNames";

function getFileName(fields) {
  const recentDates = ["2026-12-07", "2026-12-08", "2026-12-09"];
  const publication = { schemaVersion: 2, edition: "FINAL", dataDate: "2026-12-09", historyDayCount: 750, recentDates };
  return getSnapshotFileNames({ ...publication, missingReports: [], ...fields }, "2026-12-08").dated;
}

test.each([
  ["is final while the latest day is not", { edition: "PRELIMINARY" }, "FINAL-missing0-days61"],
  ["ignores a later gap", { missingReports: [{ dates: ["2026-12-09"] }] }, "FINAL-missing0-days61"],
  ["counts its own gaps", { missingReports: [{ dates: ["2026-12-07", "2026-12-08"] }] }, "FINAL-missing2-days61"],
  ["counts a short history", { historyDayCount: 25 }, "FINAL-missing0-days24"],
])("a past day's file name %s", (_name, fields, expected) => {
  expect(getFileName(fields)).toBe(`dated-2026-12-08-v2-${expected}.json`);
});
