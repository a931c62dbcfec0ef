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
      {column.label}{" "}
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

interface ConditionChecklistProps extends ConditionValuesProps {
  conditions: readonly Condition[];
  isDeparted: boolean;
}

/** Marks each value as met or not. A condition without a value is listed when it explains the match or the exit. */
export function ConditionChecklist({ row, columns, conditions, isDeparted }: ConditionChecklistProps): ReactElement {
  const { t, i18n } = useTranslation();

  function renderCondition(condition: Condition, index: number): ReactElement | null {
    const isMet = row.matchedConditions.includes(index);
    const reference = getShownMetric(condition);
    const column = reference && columns.find(({ id }) => id === getMetricKey(reference));
    const explainsRow = isDeparted ? !isMet : isMet;
    if (!column && !explainsRow) return null;
    const isUnknown = column?.getValue(row) === null;
    return (
      <ColumnText key={index} variant="caption" color={isMet ? "primary" : "secondaryText"} style={layout.shrink}>
        {!isUnknown && (isMet ? "✓ " : "✕ ")}
        {column ? <LabelledValue row={row} column={column} /> : describeCondition(t, i18n.language, condition)}
      </ColumnText>
    );
  }

  return <View style={[layout.wrappingRow, styles.list]}>{conditions.map(renderCondition)}</View>;
}

const styles = StyleSheet.create({
  list: { columnGap: 12, marginTop: 3 },
});
