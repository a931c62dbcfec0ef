import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/contexts/sheet-context";
import { useReportedWrite } from "@/hooks/useReportedWrite";
import { useStore } from "@/hooks/useStore";
import type { UserDataStore } from "@/services/UserDataStore";
import { Banner } from "./Banner";
import { ConfirmPrompt } from "./ConfirmPrompt";

export function UnreadableDataBanner<Value>({ store }: { store: UserDataStore<Value> }): ReactElement | null {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const awaitWrite = useReportedWrite();
  const isUnreadable = useStore(store, (state) => state.isUnreadable);
  if (!isUnreadable) return null;

  const label = t("storage.startOver");
  const prompt = (
    <ConfirmPrompt
      message={t("storage.startOverMessage")}
      confirmLabel={label}
      onConfirm={() => void awaitWrite(store.archiveUnreadableValue())}
    />
  );
  return (
    <Banner
      icon="warning-outline"
      message={t("storage.unreadable")}
      action={{ label, onPress: () => openSheet(label, prompt) }}
    />
  );
}
