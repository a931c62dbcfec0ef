import { listKeys } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { type PresetId, SCREEN_PRESETS } from "@/constants/screener";

interface PresetChipsProps {
  selectedId: PresetId | undefined;
  onSelect: (id: PresetId) => void;
}

export function PresetChips({ selectedId, onSelect }: PresetChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ChipRow>
        {listKeys(SCREEN_PRESETS).map((id) => (
          <Chip
            key={id}
            label={t(`screener.presets.${id}.name`)}
            isActive={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption">
        {selectedId ? t(`screener.presets.${selectedId}.description`) : t("screener.presetHint")}
      </AppText>
    </View>
  );
}
