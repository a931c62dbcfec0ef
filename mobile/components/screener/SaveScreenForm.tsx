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

interface SaveScreenFormProps {
  /** With an `id`, the form replaces that saved screen. */
  screen: Screen & { id?: string; name?: string };
  onSaved?: () => void;
}

export function SaveScreenForm({ screen, onSaved }: SaveScreenFormProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { saveScreen } = useSavedScreens();
  const [name, setName] = useState(screen.name ?? "");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function submitName(): Promise<void> {
    const validName = screenNameSchema.safeParse(name).data;
    setErrorMessage(validName === undefined ? t("screener.nameError", { max: MAX_SCREEN_NAME_LENGTH }) : null);
    if (validName === undefined) return;

    setIsSaving(true);
    if (await saveScreen({ ...screen, name: validName })) {
      closeSheet();
      onSaved?.();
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
        defaultValue={screen.name}
        isInvalid={errorMessage !== null}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={() => void submitName()}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <Button label={t("screener.saveTitle")} isDisabled={isSaving} onPress={() => void submitName()} />
    </View>
  );
}
