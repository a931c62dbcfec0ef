import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { parseSequenceCodes, type StockSequence } from "@/services/stockNavigation";
import { useShownPublication } from "./useSync";

export interface SequencePosition extends StockSequence {
  /** Of the route's stock in `codes`. */
  index: number;
  /** Whether a new day has been published since the list was shown. */
  isOutdated: boolean;
}

/** Null unless the route's stock was opened from a list of several. */
export function useStockSequence(): SequencePosition | null {
  const params = useLocalSearchParams<{ code: string; title?: string; codes?: string }>();
  const { dataDate } = useShownPublication();
  const [listDataDate] = useState(dataDate);
  const codes = parseSequenceCodes(params.codes);
  const index = codes.indexOf(params.code);
  if (index === -1 || codes.length === 1) return null;
  return { title: params.title ?? "", codes, index, isOutdated: listDataDate !== null && listDataDate !== dataDate };
}
