import type { Screen } from "@lotwise/core";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavedScreens } from "@/hooks/useSavedScreens";
import { findScreenByName, type SavedScreen } from "@/services/savedScreens";
import { findPresetId } from "@/utils/screenForm";
import { type SaveChoices, ScreenNameForm } from "./ScreenNameForm";

interface SaveScreenFormProps {
  screen: Screen;
  /** The saved screen that `screen` was loaded from. */
  editedScreen: SavedScreen | undefined;
  onSaved: (id: string) => void;
}

/** A saved screen is replaced only under its own name, or by a button that names it. */
export function SaveScreenForm({ screen, editedScreen, onSaved }: SaveScreenFormProps): ReactElement {
  const { t } = useTranslation();
  // Both are fixed when the sheet opens, so that a second tap repeats the first save.
  const [screens] = useState(useSavedScreens().screens);
  const [newId] = useState(() => randomUUID());

  function getChoices(name: string): SaveChoices {
    if (editedScreen && findScreenByName([editedScreen], name)) {
      return { targets: [{ id: editedScreen.id, label: t("screener.saveChanges") }] };
    }
    const sameNameScreen = findScreenByName(screens, name);
    if (sameNameScreen) {
      const label = t("screener.replace", { name: sameNameScreen.name });
      return { notice: t("screener.nameInUse"), targets: [{ id: sameNameScreen.id, label }] };
    }
    if (!editedScreen) return { targets: [{ id: newId, label: t("screener.saveTitle") }] };
    return {
      targets: [
        { id: newId, label: t("screener.saveAsNew") },
        { id: editedScreen.id, label: t("screener.replace", { name: editedScreen.name }) },
      ],
    };
  }

  const presetId = findPresetId(screen);
  const initialName = editedScreen?.name ?? (presetId ? t(`screener.presets.${presetId}.name`) : "");
  return <ScreenNameForm screen={screen} initialName={initialName} getChoices={getChoices} onSaved={onSaved} />;
}

export function RenameScreenForm({ screen }: { screen: SavedScreen }): ReactElement {
  const { t } = useTranslation();
  const otherScreens = useSavedScreens().screens.filter(({ id }) => id !== screen.id);

  function getChoices(name: string): SaveChoices {
    const isNameInUse = findScreenByName(otherScreens, name) !== undefined;
    return {
      notice: isNameInUse ? t("screener.nameInUse") : undefined,
      targets: [{ id: screen.id, label: t("screener.saveChanges"), isDisabled: isNameInUse }],
    };
  }

  return <ScreenNameForm screen={screen} initialName={screen.name} getChoices={getChoices} />;
}
