import type { StockProfile } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { WatchStar } from "@/components/WatchStar";
import { layout } from "@/constants/layout";
import { appendFlagSymbols } from "@/utils/markerText";
import { describeListing, translateIndustry } from "@/utils/stockText";

export function StockHeader({ stock }: { stock: StockProfile }): ReactElement {
  const { t } = useTranslation();
  const listing = describeListing(t, stock);
  return (
    <View style={[layout.row, layout.fill]}>
      <View style={layout.fill}>
        <ColumnText role="heading" variant="section">
          {appendFlagSymbols(stock.name, stock.flags)}
        </ColumnText>
        <ColumnText variant="caption">
          {stock.industry === null ? listing : `${listing} · ${translateIndustry(t, stock.industry)}`}
        </ColumnText>
      </View>
      <WatchStar code={stock.code} name={stock.name} />
    </View>
  );
}
