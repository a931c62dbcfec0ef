import {
  type ConditionType,
  CUM_AMOUNT_PERIODS,
  GROUPS,
  listKeys,
  mapValues,
  MAX_CONDITION_DAYS,
  MAX_SCORE,
  MIN_CONSECUTIVE_DAYS,
  type Screen,
} from "@lotwise/core";
import type { ReactElement } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { Trans, useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { FieldError } from "@/components/TextField";
import { layout } from "@/constants/layout";
import type { StepRange } from "@/utils/screenForm";
import { GroupChip, PeriodChip } from "./ParameterChips";
import { Stepper, type StepperName } from "./Stepper";

const AMOUNT_STEP = 50_000_000;

function getStepRanges(type: ConditionType): Record<StepperName, StepRange> {
  return {
    n: { min: type === "N_OF_M_BUY" ? 1 : MIN_CONSECUTIVE_DAYS, max: MAX_CONDITION_DAYS, step: 1 },
    m: { min: 1, max: MAX_CONDITION_DAYS, step: 1 },
    amount: { min: AMOUNT_STEP, max: Infinity, step: AMOUNT_STEP },
    score: { min: 0, max: MAX_SCORE, step: 5 },
  };
}

interface SentenceFieldsProps {
  /** Of the condition. */
  index: number;
  type: Exclude<ConditionType, "METRIC">;
}

/** The condition's sentence with its controls. The translation names the controls, in its language's word order. */
export function SentenceFields({ index, type }: SentenceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getFieldState } = useFormContext<Screen>();
  const formState = useFormState({ control });
  const ranges = getStepRanges(type);

  function listErrorMessages(name: StepperName): string[] {
    const { error } = getFieldState(`conditions.${index}.${name}`, formState);
    if (!error) return [];
    if (error.type === "custom") return [t("conditions.errors.nAboveM")];
    const { min, max } = ranges[name];
    return [name === "amount" ? t("conditions.errors.amount") : t("conditions.errors.range", { min, max })];
  }

  const components = {
    ...mapValues(ranges, (range, name) => <Stepper index={index} name={name} range={range} />),
    group: <GroupChip index={index} values={GROUPS} />,
    days: <PeriodChip index={index} values={CUM_AMOUNT_PERIODS} />,
    text: <ColumnText style={layout.shrink} />,
    // Moves to the next line as a whole.
    phrase: <View style={[layout.wrappingRow, layout.shrink]} />,
  };
  return (
    <>
      <View style={layout.wrappingRow}>
        <Trans t={t} i18nKey={`conditions.types.${type}.form`} components={components} />
      </View>
      {[...new Set(listKeys(ranges).flatMap(listErrorMessages))].map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </>
  );
}
