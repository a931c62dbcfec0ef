const DECIMAL_PATTERN = /^[+-]?(\d{1,3}(,\d{3})+|\d*)(\.\d*)?$/;
/** Digits, capital letters and Chinese characters. */
const WORD_PATTERN = /[0-9A-Z\u3400-\u9FFF\u{20000}-\u{3FFFF}]+/gu;

/** Folds letter case, full-width forms, surrounding spaces and the variant 臺. */
export function normalizeText(text: string): string {
  return text.normalize("NFKC").trim().toUpperCase().replaceAll("臺", "台");
}

/**
 * The form in which names of securities are compared: `normalizeText` without spaces and punctuation, and with the
 * variant 恒 folded. "矽力*-KY" and "矽力 ky" both give "矽力KY".
 */
export function normalizeName(name: string): string {
  return splitWords(name).join("");
}

/** The normalized parts of `text` between spaces and punctuation. "台積電(2330-tw)" gives 台積電, 2330 and TW. */
export function splitWords(text: string): string[] {
  return normalizeText(text).replaceAll("恒", "恆").match(WORD_PATTERN) ?? [];
}

/**
 * Reads a number as people type it: "３", "1,000", "−5" as the app prints it, or "1。5" from a Chinese keyboard.
 * Returns undefined for blank text and NaN for any other text. A value that is not text passes through.
 */
export function parseTypedNumber(value: string | number | undefined): number | undefined {
  if (typeof value !== "string") return value;
  const text = normalizeText(value)
    .replace("。", ".")
    .replace(/^[−–—]/, "-");
  if (text === "") return undefined;
  return DECIMAL_PATTERN.test(text) ? Number(text.replaceAll(",", "")) : NaN;
}

/** Orders by code unit, so the result does not depend on the device's locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
