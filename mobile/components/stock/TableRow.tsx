import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";
import { useColumnScale, useContentWidth } from "@/hooks/useLayout";

const LABEL_WIDTH = 46;
/** "−213,781" in the body size, with a gap before it. */
const WIDEST_CELL_WIDTH = 68;

export interface TableCell {
  text: string;
  color?: ColorName;
}

interface TableRowProps {
  label: string;
  cells: readonly TableCell[];
  isHeader?: boolean;
}

/** Columns share the width equally, and their text grows with the user's font size for as long as it fits. */
export function TableRow({ label, cells, isHeader }: TableRowProps): ReactElement {
  const colors = useColors();
  const fittingScale = Math.max(1, useContentWidth() / (LABEL_WIDTH + cells.length * WIDEST_CELL_WIDTH));
  const scale = Math.max(1, Math.min(useColumnScale(), fittingScale));
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <ColumnText
        variant="caption"
        color={isHeader ? "secondaryText" : "text"}
        maxFontSizeMultiplier={scale}
        style={{ width: LABEL_WIDTH * scale }}
      >
        {label}
      </ColumnText>
      {cells.map(({ text, color }, index) => (
        <NumberText
          key={index}
          variant={isHeader ? "caption" : "body"}
          color={color}
          maxFontSizeMultiplier={scale}
          style={styles.cell}
        >
          {text}
        </NumberText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 8, borderBottomWidth: 1 },
  cell: { flex: 1 },
});
