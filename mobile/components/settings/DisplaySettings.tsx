import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/Icon";
import { OptionList } from "@/components/OptionList";
import { UnreadableDataBanner } from "@/components/UnreadableDataBanner";
import { useServices } from "@/contexts/services-context";
import { useSheet } from "@/contexts/sheet-context";
import { useReportedWrite } from "@/hooks/useReportedWrite";
import { useSettings } from "@/hooks/useSettings";
import { type Settings, settingsSchema } from "@/services/settings";
import { MenuGroup, MenuRow } from "@/components/MenuRow";

type SettingValue = Settings[keyof Settings];

function SettingPicker({ name, icon }: { name: keyof Settings; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const store = useServices().settings;
  const { openSheet } = useSheet();
  const awaitWrite = useReportedWrite();
  const selected = useSettings()[name];
  const title = t(`settings.${name}`);
  const getLabel = (value: SettingValue): string => t(`settings.options.${value}`);
  const options = (
    <OptionList<SettingValue>
      values={settingsSchema.shape[name].options}
      selected={selected}
      getLabel={getLabel}
      onSelect={(value) => void awaitWrite(store.update((settings) => ({ ...settings, [name]: value })))}
    />
  );
  return <MenuRow icon={icon} title={title} value={getLabel(selected)} onPress={() => openSheet(title, options)} />;
}

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  return (
    <MenuGroup title={t("settings.display")}>
      <UnreadableDataBanner store={settings} />
      <SettingPicker name="amountUnit" icon="cash-outline" />
      <SettingPicker name="language" icon="language-outline" />
      <SettingPicker name="theme" icon="moon-outline" />
    </MenuGroup>
  );
}
