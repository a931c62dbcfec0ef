import { useTranslation } from "react-i18next";
import { formatCompactAmount, formatInMarketUnit, formatThousands } from "@/utils/formatNumber";
import { useSettings } from "./useSettings";

interface AmountFormat {
  /** A signed amount in the unit chosen in Settings. */
  formatAmount: (amount: number | null) => string;
  /** Market totals are always compact. */
  formatMarketTotal: (amount: number | null) => string;
  /** An unsigned market total with fewer digits, for a line that holds several. */
  formatShortTotal: (magnitude: number) => string;
  unitLabel: string;
}

export function useAmountFormat(): AmountFormat {
  const { t, i18n } = useTranslation();
  const { amountUnit } = useSettings();
  const formatMarketTotal = (amount: number | null): string => formatCompactAmount(amount, i18n.language);
  return {
    formatAmount: amountUnit === "compact" ? formatMarketTotal : formatThousands,
    formatMarketTotal,
    formatShortTotal: (magnitude) => t("units.market", { value: formatInMarketUnit(magnitude, i18n.language) }),
    unitLabel: t(`units.${amountUnit}`),
  };
}
