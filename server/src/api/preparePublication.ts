import {
  buildTradableMarket,
  getPreviousDataDate,
  type PublishedSnapshot,
  type ScoredHistory,
  type Snapshot,
  SNAPSHOT_SCHEMA_VERSION,
  type TradableMarket,
} from "@lotwise/core";
import { buildValidatedSnapshot } from "../buildValidatedSnapshot";
import type { Publication } from "../database/publication";
import { runInSlices } from "../runInSlices";
import { type EncodedJson, encodeJson } from "./encodedJson";

type PublicationHeader = Pick<Publication, "publicationId" | "publishedAt" | "edition">;

/** What the routes answer from. */
export interface LoadedPublication extends PublicationHeader {
  history: ScoredHistory;
  tradableMarket: TradableMarket;
  snapshot: Snapshot;
  /** Null when the history has one day. */
  previousSnapshot: Snapshot | null;
  /** Those two snapshots by date. Every phone downloads them, so they are ready before the publication is served. */
  encodedSnapshots: ReadonlyMap<string, EncodedJson>;
}

/** `date` is a day of `history` before its last. */
export async function buildPastSnapshot(
  { publicationId, history }: Pick<LoadedPublication, "publicationId" | "history">,
  date: string,
  signal?: AbortSignal,
): Promise<PublishedSnapshot> {
  const snapshot = await runInSlices(buildValidatedSnapshot(history, history.dates.indexOf(date)), signal);
  return { schemaVersion: SNAPSHOT_SCHEMA_VERSION, publicationId, edition: "FINAL", ...snapshot };
}

export async function preparePublication(
  { publicationId, publishedAt, edition, snapshotJson }: PublicationHeader & { snapshotJson: string },
  history: ScoredHistory,
): Promise<LoadedPublication> {
  const snapshot = JSON.parse(snapshotJson) as Snapshot;
  const previousDate = getPreviousDataDate(snapshot);
  const previousSnapshot = previousDate ? await buildPastSnapshot({ publicationId, history }, previousDate) : null;
  // Other threads compress the snapshots while this one computes.
  const [encodedLatest, encodedPrevious, tradableMarket] = await Promise.all([
    encodeJson(snapshotJson),
    previousSnapshot && encodeJson(JSON.stringify(previousSnapshot)),
    runInSlices(buildTradableMarket(history)),
  ]);
  const encodedSnapshots = new Map([[snapshot.dataDate, encodedLatest]]);
  if (previousDate && encodedPrevious) encodedSnapshots.set(previousDate, encodedPrevious);
  return { publicationId, publishedAt, edition, history, tradableMarket, snapshot, previousSnapshot, encodedSnapshots };
}
