import { zodResolver } from "@hookform/resolvers/zod";
import { type Screen, screenSchema } from "@lotwise/core";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { DEFAULT_SCREEN, type PresetId, SCREEN_PRESETS } from "@/constants/screener";
import { useShowToast } from "@/contexts/toast-context";
import type { SavedScreen } from "@/services/savedScreens";
import { isSameScreen, toFormValues } from "@/utils/screenForm";
import { useSavedScreens } from "./useSavedScreens";

export interface ScreenEditor {
  form: UseFormReturn<Screen>;
  /** Undefined while a field is invalid. */
  screen: Screen | undefined;
  /** The saved screen that the form was loaded from or last saved to. */
  editedScreen: SavedScreen | undefined;
  loadPreset: (id: PresetId) => void;
  startEditing: (savedScreen: SavedScreen) => void;
  /** Keeps the form's values and makes the saved screen with `id` the edited one. */
  continueEditing: (id: string) => void;
  /** Restores the values from before the edit. */
  stopEditing: () => void;
}

interface EditSession {
  id: string;
  previousValues: Screen;
}

/** The form always has the groups that the schema would default. */
const formSchema = screenSchema as z.ZodType<Screen, Screen>;

export function useScreenEditor(): ScreenEditor {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { screens } = useSavedScreens();
  const [session, setSession] = useState<EditSession>();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: toFormValues(DEFAULT_SCREEN) });
  const values = useWatch({ control: form.control });

  // Validates the whole form, because an error can depend on another field, and a new condition can be invalid.
  const { trigger } = form;
  useEffect(() => void trigger(), [trigger, values]);

  function showValues(nextValues: Screen, nextSession: EditSession | undefined): void {
    form.reset(toFormValues(nextValues));
    setSession(nextSession);
  }

  /** Offers Undo when the replaced values are stored nowhere else. */
  function loadScreen(name: string, screen: Screen, nextSession?: EditSession): void {
    const replacedValues = form.getValues();
    const storedScreens = [DEFAULT_SCREEN, ...Object.values(SCREEN_PRESETS), ...screens];
    showValues(screen, nextSession);
    if (storedScreens.some((stored) => isSameScreen(stored, replacedValues))) return;
    showToast({
      message: t("screener.loaded", { name }),
      action: { label: t("common.undo"), onPress: () => showValues(replacedValues, session) },
    });
  }

  const screen = screenSchema.safeParse(values).data;
  return {
    form,
    screen,
    editedScreen: screens.find(({ id }) => id === session?.id),
    loadPreset: (id) => loadScreen(t(`screener.presets.${id}.name`), SCREEN_PRESETS[id]),
    startEditing: (saved) =>
      loadScreen(saved.name, saved, { id: saved.id, previousValues: session?.previousValues ?? form.getValues() }),
    continueEditing: (id) => setSession({ id, previousValues: session?.previousValues ?? screen ?? DEFAULT_SCREEN }),
    stopEditing: () => showValues(session?.previousValues ?? DEFAULT_SCREEN, undefined),
  };
}
