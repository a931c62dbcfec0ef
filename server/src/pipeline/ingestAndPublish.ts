import {
  type Edition,
  listTradingDates,
  type ReportKind,
  type ReportStatus,
  SNAPSHOT_SCHEMA_VERSION,
} from "@lotwise/core";
import { loadCalendar } from "../database/calendar";
import { loadPublicationHeader } from "../database/publication";
import { listReports } from "../database/reports";
import { getLatestDateReaching } from "./clock";
import type { PipelineDependencies } from "./dependencies";
import { isFinalEdition, LENDING_KINDS, REQUIRED_KINDS } from "./fetchPolicy";
import { selectPublicationDates } from "./publicationWindow";
import { publishDates } from "./publish";
import { ReportFetcher } from "./ReportFetcher";
import { ReportIngestor } from "./ReportIngestor";
import { getReportStatus } from "./reportStatus";
import { syncCalendar } from "./syncCalendar";

/** TWSE's first flows of the day appear shortly after this time. */
const EARLIEST_REPORT_TIME = "16:00";
/** How often a long backfill publishes the history that it has so far. */
const BACKFILL_PUBLICATION_INTERVAL_MS = 3 * 60 * 1000;

function getEdition(ingestor: ReportIngestor, date: string): Edition {
  const reports = ingestor.getDayReports([...REQUIRED_KINDS, ...LENDING_KINDS], date);
  return reports.every((report) => report && isFinalEdition(report)) ? "FINAL" : "PRELIMINARY";
}

/** The work of one run. Report failures are in the result; a database failure or a shutdown is thrown. */
export async function ingestAndPublish(dependencies: PipelineDependencies): Promise<ReportStatus[]> {
  const { database, sources, clock, logger, historyDays } = dependencies;
  const lastDate = getLatestDateReaching(EARLIEST_REPORT_TIME, clock());
  const fetcher = new ReportFetcher(dependencies);
  await syncCalendar(dependencies, fetcher, lastDate);

  const calendar = await loadCalendar(database);
  const tradingDates = listTradingDates(calendar, lastDate);
  const ingestor = new ReportIngestor(dependencies, fetcher, await listReports(database), calendar.tradedDates);
  const isComplete = (date: string): boolean => ingestor.getDayReports(REQUIRED_KINDS, date).every(Boolean);

  const hasUsablePublication = (await loadPublicationHeader(database))?.schemaVersion === SNAPSHOT_SCHEMA_VERSION;
  let nextPublicationTime = hasUsablePublication ? clock().getTime() + BACKFILL_PUBLICATION_INTERVAL_MS : 0;

  async function publishStoredDays(): Promise<void> {
    const publishedDate = (await loadPublicationHeader(database))?.dates.at(-1);
    const dates = selectPublicationDates({ tradingDates, isComplete, publishedDate, historyDays });
    const dataDate = dates?.at(-1);
    if (!dates || dataDate === undefined) return;
    // Without these, a split would be published as a crash.
    await ingestor.ingestReferenceReports(["priceEvents"]);
    await publishDates(dependencies, dates, getEdition(ingestor, dataDate));
    nextPublicationTime = clock().getTime() + BACKFILL_PUBLICATION_INTERVAL_MS;
  }

  async function ingestDays(kinds: readonly ReportKind[], dates: readonly string[]): Promise<void> {
    for (const [index, date] of dates.entries()) {
      const storedCount = await ingestor.ingestDay(kinds, date);
      if (storedCount > 0) logger.info(`Stored ${kinds.join(", ")} of ${date} (day ${index + 1} of ${dates.length})`);
      if (clock().getTime() >= nextPublicationTime) await publishStoredDays();
    }
  }

  // Most important first, because a block page ends the run for its exchange.
  const newestFirst = tradingDates.slice(-historyDays).reverse();
  await ingestDays(REQUIRED_KINDS, newestFirst);
  await ingestor.ingestReferenceReports(["priceEvents"]);
  await ingestDays(LENDING_KINDS, newestFirst.filter(isComplete));
  await ingestor.ingestReferenceReports(["holidays", "companies", "dividends"]);
  await ingestDays(["marketTotals", "borrowings", "holdings"], newestFirst.filter(isComplete));
  await publishStoredDays();

  // Loaded again, because the run may have stored the first holiday schedule.
  const newestDate = listTradingDates(await loadCalendar(database), lastDate).at(-1) ?? lastDate;
  return sources.map((source) => getReportStatus(source, fetcher, ingestor, newestDate));
}
