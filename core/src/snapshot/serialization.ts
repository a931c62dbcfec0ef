// The form in which a snapshot is sent and stored: `{ fields, rows }` tables, about half the size of objects.
import { z } from "zod";
import { type Edition, editionSchema } from "../schemas/meta";
import { type Snapshot, SNAPSHOT_SCHEMA_VERSION, snapshotHeaderSchema, snapshotSchema } from "../schemas/snapshot";
import { decodeTable, encodeTable, tableSchema } from "./tables";

const envelopeSchema = snapshotHeaderSchema.extend({
  schemaVersion: z.literal(SNAPSHOT_SCHEMA_VERSION),
  publicationId: z.string(),
  edition: editionSchema,
  stocks: tableSchema,
  scores: tableSchema,
  lending: tableSchema,
  yields: tableSchema,
  dividends: tableSchema,
  marketTotals: tableSchema,
});
export type SerializedSnapshot = z.infer<typeof envelopeSchema>;

/** Validates the envelope and every cell. */
export const serializedSnapshotSchema = envelopeSchema.superRefine((serialized, context) => {
  const issue = snapshotSchema.safeParse(deserializeSnapshot(serialized)).error?.issues[0];
  if (issue) context.addIssue({ code: "custom", path: issue.path, message: issue.message });
});

export function serializeSnapshot(snapshot: Snapshot, publicationId: string, edition: Edition): SerializedSnapshot {
  return {
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    publicationId,
    edition,
    ...snapshot,
    stocks: encodeTable(snapshot.stocks),
    scores: encodeTable(snapshot.scores),
    lending: encodeTable(snapshot.lending),
    yields: encodeTable(snapshot.yields),
    dividends: encodeTable(snapshot.dividends),
    marketTotals: encodeTable(snapshot.marketTotals),
  };
}

/**
 * Does not validate: `serializedSnapshotSchema` does that once, at download.
 * Each table is decoded on first use, so a launch pays only for the table that its first screen reads.
 */
export function deserializeSnapshot(serialized: SerializedSnapshot): Snapshot {
  return {
    dataDate: serialized.dataDate,
    lendingDate: serialized.lendingDate,
    historyDayCount: serialized.historyDayCount,
    marketTotalDates: serialized.marketTotalDates,
    get stocks() {
      return decodeTable(serialized.stocks) as Snapshot["stocks"];
    },
    get scores() {
      return decodeTable(serialized.scores) as Snapshot["scores"];
    },
    get lending() {
      return decodeTable(serialized.lending) as Snapshot["lending"];
    },
    get yields() {
      return decodeTable(serialized.yields) as Snapshot["yields"];
    },
    get dividends() {
      return decodeTable(serialized.dividends) as Snapshot["dividends"];
    },
    get marketTotals() {
      return decodeTable(serialized.marketTotals) as Snapshot["marketTotals"];
    },
  };
}
