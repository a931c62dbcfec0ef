import { expect, test } from "vitest";
import { buildDividend, buildTestSnapshot } from "../testing";
import { deserializeSnapshot, serializedSnapshotSchema, serializeSnapshot } from "./serialization";

const snapshot = buildTestSnapshot([{ foreign: [5_000_000_000], netSold: [1000] }], {
  dividends: [buildDividend("2026-12-10", 7)],
});

function transmitSnapshot() {
  return JSON.parse(JSON.stringify(serializeSnapshot(snapshot, "abc", "FINAL")));
}

test("a snapshot survives serialization", () => {
  expect(deserializeSnapshot(serializedSnapshotSchema.parse(transmitSnapshot()))).toEqual(snapshot);
});

test("validation rejects a cell of the wrong type", () => {
  const serialized = transmitSnapshot();
  serialized.stocks.rows[0][serialized.stocks.fields.indexOf("close")] = "100";

  expect(serializedSnapshotSchema.safeParse(serialized).error?.issues[0].path).toEqual(["stocks", 0, "close"]);
});

test("validation rejects another schemaVersion", () => {
  expect(serializedSnapshotSchema.safeParse({ ...transmitSnapshot(), schemaVersion: 0 }).success).toBe(false);
});
