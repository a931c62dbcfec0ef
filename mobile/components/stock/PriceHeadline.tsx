import type { StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import { RestrictionBadge } from "@/components/Badge";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useShownPublication } from "@/hooks/useSync";
import { formatMonthDay } from "@/utils/formatDate";
import { formatPrice } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";
import { formatPriceChange } from "@/utils/stockStatusText";

/** The latest close, with its change and its own date. */
export function PriceHeadline({ detail: { stock, dataDate } }: { detail: StockDetail }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { edition } = useShownPublication();
  const { close, closeDate, change, priceLimit } = stock;
  const signColor = getSignColor(change);
  return (
    <View accessible testID="price-headline" style={[layout.spreadRow, layout.screenMargin]}>
      <View style={styles.price}>
        <NumberText variant="display" color={change === 0 ? "text" : signColor}>
          {formatPrice(close)}
        </NumberText>
        {change !== null && (
          <NumberText variant="row" color={signColor}>
            {formatPriceChange(stock)}
          </NumberText>
        )}
      </View>
      <View style={styles.status}>
        <View style={styles.badges}>
          <RestrictionBadge restriction={stock.restriction} />
          {priceLimit && (
            <View style={[styles.limit, { backgroundColor: colors[signColor] }]}>
              <ColumnText variant="badge" color="background">
                {t(`stock.priceLimits.${priceLimit}`)}
              </ColumnText>
            </View>
          )}
        </View>
        {closeDate !== null && (
          <ColumnText variant="caption" color={closeDate === dataDate ? "secondaryText" : "warningText"}>
            {t("stock.closeDate", { date: formatMonthDay(closeDate) })}
          </ColumnText>
        )}
        {edition === "PRELIMINARY" && (
          <ColumnText variant="caption" color="warningText">
            {t("stock.preliminaryLabel")}
          </ColumnText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  status: { alignItems: "flex-end" },
  badges: { flexDirection: "row", alignItems: "center", gap: 4 },
  limit: { paddingHorizontal: 5, borderRadius: 5 },
});
