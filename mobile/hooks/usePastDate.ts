import { listDatedDays } from "@lotwise/core";
import { useState } from "react";
import { useShownPublication } from "./useSync";

/**
 * A chosen trading day before the data date. It is undefined while the latest day is shown, so that the screen follows
 * new publications, and once the chosen day is too old to have a snapshot.
 */
export function usePastDate(): [string | undefined, (date?: string) => void] {
  const publication = useShownPublication();
  const [chosenDate, setChosenDate] = useState<string>();
  const pastDates = listDatedDays(publication).slice(0, -1);
  const findPastDate = (date?: string): string | undefined => pastDates.find((pastDate) => pastDate === date);
  return [findPastDate(chosenDate), (date) => setChosenDate(findPastDate(date))];
}
