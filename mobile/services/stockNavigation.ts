import { router } from "expo-router";

/** Needs no URL encoding, unlike a comma. */
export const CODE_SEPARATOR = "-";

/** The list that a stock was opened from. */
export interface StockSequence {
  /** Shown under the position, in the user's language. */
  title: string;
  /** In the order shown. A repeated code counts once. */
  codes: readonly string[];
}

/** With `sequence`, the screen offers its previous and next stock. */
export function openStockDetail(code: string, sequence?: StockSequence): void {
  const sequenceParams = sequence && { title: sequence.title, codes: sequence.codes.join(CODE_SEPARATOR) };
  router.navigate({ pathname: "/stock/[code]", params: { code, ...sequenceParams } });
}
