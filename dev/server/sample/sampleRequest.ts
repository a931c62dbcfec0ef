import type { DateRange } from "@lotwise/server/exchanges/reportSource";
import type { SampleSecurity } from "./securities";

/** A request for a report that is not daily. */
export interface SampleRequest {
  securities: readonly SampleSecurity[];
  range: DateRange;
  /** The report has what the exchange would have announced by the end of this date. */
  today: string;
}

export function getElapsedRange({ range, today }: SampleRequest): DateRange {
  return { startDate: range.startDate, endDate: range.endDate < today ? range.endDate : today };
}
