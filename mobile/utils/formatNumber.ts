import { roundTo, SHARES_PER_LOT } from "@lotwise/core";

export const MISSING_VALUE = "—";
const MINUS_SIGN = "−";

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Both languages group digits in the same way. A format is reused because creating one is slow on Hermes. */
function getNumberFormat(minimumFractionDigits: number, maximumFractionDigits: number): Intl.NumberFormat {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  const format =
    numberFormats.get(key) ?? new Intl.NumberFormat("en-US", { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(key, format);
  return format;
}

export function formatDecimal(value: number | null, minDecimals = 0, maxDecimals = minDecimals): string {
  if (value === null) return MISSING_VALUE;
  // Rounded here, so that a half does not depend on the platform formatter's rounding mode.
  return getNumberFormat(minDecimals, maxDecimals).format(roundTo(value, maxDecimals));
}

export function formatSigned(value: number | null, formatMagnitude: (magnitude: number) => string): string {
  if (value === null) return MISSING_VALUE;
  if (value === 0) return formatMagnitude(0);
  return (value > 0 ? "+" : MINUS_SIGN) + formatMagnitude(Math.abs(value));
}

/** A nonzero value below the last shown digit reads "<1" or "<0.01", never zero. */
export function formatNonzero(magnitude: number, decimalCount = 0): string {
  const smallest = 1 / 10 ** decimalCount;
  const isBelowSmallest = magnitude > 0 && magnitude < smallest;
  return isBelowSmallest ? `<${formatDecimal(smallest, decimalCount)}` : formatDecimal(magnitude, decimalCount);
}

export function formatLots(shares: number | null): string {
  return shares === null ? MISSING_VALUE : formatNonzero(shares / SHARES_PER_LOT);
}

export function formatSignedLots(shares: number | null): string {
  return formatSigned(shares, formatLots);
}

/** Shows the decimals of the price's tick size, and more where an ETF has them. */
export function formatPrice(price: number | null): string {
  if (price === null) return MISSING_VALUE;
  if (price >= 1000) return formatDecimal(price, 0, 2);
  return formatDecimal(price, price >= 100 ? 1 : 2, 2);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${formatNonzero(percent, 2)}%`;
}

export function formatSignedPercent(percent: number | null): string {
  return formatSigned(percent, formatPercent);
}

export function formatDividend(amountPerShare: number | null): string {
  return formatDecimal(amountPerShare, 0, 4);
}

export function formatThousands(amount: number | null): string {
  return formatSigned(amount, (magnitude) => formatNonzero(magnitude / 1000));
}

export function formatCompactMagnitude(magnitude: number, language: string): string {
  if (magnitude === 0) return "0";
  if (language === "en") {
    return magnitude >= 1e9 ? `${formatDecimal(magnitude / 1e9, 2)}B` : `${formatNonzero(magnitude / 1e6, 2)}M`;
  }
  return magnitude >= 1e8 ? `${formatDecimal(magnitude / 1e8, 2)}億` : `${formatNonzero(magnitude / 1e4)}萬`;
}

export function formatCompactAmount(amount: number | null, language: string): string {
  return formatSigned(amount, (magnitude) => formatCompactMagnitude(magnitude, language));
}

/** In billions in English and in 億 in Chinese, without the unit. From NT$100 billion it has one decimal less. */
export function formatInMarketUnit(magnitude: number, language: string): string {
  const isLarge = magnitude >= 1e11;
  return language === "en"
    ? formatNonzero(magnitude / 1e9, isLarge ? 1 : 2)
    : formatNonzero(magnitude / 1e8, isLarge ? 0 : 1);
}

export function formatBytes(byteCount: number): string {
  return byteCount >= 1e6 ? `${formatDecimal(byteCount / 1e6, 1)} MB` : `${formatNonzero(byteCount / 1e3)} KB`;
}
