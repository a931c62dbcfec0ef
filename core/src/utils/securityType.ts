import type { SecurityType } from "../schemas/enums";

const STOCK_CODE_PATTERN = /^([1-9]\d{3}([A-Z]\d?)?|91\d{4})$/;
/** A preferred share has a suffix, and a depositary receipt starts with 91. */
const COMMON_STOCK_CODE_PATTERN = /^(?!91)[1-9]\d{3}$/;
/** A sixth character K, M, S or C marks an ETF priced in a foreign currency. */
const ETF_CODE_PATTERN = /^00\d{2,3}[^KMSC]?$/;

/** Null for what the product ignores: warrants, ETNs, property trusts, foreign-currency ETFs and totals rows. */
export function getSecurityType(code: string): SecurityType | null {
  if (STOCK_CODE_PATTERN.test(code)) return "STOCK";
  return ETF_CODE_PATTERN.test(code) ? "ETF" : null;
}

export function isCommonStock(code: string): boolean {
  return COMMON_STOCK_CODE_PATTERN.test(code);
}
