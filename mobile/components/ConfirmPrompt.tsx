import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { AppText } from "./AppText";
import { Button } from "./Button";

interface ConfirmPromptProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** The content of a sheet that asks before a destructive action. */
export function ConfirmPrompt({ message, confirmLabel, onConfirm }: ConfirmPromptProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  function confirmAction(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <View style={layout.stack}>
      <AppText>{message}</AppText>
      <View style={layout.row}>
        <Button variant="outlined" label={t("common.cancel")} onPress={closeSheet} style={layout.fill} />
        <Button label={confirmLabel} onPress={confirmAction} style={layout.fill} />
      </View>
    </View>
  );
}
