import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/Chip";
import { SCREEN_MARGIN } from "@/constants/layout";
import { SCREEN_PRESETS } from "@/constants/screener";

export function PresetChips({ onSelect }: { onSelect: (screen: Screen & { name: string }) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {SCREEN_PRESETS.map((preset) => {
        const name = t(`screener.presets.${preset.name}`);
        return (
          <Chip
            key={preset.name}
            label={name}
            onPress={() => onSelect({ name, logic: "AND", conditions: preset.conditions })}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_MARGIN, marginBottom: -5 },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
