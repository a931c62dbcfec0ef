import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { type SavedScreen, upsertSavedScreen } from "@/services/savedScreens";
import { useReportedWrite } from "./useReportedWrite";
import { useStore } from "./useStore";
import { useUndoToast } from "./useUndoToast";

interface SavedScreens {
  screens: SavedScreen[];
  /** Offers Undo when it replaces the screen with the same `id`. Resolves to whether it was stored. */
  saveScreen: (screen: Omit<SavedScreen, "updatedAt">) => Promise<boolean>;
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
      const replacedScreen = screens.find(({ id }) => id === screen.id);
      const action = replacedScreen && { label: t("common.undo"), onPress: () => void upsertScreen(replacedScreen) };
      const isStored = await upsertScreen({ ...screen, updatedAt: new Date().toISOString() });
      if (isStored) showToast({ message: t("screener.saved", { name: screen.name }), action });
      return isStored;
    },
    deleteScreen: async (screen) => {
      const index = screens.findIndex(({ id }) => id === screen.id);
      const isStored = await awaitWrite(store.update((stored) => stored.filter(({ id }) => id !== screen.id)));
      if (isStored) showUndoToast(screen.name, () => upsertScreen(screen, index));
    },
  };
}
