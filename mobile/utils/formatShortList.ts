import type { TFunction } from "i18next";

const MAX_TEXT_LENGTH = 40;

/** The first `maxCount` of `texts` as a list in the user's language, with an ellipsis when there are more. */
export function formatShortList(t: TFunction, texts: readonly string[], maxCount: number): string {
  const shownTexts = texts.slice(0, maxCount).map((text) => text.slice(0, MAX_TEXT_LENGTH));
  return shownTexts.join(t("watchlist.listSeparator")) + (texts.length > maxCount ? "…" : "");
}
