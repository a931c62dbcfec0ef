import type { DividendEvent } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NumberText } from "@/components/AppText";
import { describeDividend } from "@/utils/dividendText";
import { formatPercent } from "@/utils/formatNumber";

export function DividendAmounts({ event }: { event: DividendEvent }): ReactElement {
  const { t } = useTranslation();
  const { yieldPct } = event;
  return (
    <View>
      {describeDividend(t, event).map((line, index) => (
        <NumberText key={index} variant={index === 0 ? "row" : "label"}>
          {line}
        </NumberText>
      ))}
      {yieldPct !== null && yieldPct > 0 && (
        <NumberText variant="caption">{t("dividends.eventYield", { percent: formatPercent(yieldPct) })}</NumberText>
      )}
    </View>
  );
}
