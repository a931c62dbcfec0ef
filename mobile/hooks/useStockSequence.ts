import { useLocalSearchParams } from "expo-router";
import { parseSequenceCodes, type StockSequence } from "@/services/stockNavigation";

export interface SequencePosition extends StockSequence {
  /** Of the route's stock in `codes`. */
  index: number;
}

/** Null unless the route's stock was opened from a list of several. */
export function useStockSequence(): SequencePosition | null {
  const params = useLocalSearchParams<{ code: string; title?: string; codes?: string }>();
  const codes = parseSequenceCodes(params.codes);
  const index = codes.indexOf(params.code);
  return index === -1 || codes.length === 1 ? null : { title: params.title ?? "", codes, index };
}
