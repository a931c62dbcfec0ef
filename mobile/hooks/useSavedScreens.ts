import type { Screen } from "@lotwise/core";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { type SavedScreen, upsertSavedScreen } from "@/services/savedScreens";
import { useReportedWrite } from "./useReportedWrite";
import { useStore } from "./useStore";
import { useUndoToast } from "./useUndoToast";

interface SavedScreens {
  screens: SavedScreen[];
  /** Replaces the screen with `id`, or creates one. Resolves to whether it was stored. */
  saveScreen: (screen: Screen & { id?: string; name: string }) => Promise<boolean>;
  /** Offers Undo. */
  deleteScreen: (screen: SavedScreen) => Promise<void>;
}

export function useSavedScreens(): SavedScreens {
  const { t } = useTranslation();
  const store = useServices().savedScreens;
  const screens = useStore(store, (state) => state.value);
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();
  const awaitWrite = useReportedWrite();

  const upsertScreen = (screen: SavedScreen, index?: number): Promise<boolean> =>
    awaitWrite(store.update((stored) => upsertSavedScreen(stored, screen, index)));

  return {
    screens,
    saveScreen: async (screen) => {
      const isStored = await upsertScreen({
        ...screen,
        id: screen.id ?? randomUUID(),
        updatedAt: new Date().toISOString(),
      });
      if (isStored) showToast({ message: t("screener.saved", { name: screen.name }) });
      return isStored;
    },
    deleteScreen: async (screen) => {
      const index = screens.findIndex(({ id }) => id === screen.id);
      const isStored = await awaitWrite(store.update((stored) => stored.filter(({ id }) => id !== screen.id)));
      if (isStored) showUndoToast(screen.name, () => upsertScreen(screen, index));
    },
  };
}
