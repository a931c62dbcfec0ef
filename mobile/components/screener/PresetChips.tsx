import { listKeys, type Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { SCREEN_PRESETS } from "@/constants/screener";

export function PresetChips({ onSelect }: { onSelect: (screen: Screen & { name: string }) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {listKeys(SCREEN_PRESETS).map((id) => {
        const name = t(`screener.presets.${id}`);
        return <Chip key={id} label={name} onPress={() => onSelect({ name, ...SCREEN_PRESETS[id] })} />;
      })}
    </ChipRow>
  );
}
