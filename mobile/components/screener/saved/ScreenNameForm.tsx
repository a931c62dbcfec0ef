import type { Screen } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { FieldError, TextField } from "@/components/TextField";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useSavedScreens } from "@/hooks/useSavedScreens";
import { MAX_SCREEN_NAME_LENGTH, screenNameSchema } from "@/services/savedScreens";

/** A button that stores the screen under `id`. */
interface SaveTarget {
  id: string;
  label: string;
  isDisabled?: boolean;
}

export interface SaveChoices {
  /** The keyboard's Done key chooses the first. */
  targets: [SaveTarget, ...SaveTarget[]];
  notice?: string;
}

interface ScreenNameFormProps {
  screen: Screen;
  initialName: string;
  getChoices: (name: string) => SaveChoices;
  onSaved?: (id: string) => void;
}

export function ScreenNameForm({ screen, initialName, getChoices, onSaved }: ScreenNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { saveScreen } = useSavedScreens();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const { targets, notice } = getChoices(name);
  const message = errorMessage ?? notice;

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(undefined);
  }

  async function submitName({ id, isDisabled }: SaveTarget): Promise<void> {
    if (isDisabled) return;
    const validName = screenNameSchema.safeParse(name).data;
    setErrorMessage(validName === undefined ? t("screener.nameError", { max: MAX_SCREEN_NAME_LENGTH }) : undefined);
    if (validName === undefined) return;

    setIsSaving(true);
    if (await saveScreen({ ...screen, id, name: validName })) {
      closeSheet();
      onSaved?.(id);
    } else {
      // The sheet stays open with the typed name, and it covers the toast.
      setErrorMessage(t("screener.notSaved"));
      setIsSaving(false);
    }
  }

  return (
    <View style={layout.stack}>
      <TextField
        autoFocus
        label={t("screener.name")}
        defaultValue={initialName}
        isInvalid={errorMessage !== undefined}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={() => void submitName(targets[0])}
      />
      {message !== undefined && <FieldError message={message} />}
      {targets.map((target, index) => (
        <Button
          key={target.id}
          variant={index === 0 ? "filled" : "outlined"}
          label={target.label}
          isDisabled={isSaving || target.isDisabled}
          onPress={() => void submitName(target)}
        />
      ))}
    </View>
  );
}
