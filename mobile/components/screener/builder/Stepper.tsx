import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { getUnitScale } from "@/utils/metricUnits";
import { getSteppedValue, type StepRange } from "@/utils/screenForm";
import { NumberInput } from "./NumberInput";

export type StepperName = "n" | "m" | "amount" | "score";

interface StepperProps {
  /** Of the condition. */
  index: number;
  name: StepperName;
  range: StepRange;
}

/** A typed number between a minus and a plus button. */
export function Stepper({ index, name, range }: StepperProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { control } = useFormContext<Screen>();
  const { field, fieldState } = useController({ control, name: `conditions.${index}.${name}` });
  const label = t(`conditions.fields.${name}`);
  const isAmount = name === "amount";

  function renderButton(direction: 1 | -1): ReactElement {
    const steppedValue = getSteppedValue(field.value, direction, range);
    return (
      <Touchable
        aria-label={t(direction === 1 ? "common.increase" : "common.decrease", { label })}
        disabled={steppedValue === null}
        onPress={() => field.onChange(steppedValue)}
        style={styles.button}
      >
        <Icon name={direction === 1 ? "add" : "remove"} size={16} />
      </Touchable>
    );
  }

  const borderColor = fieldState.invalid ? colors.danger : colors.border;
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background, borderColor }]}>
      {renderButton(-1)}
      <NumberInput
        label={label}
        inputMode={isAmount ? "decimal" : "numeric"}
        value={field.value}
        scale={isAmount ? getUnitScale("AMOUNT", i18n.language) : 1}
        onChange={field.onChange}
        style={[styles.input, isAmount && styles.wideInput]}
      />
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS.chip },
  button: { alignItems: "center" },
  input: { width: 44, paddingHorizontal: 0, borderWidth: 0, textAlign: "center" },
  wideInput: { width: 64 },
});
