import { computeSum, DATED_DAY_COUNT, PERIODS, type PublishedSnapshot } from "@lotwise/core";

/** A return over the longest period needs the day before that period too. */
const REQUIRED_HISTORY_DAY_COUNT = Math.max(...PERIODS) + 1;

/** Of a file that was downloaded as the latest day. Only such a file may be opened at launch. */
export const LATEST_PREFIX = "latest-";
const DATED_PREFIX = "dated-";

/**
 * Summarizes the reports that `publication` has up to `date`. It stays the same in later publications, until the final
 * edition, a missing report or more history arrives for that day.
 */
function getRevision(publication: PublishedSnapshot, date: string): string {
  const { schemaVersion, dataDate, recentDates, missingReports } = publication;
  const windowDates = recentDates.filter((recentDate) => recentDate <= date).slice(-DATED_DAY_COUNT);
  const laterDayCount = recentDates.filter((recentDate) => recentDate > date).length;
  const edition = date === dataDate ? publication.edition : "FINAL";
  const missingCount = computeSum(
    missingReports.map(({ dates }) => dates.filter((missingDate) => windowDates.includes(missingDate)).length),
  );
  const historyDayCount = Math.min(publication.historyDayCount - laterDayCount, REQUIRED_HISTORY_DAY_COUNT);
  return `v${schemaVersion}-${edition}-missing${missingCount}-days${historyDayCount}`;
}

/** The names under which a snapshot of `date` is as complete as the one that `publication` would give. */
export function getSnapshotFileNames(publication: PublishedSnapshot, date: string): { latest: string; dated: string } {
  const baseName = `${date}-${getRevision(publication, date)}.json`;
  return { latest: LATEST_PREFIX + baseName, dated: DATED_PREFIX + baseName };
}
