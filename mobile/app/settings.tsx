import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { ScrollContent } from "@/components/ScrollContent";
import { BackupSettings } from "@/components/settings/BackupSettings";
import { CacheSettings } from "@/components/settings/CacheSettings";
import { DataStatus } from "@/components/settings/DataStatus";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { MenuGroup, MenuRow } from "@/components/MenuRow";
import { StackScreen } from "@/components/StackScreen";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("settings.title")}>
      <ScrollContent>
        <DataStatus />
        <DisplaySettings />
        <BackupSettings />
        <CacheSettings />
        <MenuGroup title={t("settings.about")}>
          <MenuRow icon="lock-closed-outline" title={t("settings.privacy")} subtitle={t("settings.privacyNote")} />
          <MenuRow icon="information-outline" title={t("settings.version")} value={Constants.expoConfig?.version} />
        </MenuGroup>
        <AppText variant="caption">{t("common.source")}</AppText>
        <AppText variant="caption">{t("common.disclaimer")}</AppText>
      </ScrollContent>
    </StackScreen>
  );
}
