import { useTranslation } from "react-i18next";
import { formatCompactAmount, formatThousands } from "@/utils/formatNumber";
import { useSettings } from "./useSettings";

interface AmountFormat {
  /** A signed amount in the unit chosen in Settings. */
  formatAmount: (amount: number | null) => string;
  /** Market totals are always compact. */
  formatMarketTotal: (amount: number | null) => string;
  unitLabel: string;
}

export function useAmountFormat(): AmountFormat {
  const { t, i18n } = useTranslation();
  const { amountUnit } = useSettings();
  const formatMarketTotal = (amount: number | null): string => formatCompactAmount(amount, i18n.language);
  return {
    formatAmount: amountUnit === "compact" ? formatMarketTotal : formatThousands,
    formatMarketTotal,
    unitLabel: t(`units.${amountUnit}`),
  };
}
