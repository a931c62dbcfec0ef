import type { SecurityType } from "../schemas/enums";

const STOCK_CODE_PATTERN = /^([1-9]\d{3}([A-Z]\d?)?|91\d{4})$/;
/** A sixth character K, M, S or C marks an ETF priced in a foreign currency. */
const ETF_CODE_PATTERN = /^00\d{2,3}[^KMSC]?$/;

/** Null for what the product ignores: warrants, ETNs, property trusts, foreign-currency ETFs and totals rows. */
export function getSecurityType(code: string): SecurityType | null {
  if (STOCK_CODE_PATTERN.test(code)) return "STOCK";
  return ETF_CODE_PATTERN.test(code) ? "ETF" : null;
}
