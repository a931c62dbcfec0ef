import type { PriceEventRecord, QuoteRecord } from "../schemas/records";

/** The exchanges report no change on an ex-date or after a split, so that day's event supplies the base price. */
export function computeChangePct({ close, change }: QuoteRecord, priceEvent: PriceEventRecord | undefined): number {
  if (close === null) return NaN;
  const basePrice = change === null ? (priceEvent?.basePrice ?? NaN) : close - change;
  return (close / basePrice - 1) * 100;
}
