import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";

const NOTES = ["paymentsNote", "timingNote", "adjustedNote", "etfNote"] as const;

export function YieldHelpChip(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const title = t("dividends.helpTitle");
  const content = (
    <View style={layout.stack}>
      {NOTES.map((note) => (
        <AppText key={note}>{t(`dividends.${note}`)}</AppText>
      ))}
    </View>
  );
  return <Chip icon="help-circle-outline" label={title} onPress={() => openSheet(title, content)} />;
}
