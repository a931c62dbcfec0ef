import { getScreenerMetric, type Screen, type ScreenerMetricId } from "@lotwise/core";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type KeyboardTypeOptions, Platform, StyleSheet, View } from "react-native";
import { AppText, ColumnText } from "@/components/AppText";
import { FieldError } from "@/components/TextField";
import { layout } from "@/constants/layout";
import { getUnitScale } from "@/utils/metricUnits";
import { InputFrame } from "./InputFrame";
import { NumberInput } from "./NumberInput";
import { GroupChip, PeriodChip } from "./ParameterChips";

/** No numeric keypad of iOS has a minus key. */
const SIGNED_KEYBOARD: KeyboardTypeOptions = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
const INPUT_WIDTH = 54;

interface MetricFieldsProps {
  /** Of the condition. */
  index: number;
  metric: ScreenerMetricId;
}

/** The form of any metric: the parameters, the unit and the keypad come from its definition. */
export function MetricFields({ index, metric }: MetricFieldsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { control } = useFormContext<Screen>();
  const min = useController({ control, name: `conditions.${index}.min` });
  const max = useController({ control, name: `conditions.${index}.max` });
  const { parameters, unit, isSigned } = getScreenerMetric(metric);
  const error = min.fieldState.error ?? max.fieldState.error;
  const hasBound = typeof (min.field.value ?? max.field.value) === "number";

  function describeError(errorType: string): string {
    if (errorType !== "custom") return t("conditions.errors.number");
    return t(hasBound ? "conditions.errors.minAboveMax" : "conditions.errors.noBound");
  }

  const renderBound = (label: string, { field, fieldState }: typeof min | typeof max): ReactElement => (
    <InputFrame isInvalid={fieldState.invalid}>
      <NumberInput
        label={label}
        placeholder={t("conditions.unbounded")}
        keyboardType={isSigned ? SIGNED_KEYBOARD : "decimal-pad"}
        value={field.value ?? null}
        scale={getUnitScale(unit, i18n.language)}
        onChange={field.onChange}
        minWidth={INPUT_WIDTH}
      />
    </InputFrame>
  );

  const unitName = t(`conditions.units.${unit}.name`);
  return (
    <>
      <View style={layout.wrappingRow}>
        {parameters?.group && <GroupChip index={index} values={parameters.group} />}
        {parameters?.days && <PeriodChip index={index} values={parameters.days} />}
        <View style={[layout.row, styles.bounds]}>
          {renderBound(t("conditions.fields.min", { unit: unitName }), min)}
          <ColumnText aria-hidden>{t("conditions.rangeSeparator")}</ColumnText>
          {renderBound(t("conditions.fields.max", { unit: unitName }), max)}
          <ColumnText aria-hidden>{unitName}</ColumnText>
        </View>
      </View>
      {error && <FieldError message={describeError(error.type)} />}
      {!hasBound && <AppText variant="caption">{t(`metrics.${metric}.description`)}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { gap: 4 },
});
