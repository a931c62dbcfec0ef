import { type Condition, getMetricKey, getShownMetric, type ScreenRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { layout } from "@/constants/layout";
import { describeCondition } from "@/utils/conditionText";
import { formatResultValue, type ResultColumn } from "@/utils/resultColumns";

interface ConditionValuesProps {
  row: ScreenRow;
  columns: readonly ResultColumn[];
}

/** Nested in a caption. */
function LabelledValue({ row, column }: { row: ScreenRow; column: ResultColumn }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <>
      {column.title}{" "}
      <ColumnText variant="caption" color="text">
        {formatResultValue(t, i18n.language, column.reference, column.getValue(row))}
      </ColumnText>
    </>
  );
}

export function ConditionValues({ row, columns }: ConditionValuesProps): ReactElement | null {
  if (columns.length === 0) return null;
  return (
    <View style={[layout.wrappingRow, styles.list]}>
      {columns.map((column) => (
        <ColumnText key={column.id} variant="caption" style={layout.shrink}>
          <LabelledValue row={row} column={column} />
        </ColumnText>
      ))}
    </View>
  );
}

/** Marks each condition as met or not. One without a column is shown as its sentence. */
export function ConditionChecklist(props: ConditionValuesProps & { conditions: readonly Condition[] }): ReactElement {
  const { row, columns, conditions } = props;
  const { t, i18n } = useTranslation();

  function renderCondition(condition: Condition, index: number): ReactElement {
    const isMet = row.matchedConditions.includes(index);
    const reference = getShownMetric(condition);
    const column = reference && columns.find(({ id }) => id === getMetricKey(reference));
    return (
      <ColumnText key={index} variant="caption" color={isMet ? "primary" : "secondaryText"} style={layout.shrink}>
        {isMet ? "✓ " : "✕ "}
        {column ? <LabelledValue row={row} column={column} /> : describeCondition(t, i18n.language, condition)}
      </ColumnText>
    );
  }

  return <View style={[layout.wrappingRow, styles.list]}>{conditions.map(renderCondition)}</View>;
}

const styles = StyleSheet.create({
  list: { columnGap: 12, marginTop: 3 },
});
