import type { StockRow } from "@lotwise/core";
import type { TFunction } from "i18next";

/** The API names industries in Chinese. One that has no translation is shown as it is. */
export function translateIndustry(t: TFunction, industry: string): string {
  return t("industries", { returnObjects: true })[industry] ?? industry;
}

/** "2330 · Listed", or "2330 · Not trading" for a halted or delisted stock. */
export function describeListing(
  t: TFunction,
  stock: Pick<StockRow, "code"> & Partial<StockRow> & { isQuoted?: boolean },
): string {
  const status = stock.market && stock.isQuoted !== false ? t(`markets.${stock.market}`) : t("common.notTrading");
  return `${stock.code} · ${status}`;
}
