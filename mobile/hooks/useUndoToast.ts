import { impactAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useShowToast } from "@/contexts/toast-context";

/** Returns a function that confirms a removal with a haptic and offers Undo. */
export function useUndoToast(): (name: string, undoRemoval: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (name, undoRemoval) => {
    void impactAsync();
    showToast({
      message: t("common.removed", { name }),
      action: { label: t("common.undo"), onPress: () => void undoRemoval() },
    });
  };
}
