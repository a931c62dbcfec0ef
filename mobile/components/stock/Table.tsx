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
const WIDEST_CELL_WIDTH = 72;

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

interface RowProps extends TableRow {
  isHeader?: boolean;
  /** The relative width of each cell. They are equal by default. */
  weights?: readonly number[];
}

/** The text grows with the user's font size for as long as it fits, and is smaller where the body size does not. */
function Row({ label, cells, isHeader, weights }: RowProps): ReactElement {
  const colors = useColors();
  const fittingScale = useContentWidth() / (LABEL_WIDTH + cells.length * WIDEST_CELL_WIDTH);
  const scale = Math.max(1, Math.min(useColumnScale(), fittingScale));
  const textColor = isHeader ? "secondaryText" : "text";
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <ColumnText
        variant="caption"
        color={textColor}
        maxFontSizeMultiplier={scale}
        style={{ width: LABEL_WIDTH * scale }}
      >
        {label}
      </ColumnText>
      {cells.map(({ text, color }, index) => (
        <NumberText
          key={index}
          variant={isHeader || fittingScale < 1 ? "caption" : "body"}
          color={color ?? textColor}
          maxFontSizeMultiplier={scale}
          style={{ flex: weights?.[index] ?? 1 }}
        >
          {text}
        </NumberText>
      ))}
    </View>
  );
}

interface TableProps extends Pick<RowProps, "weights"> {
  /** The first is the title of the row labels. */
  titles: readonly string[];
  rows: readonly TableRow[];
  collapsedCount?: number;
}

export function Table({ titles, rows, weights, collapsedCount = Infinity }: TableProps): ReactElement {
  const [label = "", ...cellTitles] = titles;
  return (
    <View>
      <Row isHeader label={label} cells={cellTitles.map((text) => ({ text }))} weights={weights} />
      <ExpandableList
        items={rows}
        collapsedCount={collapsedCount}
        renderItem={(row) => <Row key={row.label} {...row} weights={weights} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 8, borderBottomWidth: 1 },
});
