import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StackScreen } from "./StackScreen";
import { StateMessage } from "./StateMessage";

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("common.appName")}>
      <StateMessage
        icon="compass-outline"
        title={t("states.notFound")}
        action={{ label: t("states.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </StackScreen>
  );
}
