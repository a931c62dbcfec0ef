import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { ScrollContent } from "@/components/ScrollContent";
import { CacheSettings } from "@/components/settings/CacheSettings";
import { DataStatus } from "@/components/settings/DataStatus";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { SettingsGroup, SettingsRow } from "@/components/settings/SettingsRow";
import { StackScreen } from "@/components/StackScreen";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("settings.title")}>
      <ScrollContent>
        <DataStatus />
        <DisplaySettings />
        <CacheSettings />
        <SettingsGroup title={t("settings.about")}>
          <SettingsRow icon="lock-closed-outline" title={t("settings.privacy")} subtitle={t("settings.privacyNote")} />
          <SettingsRow icon="information-outline" title={t("settings.version")} value={Constants.expoConfig?.version} />
        </SettingsGroup>
        <AppText variant="caption">{t("common.source")}</AppText>
        <AppText variant="caption">{t("common.disclaimer")}</AppText>
      </ScrollContent>
    </StackScreen>
  );
}
