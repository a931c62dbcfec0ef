import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { TOUCH_TARGET } from "@/constants/layout";
import { getUnitScale } from "@/utils/metricUnits";
import { getSteppedValue, type StepRange } from "@/utils/screenForm";
import { InputFrame } from "./InputFrame";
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
        style={direction === 1 ? styles.increaseButton : styles.decreaseButton}
      >
        <Icon name={direction === 1 ? "add" : "remove"} size={16} />
      </Touchable>
    );
  }

  return (
    <InputFrame isInvalid={fieldState.invalid}>
      {renderButton(-1)}
      <NumberInput
        label={label}
        inputMode={isAmount ? "decimal" : "numeric"}
        value={field.value}
        scale={isAmount ? getUnitScale("AMOUNT", i18n.language) : 1}
        onChange={field.onChange}
        minWidth={TOUCH_TARGET}
      />
      {renderButton(1)}
    </InputFrame>
  );
}

// The touch targets extend past the frame, over the gaps between the sentence's parts.
const styles = StyleSheet.create({
  decreaseButton: { alignItems: "center", marginLeft: -6 },
  increaseButton: { alignItems: "center", marginRight: -6 },
});
