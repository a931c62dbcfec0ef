import type { StockRow } from "@lotwise/core";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { openStockDetail } from "@/services/stockNavigation";
import { describeListing } from "@/utils/stockText";
import { ColumnText } from "./AppText";
import { Touchable } from "./Touchable";

interface StockListRowProps extends PropsWithChildren {
  stock: StockRow;
  rank?: number;
  /** Defaults to the code and the market. */
  subtitle?: string;
  badges?: ReactNode;
  /** Defaults to opening Stock Detail. */
  onPress?: () => void;
}

/** A two-line row. `children` are its number columns, and the name wraps in the width that they leave. */
export function StockListRow({ stock, rank, subtitle, badges, onPress, children }: StockListRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      testID={`stock-row-${stock.code}`}
      onPress={onPress ?? (() => openStockDetail(stock.code))}
      style={[styles.row, { borderColor: colors.border }]}
    >
      {rank !== undefined && (
        <ColumnText variant="caption" style={styles.rank}>
          {rank}
        </ColumnText>
      )}
      <View style={layout.fill}>
        <ColumnText variant="row">{stock.name}</ColumnText>
        <View style={layout.wrappingRow}>
          <ColumnText variant="caption" style={layout.shrink}>
            {subtitle ?? describeListing(t, stock)}
          </ColumnText>
          {badges}
        </View>
      </View>
      {children}
    </Touchable>
  );
}

/** The header above `StockListRow`s. `children` are its column titles. */
export function StockListHeader({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.row, styles.header, { borderColor: colors.border }]}>
      <ColumnText variant="caption" style={layout.fill}>
        {t("columns.stock")}
      </ColumnText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: 10, borderBottomWidth: 1 },
  header: { alignItems: "flex-end", paddingVertical: 6 },
  rank: { minWidth: 18 },
});
