import { zodResolver } from "@hookform/resolvers/zod";
import type { Screen } from "@lotwise/core";
import { type ReactElement, useRef, useState } from "react";
import { FormProvider, type KeepStateOptions, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Banner } from "@/components/Banner";
import { ConditionBuilder } from "@/components/screener/ConditionBuilder";
import { PresetChips } from "@/components/screener/PresetChips";
import { SavedScreenList } from "@/components/screener/SavedScreenList";
import { ScreenActions } from "@/components/screener/ScreenActions";
import { ScrollContent } from "@/components/ScrollContent";
import { TabScreen } from "@/components/TabScreen";
import { useShowToast } from "@/contexts/toast-context";
import { useSavedScreens } from "@/hooks/useSavedScreens";
import { createConditionValues, screenFormSchema, type ScreenFormValues, toFormValues } from "@/utils/screenForm";

const DEFAULT_VALUES: ScreenFormValues = { logic: "AND", conditions: [createConditionValues("CONSEC_BUY")] };

export default function ScreenerScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useForm({ resolver: zodResolver(screenFormSchema), defaultValues: DEFAULT_VALUES, mode: "onChange" });
  const { isDirty } = useFormState({ control: form.control });
  const [editedId, setEditedId] = useState<string>();
  const editedScreen = useSavedScreens().screens.find(({ id }) => id === editedId);

  function showValues(values: ScreenFormValues, id: string | undefined, resetOptions?: KeepStateOptions): void {
    form.reset(values, resetOptions);
    setEditedId(id);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  /** Offers Undo when it replaces conditions that the user has edited. */
  function loadScreen(screen: Screen & { name: string; id?: string }): void {
    const previousValues = form.getValues();
    showValues(toFormValues(screen), screen.id);
    if (!isDirty) return;
    // Keeping the defaults leaves the restored values dirty, so that the next preset offers Undo too.
    const restoreValues = (): void => showValues(previousValues, editedId, { keepDefaultValues: true });
    showToast({
      message: t("screener.loaded", { name: screen.name }),
      action: { label: t("common.undo"), onPress: restoreValues },
    });
  }

  return (
    <TabScreen title={t("tabs.screener")}>
      <ScrollContent ref={scrollRef}>
        <PresetChips onSelect={loadScreen} />
        {editedScreen && (
          <Banner
            icon="create-outline"
            message={t("screener.editing", { name: editedScreen.name })}
            action={{ label: t("common.cancel"), onPress: () => setEditedId(undefined) }}
          />
        )}
        <FormProvider {...form}>
          <ConditionBuilder />
          <ScreenActions editedScreen={editedScreen} onSaved={() => setEditedId(undefined)} />
        </FormProvider>
        <SavedScreenList onEdit={loadScreen} />
      </ScrollContent>
    </TabScreen>
  );
}
