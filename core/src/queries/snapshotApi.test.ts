import { expect, test } from "vitest";
import { parseSnapshotJson } from "./snapshotApi";

const HEADER = {
  schemaVersion: 2,
  publicationId: "a",
  edition: "FINAL",
  dataDate: "2026-12-09",
  lendingDate: null,
  historyDayCount: 1,
  recentDates: ["2026-12-09"],
  missingReports: [],
};

test("a snapshot may have unknown fields, metrics and report kinds", () => {
  const missingReports = [{ kind: "warrants", market: "OTC", status: "MISSING", dates: ["2026-12-09"] }];
  const json = JSON.stringify({ ...HEADER, missingReports, newField: 1, metrics: { newMetric: [1] } });

  expect(parseSnapshotJson(json).dataDate).toBe("2026-12-09");
});

test.each([
  ["a truncated body", JSON.stringify(HEADER).slice(0, -1)],
  ["another schemaVersion", JSON.stringify({ ...HEADER, schemaVersion: 3 })],
  ["JSON that is not a snapshot", "{}"],
])("parseSnapshotJson rejects %s", (_name, json) => {
  expect(() => parseSnapshotJson(json)).toThrow(expect.objectContaining({ kind: "MALFORMED" }));
});
