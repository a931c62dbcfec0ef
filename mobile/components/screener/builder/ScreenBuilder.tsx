import { MAX_CONDITION_COUNT } from "@lotwise/core";
import type { ReactElement } from "react";
import { FormProvider, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { useDoubleTapCheck } from "@/hooks/useDoubleTapCheck";
import type { ScreenEditor } from "@/hooks/useScreenEditor";
import { type ConditionKind, createCondition, getConditionKind } from "@/utils/conditionKinds";
import { findPresetId, isSameScreen } from "@/utils/screenForm";
import { ConditionCard } from "./ConditionCard";
import { PresetChips } from "./PresetChips";
import { ScreenActions } from "./ScreenActions";
import { ScreenFilters } from "./ScreenFilters";

export function ScreenBuilder({ editor }: { editor: ScreenEditor }): ReactElement {
  const { t } = useTranslation();
  const { form, screen, editedScreen } = editor;
  const { fields, append, update, remove } = useFieldArray({ control: form.control, name: "conditions" });
  const isDoubleTap = useDoubleTapCheck();
  const canAddCondition = fields.length < MAX_CONDITION_COUNT;
  const isSaved = screen && editedScreen && isSameScreen(screen, editedScreen);

  function addCondition(kind: ConditionKind): void {
    // `fields` is from the render that opened the picker, so a second tap in that picker finds a longer list.
    if (form.getValues("conditions").length === fields.length) append(createCondition(kind), { shouldFocus: false });
  }

  /** The next card moves under the finger, where a second tap would remove it too. */
  function removeCondition(index: number): void {
    if (!isDoubleTap()) remove(index);
  }

  const stopButton = editedScreen && (
    <Button
      isCompact
      variant="tinted"
      label={t(isSaved ? "screener.done" : "common.cancel")}
      onPress={editor.stopEditing}
    />
  );
  return (
    <FormProvider {...form}>
      <Section
        title={editedScreen ? t("screener.editing", { name: editedScreen.name }) : t("screener.builder")}
        action={stopButton}
      >
        <PresetChips selectedId={screen && findPresetId(screen)} onSelect={editor.loadPreset} />
        <ScreenFilters />
        {fields.map((field, index) => (
          <ConditionCard
            key={field.id}
            index={index}
            kind={getConditionKind(field)}
            isOnlyCondition={fields.length === 1}
            onChangeKind={(kind) => update(index, createCondition(kind, form.getValues(`conditions.${index}`)))}
            onRemove={() => removeCondition(index)}
          />
        ))}
        {!canAddCondition && (
          <AppText variant="caption">{t("screener.conditionLimit", { max: MAX_CONDITION_COUNT })}</AppText>
        )}
        <ScreenActions editor={editor} canAddCondition={canAddCondition} onAddCondition={addCondition} />
      </Section>
    </FormProvider>
  );
}
