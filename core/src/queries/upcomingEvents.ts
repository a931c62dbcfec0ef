import { shiftDate } from "../calendar/dates";
import type { DividendEvent, Restriction } from "../schemas/figures";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import type { UpcomingEvent } from "../schemas/watchSummary";
import { groupBy } from "../utils/collections";
import { memoizeByReference } from "../utils/memoize";

/** In calendar days after the data date. */
const HORIZON_DAY_COUNT = 7;

const getFutureDividendsByCode = memoizeByReference(({ dividends, dataDate }: Snapshot) =>
  groupBy(
    dividends.filter(({ exDate }) => exDate > dataDate),
    ({ code }) => code,
  ),
);

/** A null `cashDividend` is cash whose amount is not announced. */
function buildExDateEvent(dividend: DividendEvent): UpcomingEvent {
  const hasRights = dividend.stockDividend > 0 || dividend.rightsIssue !== null;
  const rightsKind = dividend.cashDividend === 0 ? "EX_RIGHTS" : "EX_DIVIDEND_AND_RIGHTS";
  return { kind: hasRights ? rightsKind : "EX_DIVIDEND", date: dividend.exDate, lastBuyDate: dividend.lastBuyDate };
}

function buildDispositionEvent({ startDate, endDate }: Restriction, dataDate: string): UpcomingEvent {
  return startDate >= dataDate
    ? { kind: "DISPOSITION_START", date: startDate, endDate }
    : { kind: "DISPOSITION_END", date: endDate };
}

/** The last day to buy can be over a week before its ex-date, across the Lunar New Year. */
function getActionDate(event: UpcomingEvent): string {
  return "lastBuyDate" in event ? (event.lastBuyDate ?? event.date) : event.date;
}

/** Halted securities have events too. */
export function listUpcomingEvents(snapshot: Snapshot, { code, restriction }: StockSummary): UpcomingEvent[] {
  const events = getFutureDividendsByCode(snapshot).get(code)?.map(buildExDateEvent) ?? [];
  if (restriction?.kind === "DISPOSITION") events.push(buildDispositionEvent(restriction, snapshot.dataDate));
  return events.filter((event) => getActionDate(event) <= shiftDate(snapshot.dataDate, HORIZON_DAY_COUNT));
}
