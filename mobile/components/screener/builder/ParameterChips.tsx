import type { FlowGroup, Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { OptionChip } from "@/components/OptionChip";

interface ParameterChipProps<Value> {
  /** Of the condition. */
  index: number;
  values: readonly Value[];
}

export function GroupChip({ index, values }: ParameterChipProps<FlowGroup>): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Screen>();
  const { field } = useController({ control, name: `conditions.${index}.group` });
  return (
    <OptionChip
      title={t("conditions.fields.group")}
      values={values}
      selected={field.value ?? "FOREIGN"}
      getLabel={(group) => t(`groups.${group}`)}
      onSelect={field.onChange}
    />
  );
}

export function PeriodChip({ index, values }: ParameterChipProps<number>): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Screen>();
  const { field } = useController({ control, name: `conditions.${index}.days` });
  return (
    <OptionChip
      title={t("conditions.fields.days")}
      values={values}
      selected={field.value ?? 1}
      getLabel={(days) => (days === 1 ? t("periods.1") : t("conditions.dayCount", { days }))}
      onSelect={field.onChange}
    />
  );
}
