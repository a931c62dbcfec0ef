import { parseTypedNumber } from "@lotwise/core";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { FieldError, Input } from "@/components/TextField";
import { layout, RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import type { ScreenFormValues } from "@/utils/screenForm";

const MAX_INPUT_LENGTH = 9;

export interface NumberFieldSpec {
  name: "n" | "m" | "amount" | "score";
  min: number;
  max: number;
  step: number;
}

/** A typed number with stepper buttons and its inline error. */
export function NumberField({
  conditionIndex,
  name,
  min,
  max,
  step,
}: NumberFieldSpec & { conditionIndex: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { control } = useFormContext<ScreenFormValues>();
  // `deps` revalidates n when m changes, because "n must not exceed m" is reported on n.
  const { field, fieldState } = useController({
    control,
    name: `conditions.${conditionIndex}.${name}`,
    rules: { deps: [`conditions.${conditionIndex}.n`] },
  });
  const label = t(`conditions.fields.${name}`);
  const isAmount = name === "amount";

  function stepValue(direction: 1 | -1): void {
    const stepCount = Math.round((parseTypedNumber(field.value) || 0) / step) + direction;
    field.onChange(String(Math.min(Math.max(stepCount * step, min), max)));
  }

  function describeError(): string {
    if (fieldState.error?.type === "custom") return t("conditions.errors.nAboveM");
    return isAmount ? t("conditions.errors.amount") : t("conditions.errors.range", { min, max });
  }

  return (
    <View style={styles.field}>
      <View style={[layout.row, styles.line]}>
        <ColumnText aria-hidden variant="caption" style={layout.shrink}>
          {label}
        </ColumnText>
        <View
          style={[
            styles.stepper,
            { backgroundColor: colors.background, borderColor: fieldState.invalid ? colors.danger : colors.border },
          ]}
        >
          <IconButton icon="remove" label={t("common.decrease", { label })} onPress={() => stepValue(-1)} />
          <Input
            label={label}
            inputMode={isAmount ? "decimal" : "numeric"}
            maxLength={MAX_INPUT_LENGTH}
            selectTextOnFocus
            value={field.value}
            onChangeText={field.onChange}
            style={[styles.input, isAmount && styles.wideInput]}
          />
          <IconButton icon="add" label={t("common.increase", { label })} onPress={() => stepValue(1)} />
        </View>
      </View>
      {fieldState.invalid && <FieldError message={describeError()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, alignItems: "flex-end", gap: 2, paddingVertical: 4 },
  line: { alignSelf: "stretch", justifyContent: "flex-end" },
  stepper: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS.button },
  input: { width: 44, paddingHorizontal: 0, borderWidth: 0, textAlign: "center" },
  wideInput: { width: 68 },
});
