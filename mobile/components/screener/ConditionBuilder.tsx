import { MAX_CONDITION_COUNT, SCREEN_LOGICS } from "@lotwise/core";
import type { ReactElement } from "react";
import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useSheet } from "@/contexts/sheet-context";
import { createConditionValues, type ScreenFormValues } from "@/utils/screenForm";
import { ConditionCard } from "./ConditionCard";
import { ConditionTypeList } from "./ConditionTypeList";

export function ConditionBuilder(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { field: logic } = useController<ScreenFormValues, "logic">({ name: "logic" });
  const { fields, append, remove } = useFieldArray<ScreenFormValues>({ name: "conditions" });
  const typeList = (
    <ConditionTypeList onSelect={(type) => append(createConditionValues(type), { shouldFocus: false })} />
  );
  return (
    <>
      <SegmentedControl
        values={SCREEN_LOGICS}
        selected={logic.value}
        getLabel={(value) => t(`screener.logics.${value}`)}
        onSelect={logic.onChange}
      />
      {fields.map(({ id }, index) => (
        <ConditionCard key={id} index={index} canRemove={fields.length > 1} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_CONDITION_COUNT ? (
        <Button
          variant="text"
          icon="add"
          label={t("screener.addCondition")}
          onPress={() => openSheet(t("screener.addCondition"), typeList)}
        />
      ) : (
        <AppText variant="caption">{t("screener.conditionLimit", { max: MAX_CONDITION_COUNT })}</AppText>
      )}
    </>
  );
}
