import type { StockRow } from "@lotwise/core";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useColumnScale } from "@/hooks/useLayout";
import { openStockDetail, type StockSequence } from "@/services/stockNavigation";
import { describeListing } from "@/utils/stockText";
import { ColumnText } from "./AppText";
import { RestrictionBadge } from "./Badge";
import { Touchable, type TouchableProps } from "./Touchable";

const RANK_COLUMN_WIDTH = 25;

interface StockLabelProps {
  stock: Pick<StockRow, "code" | "name"> & Partial<StockRow>;
  /** Follows the name. */
  nameAdornment?: ReactNode;
  /** Defaults to the code and the market. */
  subtitle?: string;
  /** Follow the subtitle and the stock's restriction. */
  badges?: ReactNode;
}

function StockLabel({ stock, nameAdornment, subtitle, badges }: StockLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.fill}>
      <View style={[layout.wrappingRow, styles.line]}>
        <ColumnText variant="row" style={layout.shrink}>
          {stock.name}
        </ColumnText>
        {nameAdornment}
      </View>
      <View style={[layout.wrappingRow, styles.line]}>
        <ColumnText variant="caption" style={layout.shrink}>
          {subtitle ?? describeListing(t, stock)}
        </ColumnText>
        <RestrictionBadge restriction={stock.restriction ?? null} />
        {badges}
      </View>
    </View>
  );
}

function Rank({ rank, note }: { rank: number; note?: string }): ReactElement {
  const scale = useColumnScale();
  return (
    <View style={[styles.rank, { minWidth: RANK_COLUMN_WIDTH * scale }]}>
      <ColumnText variant="caption">{rank}</ColumnText>
      {note !== undefined && (
        <ColumnText variant="badge" color="primary">
          {note}
        </ColumnText>
      )}
    </View>
  );
}

interface StockListRowProps extends PropsWithChildren<StockLabelProps>, Omit<TouchableProps, "children"> {
  /** The list that Stock Detail steps through. Unused when `onPress` replaces opening Stock Detail. */
  sequence?: StockSequence;
  rank?: number;
  /** A short word under the rank. */
  rankNote?: string;
  /** A full-width line under the name and the columns. */
  footer?: ReactNode;
  /** A control beside the row. Screen readers cannot reach one that is nested in it. */
  accessory?: ReactNode;
}

/** A two-line row. `children` are its number columns, and the name wraps in the width that they leave. */
export function StockListRow(props: StockListRowProps): ReactElement {
  const {
    stock,
    sequence,
    rank,
    rankNote,
    nameAdornment,
    subtitle,
    badges,
    footer,
    accessory,
    children,
    ...touchable
  } = props;
  const colors = useColors();
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Touchable
        testID={`stock-row-${stock.code}`}
        {...touchable}
        onPress={touchable.onPress ?? (() => openStockDetail(stock.code, sequence))}
        style={[styles.target, touchable.style]}
      >
        <View style={styles.columns}>
          {rank !== undefined && <Rank rank={rank} note={rankNote} />}
          <StockLabel stock={stock} nameAdornment={nameAdornment} subtitle={subtitle} badges={badges} />
          {children}
        </View>
        {footer}
      </Touchable>
      {accessory}
    </View>
  );
}

/** The header above `StockListRow`s. `children` are its column titles, and `title` replaces that of the names. */
export function StockListHeader({ title, children }: PropsWithChildren<{ title?: ReactElement }>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.columns, styles.header, { borderColor: colors.border }]}>
      <View style={layout.fill}>{title ?? <ColumnText variant="caption">{t("columns.stock")}</ColumnText>}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  target: { flex: 1, gap: 2, paddingVertical: 10 },
  columns: { flexDirection: "row", alignItems: "center", gap: 6 },
  header: { alignItems: "flex-end", paddingVertical: 6, borderBottomWidth: 1 },
  rank: { alignItems: "center", marginLeft: -5, marginRight: -1 },
  line: { columnGap: 4 },
});
