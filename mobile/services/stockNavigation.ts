import { getSecurityType } from "@lotwise/core";
import { router } from "expo-router";

/** Needs no URL encoding, unlike a comma. */
const CODE_SEPARATOR = "-";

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

/** The distinct valid codes of the route's `codes` parameter, which a deep link can set to anything. */
export function parseSequenceCodes(parameter: string | string[] | undefined): string[] {
  const codes = typeof parameter === "string" ? parameter.split(CODE_SEPARATOR) : [];
  return [...new Set(codes)].filter((code) => getSecurityType(code) !== null);
}

/** Shows another stock on the open Stock Detail, so that Back still returns to the list. */
export function switchStock(code: string): void {
  router.setParams({ code });
}

export function openAskAi(code: string): void {
  router.navigate({ pathname: "/ask-ai/[code]", params: { code } });
}
