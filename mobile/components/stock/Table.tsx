import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import { ExpandableList } from "@/components/ExpandableList";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";
import { useColumnScale, useContentWidth } from "@/hooks/useLayout";
import { getSignColor } from "@/utils/signColor";

const LABEL_WIDTH = 46;
/** "−213,781" in the body size, with a gap before it. */
const WIDEST_CELL_WIDTH = 68;

interface TableCell {
  text: string;
  color?: ColorName;
}

interface TableRow {
  label: string;
  cells: readonly TableCell[];
}

export function buildSignedCell(value: number | null, formatValue: (value: number | null) => string): TableCell {
  return { text: formatValue(value), color: getSignColor(value) };
}

/** Columns share the width equally, and their text grows with the user's font size for as long as it fits. */
function Row({ label, cells, isHeader }: TableRow & { isHeader?: boolean }): ReactElement {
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

interface TableProps {
  /** The first is the title of the row labels. */
  titles: readonly string[];
  rows: readonly TableRow[];
  collapsedCount?: number;
}

export function Table({ titles: [label = "", ...titles], rows, collapsedCount = Infinity }: TableProps): ReactElement {
  return (
    <View>
      <Row isHeader label={label} cells={titles.map((text) => ({ text }))} />
      <ExpandableList
        items={rows}
        collapsedCount={collapsedCount}
        renderItem={(row) => <Row key={row.label} {...row} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 8, borderBottomWidth: 1 },
  cell: { flex: 1 },
});
