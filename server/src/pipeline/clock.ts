import { tz } from "@date-fns/tz";
import { shiftDate, toTaipeiInstant } from "@lotwise/core";
import { formatISO } from "date-fns/formatISO";

export const TAIPEI_TIME_ZONE = "Asia/Taipei";

export type Clock = () => Date;

export function getTaipeiDate(instant: Date): string {
  return formatISO(instant, { representation: "date", in: tz(TAIPEI_TIME_ZONE) });
}

/** Today in Taipei once `time` (HH:mm) has been reached, and yesterday until then. */
export function getLatestDateReaching(time: string, now: Date): string {
  const today = getTaipeiDate(now);
  return now >= toTaipeiInstant(today, time) ? today : shiftDate(today, -1);
}
