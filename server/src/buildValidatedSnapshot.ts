import { buildSnapshot, type Computation, type ScoredHistory, type Snapshot, snapshotSchema } from "@lotwise/core";

/** Phones do not validate a snapshot's cells, so the server does, one column per step. */
export function* buildValidatedSnapshot(history: ScoredHistory, dayIndex: number): Computation<Snapshot> {
  const snapshot = yield* buildSnapshot(history, dayIndex);
  snapshotSchema.parse({ ...snapshot, metrics: {} });
  for (const [key, column] of Object.entries(snapshot.metrics)) {
    yield;
    snapshotSchema.shape.metrics.parse({ [key]: column });
  }
  return snapshot;
}
