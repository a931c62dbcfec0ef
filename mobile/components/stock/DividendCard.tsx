import type { DividendEvent } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { DividendAmounts } from "@/components/dividends/DividendAmounts";
import { layout } from "@/constants/layout";
import { describeRecovery } from "@/utils/dividendText";
import { formatDate, formatMonthDay } from "@/utils/formatDate";
import { isUpcoming } from "@/utils/stockStatusText";

export function DividendCard({ event, dataDate }: { event: DividendEvent; dataDate: string }): ReactElement {
  const { t } = useTranslation();
  const { exDate, paymentDate, lastBuyDate } = event;
  const recovery = describeRecovery(t, event);
  return (
    <Card accessible testID={`dividend-${exDate}`} style={layout.row}>
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <ColumnText variant="row">{formatDate(exDate)}</ColumnText>
          {event.isInYearlyYield && <Badge label={t("dividendHistory.counted")} />}
        </View>
        {isUpcoming(event, dataDate) && lastBuyDate !== null && (
          <ColumnText variant="caption">
            {t(lastBuyDate > dataDate ? "dividends.lastBuyDate" : "dividends.lastBuyDatePassed", {
              date: formatMonthDay(lastBuyDate),
            })}
          </ColumnText>
        )}
        {paymentDate !== null && (
          <ColumnText variant="caption">
            {t(paymentDate <= dataDate ? "dividendHistory.paid" : "dividendHistory.payable", {
              date: formatMonthDay(paymentDate),
            })}
          </ColumnText>
        )}
        {recovery !== null && (
          <ColumnText variant="caption" color={event.recovery?.isRecovered ? "primary" : "warningText"}>
            {recovery}
          </ColumnText>
        )}
      </View>
      <DividendAmounts event={event} />
    </Card>
  );
}
