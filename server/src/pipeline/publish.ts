import { createHash } from "node:crypto";
import { buildSnapshot, type Edition, getLastDayIndex, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import { loadPublicationHeader, savePublication } from "../database/publication";
import { listReports } from "../database/reports";
import { runInSlices } from "../runInSlices";
import type { PipelineDependencies } from "./dependencies";

const PUBLICATION_ID_LENGTH = 16;

/** The identifier is a hash of the content, so a run that changes nothing makes no phone download anything. */
export async function publishDates(
  dependencies: PipelineDependencies,
  dates: string[],
  edition: Edition,
): Promise<void> {
  const { database, historyLoader, clock, logger, onPublished } = dependencies;
  const history = await historyLoader.loadHistory(dates);
  const snapshot = await runInSlices(buildSnapshot(history, getLastDayIndex(history)));
  // Stock details show figures that the snapshot lacks, so the reports' hashes are part of the content.
  const reports = (await listReports(database)).filter((report) => report.recordCount > 0);
  const content = [SNAPSHOT_SCHEMA_VERSION, edition, snapshot, reports.map((report) => report.contentHash)];
  const publicationId = createHash("sha256")
    .update(JSON.stringify(content))
    .digest("hex")
    .slice(0, PUBLICATION_ID_LENGTH);
  if (publicationId === (await loadPublicationHeader(database))?.publicationId) return;

  await savePublication(database, {
    publicationId,
    schemaVersion: SNAPSHOT_SCHEMA_VERSION,
    publishedAt: clock(),
    edition,
    dates,
    snapshotJson: JSON.stringify({ schemaVersion: SNAPSHOT_SCHEMA_VERSION, publicationId, edition, ...snapshot }),
  });
  logger.info(`Published ${snapshot.dataDate} (${edition}, ${dates.length} trading days) as ${publicationId}`);
  await onPublished?.({ publicationId, history });
}
