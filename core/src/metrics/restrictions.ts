import { getDate, type SecurityHistory } from "../history/marketHistory";
import type { Restriction } from "../schemas/figures";
import { compareText } from "../utils/text";

/** A disposition counts from its announcement, because it governs the next order. */
export function findRestriction(security: SecurityHistory, dayIndex: number): Restriction | null {
  const date = getDate(security, dayIndex);
  const disposition = security.records.dispositions
    .filter(({ announcedDate, endDate }) => announcedDate <= date && date <= endDate)
    .sort((left, right) => compareText(left.endDate, right.endDate))
    .at(-1);
  if (disposition) return { kind: "DISPOSITION", startDate: disposition.startDate, endDate: disposition.endDate };
  const isListed = security.records.attentions.some((attention) => attention.date === date);
  return isListed ? { kind: "ATTENTION", startDate: date, endDate: date } : null;
}
