import {
  buildDailyFigures,
  buildMarketHistory,
  buildSnapshot,
  type DailyColumns,
  type Edition,
  type GapStatus,
  isDailyKind,
  mapValues,
  type Market,
  type PublishedSnapshot,
  type ReferenceRecords,
  type ReportGap,
  type ReportKind,
  runToCompletion,
  type ScoredHistory,
  scoreHistory,
  type SecurityIndexes,
  SNAPSHOT_SCHEMA_VERSION,
} from "@lotwise/core";
import fixture from "./fixture.json";

const PUBLICATION_ID_PREFIX = "lotwise-dev-fixture";

interface RemovedReport {
  kind: ReportKind;
  /** Defaults to both. */
  market?: Market;
  /** Defaults to the data date for a daily report. Any other report is removed for every date. */
  dates?: string[];
  /** Defaults to MISSING. */
  status?: GapStatus;
}

export interface FakePublicationOptions {
  /** A day of the fixture. Defaults to its last. */
  dataDate?: string;
  edition?: Edition;
  missingReports?: RemovedReport[];
  /** Replaces these data sets of the fixture. */
  reference?: Partial<ReferenceRecords>;
}

export interface FakePublication {
  history: ScoredHistory;
  /** Without `date`, the latest. */
  getSnapshot: (date?: string) => PublishedSnapshot;
}

/** Equal options give the same publication, as a server does across launches of the app. */
const publications = new Map<string, FakePublication>();

function listGaps(missingReports: readonly RemovedReport[], historyDates: readonly string[]): ReportGap[] {
  return missingReports.flatMap(({ kind, market = null, dates = historyDates.slice(-1), status = "MISSING" }) =>
    (isDailyKind(kind) ? dates : historyDates).map((date) => ({
      kind,
      market,
      status,
      startDate: date,
      endDate: date,
    })),
  );
}

function isRemoved(gaps: readonly ReportGap[], kind: ReportKind, market: string | undefined): boolean {
  return gaps.some((gap) => gap.kind === kind && (gap.market === null || gap.market === market));
}

function removeDailyRecords(reports: DailyColumns, gaps: readonly ReportGap[]): DailyColumns {
  return mapValues(reports, (columns: Record<string, unknown[]>, kind) =>
    mapValues(columns, (column) => column.filter((_, index) => !isRemoved(gaps, kind, reports[kind].market[index]))),
  ) as DailyColumns;
}

function removeReferenceRecords(reference: ReferenceRecords, gaps: readonly ReportGap[]): ReferenceRecords {
  const quotes = fixture.days.at(-1)?.quotes;
  const getMarket = ({ market, code = "" }: { market?: string; code?: string }): string | undefined =>
    market ?? quotes?.market[quotes.code.indexOf(code)];
  return mapValues(reference, (records: object[], kind) =>
    records.filter((record) => !isRemoved(gaps, kind, getMarket(record))),
  ) as ReferenceRecords;
}

function buildHistory({ dataDate, missingReports = [], reference }: FakePublicationOptions): ScoredHistory {
  const dates = fixture.dates.filter((date) => dataDate === undefined || date <= dataDate);
  const gaps = listGaps(missingReports, dates);
  const securityIndexes: SecurityIndexes = new Map();
  const days = dates.map((date, dayIndex) => {
    const dayGaps = gaps.filter(({ startDate }) => startDate === date);
    return buildDailyFigures(
      date,
      removeDailyRecords(fixture.days[dayIndex] as DailyColumns, dayGaps),
      securityIndexes,
    );
  });
  const tradingDays = dates.map((date) => ({ date }));
  const records = removeReferenceRecords(
    { ...(fixture.reference as ReferenceRecords), tradingDays, ...reference },
    gaps,
  );
  const history = runToCompletion(buildMarketHistory({ days, securityIndexes, reference: records, gaps }));
  return runToCompletion(scoreHistory(history));
}

function buildPublication(publicationId: string, options: FakePublicationOptions): FakePublication {
  const history = buildHistory(options);
  const lastIndex = history.dates.length - 1;
  const snapshots: PublishedSnapshot[] = [];
  return {
    history,
    getSnapshot(date) {
      const dayIndex = date === undefined ? lastIndex : history.dates.indexOf(date);
      return (snapshots[dayIndex] ??= {
        ...runToCompletion(buildSnapshot(history, dayIndex)),
        schemaVersion: SNAPSHOT_SCHEMA_VERSION,
        publicationId,
        edition: dayIndex === lastIndex ? (options.edition ?? "FINAL") : "FINAL",
      });
    },
  };
}

/** A publication of fixture.json, computed by the same `core` functions as on the server. */
export function getFakePublication(options: FakePublicationOptions): FakePublication {
  const key = JSON.stringify(options);
  const publication =
    publications.get(key) ?? buildPublication(`${PUBLICATION_ID_PREFIX}-${publications.size}`, options);
  publications.set(key, publication);
  return publication;
}
