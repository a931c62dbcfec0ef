import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { SCREEN_PRESETS } from "@/constants/screener";

export function PresetChips({ onSelect }: { onSelect: (screen: Screen & { name: string }) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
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
    </ChipRow>
  );
}
