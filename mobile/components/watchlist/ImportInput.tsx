import { getStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { FieldError, TextField } from "@/components/TextField";
import { layout } from "@/constants/layout";
import { useServices } from "@/contexts/services-context";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { MAX_INPUT_BYTES, pickTextFile } from "@/services/textFile";
import { describeImportFailure } from "@/utils/fileFailureText";

/** A native text field is slow to lay out more, so it shows the start of longer text and cannot edit it. */
const MAX_EDITABLE_LENGTH = 20_000;

/** The text to import: typed, pasted, or read from a file. Text over the size limit leaves the earlier text as it is. */
export function ImportInput({ onChangeText }: { onChangeText: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const runExclusively = useExclusiveTask();
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function replaceText(nextText: string): void {
    const isTooLarge = new TextEncoder().encode(nextText).length > MAX_INPUT_BYTES;
    setErrorMessage(isTooLarge ? t("stockImport.failures.tooLarge") : null);
    if (isTooLarge) return;
    setText(nextText);
    onChangeText(nextText);
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await getStringAsync();
    if (clipboardText.trim() === "") setErrorMessage(t("stockImport.failures.emptyClipboard"));
    else replaceText(clipboardText);
  }

  async function readFile(): Promise<void> {
    const fileText = await pickTextFile(device);
    if (fileText !== null) replaceText(fileText);
  }

  function loadText(readText: () => Promise<void>): void {
    Keyboard.dismiss();
    runExclusively(() => readText().catch((error: unknown) => setErrorMessage(describeImportFailure(t, error))));
  }

  return (
    <View style={styles.input}>
      <TextField
        multiline
        label={t("stockImport.field")}
        placeholder={t("stockImport.placeholder")}
        autoCapitalize="none"
        value={text.slice(0, MAX_EDITABLE_LENGTH)}
        readOnly={text.length > MAX_EDITABLE_LENGTH}
        isInvalid={errorMessage !== null}
        onChangeText={replaceText}
        style={styles.field}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <View style={layout.row}>
        <Button
          variant="tinted"
          icon="clipboard-outline"
          label={t("stockImport.paste")}
          isDisabled={text !== ""}
          onPress={() => loadText(pasteText)}
          style={layout.fill}
        />
        <Button
          variant="tinted"
          icon="document-outline"
          label={t("stockImport.pickFile")}
          isDisabled={text !== ""}
          onPress={() => loadText(readFile)}
          style={layout.fill}
        />
      </View>
      {text !== "" && (
        <Button
          isCompact
          variant="text"
          icon="close"
          label={t("common.clear")}
          onPress={() => replaceText("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: 8, paddingTop: 14 },
  field: { height: 120, paddingVertical: 10, textAlignVertical: "top" },
  // Opposite the field's label.
  clear: { position: "absolute", top: 0, right: -10 },
});
