import { tz } from "@date-fns/tz";
import { shiftDate, toTaipeiInstant } from "@lotwise/core";
import { formatISO } from "date-fns/formatISO";

export const TAIPEI_TIME_ZONE = "Asia/Taipei";

export type Clock = () => Date;

export function getTaipeiDate(instant: Date): string {
  return formatISO(instant, { representation: "date", in: tz(TAIPEI_TIME_ZONE) });
}

/** The last Taipei date on which `cutoffTime` (HH:mm) has passed: the date of `instant`, or the day before. */
export function getLastCutoffDate(cutoffTime: string, instant: Date): string {
  const date = getTaipeiDate(instant);
  return instant >= toTaipeiInstant(date, cutoffTime) ? date : shiftDate(date, -1);
}
