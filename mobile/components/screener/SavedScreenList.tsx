import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, NumberText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { MenuRow } from "@/components/MenuRow";
import { Touchable } from "@/components/Touchable";
import { UnreadableDataBanner } from "@/components/UnreadableDataBanner";
import { layout } from "@/constants/layout";
import { useServices } from "@/contexts/services-context";
import { useSheet } from "@/contexts/sheet-context";
import { useScreenResults } from "@/hooks/useScreenResults";
import { useSavedScreens } from "@/hooks/useSavedScreens";
import { openScreenRoute } from "@/hooks/useScreenParams";
import type { SavedScreen } from "@/services/savedScreens";
import { describeScreen } from "@/utils/conditionText";
import { MISSING_VALUE } from "@/utils/formatNumber";
import { SaveScreenForm } from "./SaveScreenForm";

interface SavedScreenProps {
  screen: SavedScreen;
  onEdit: (screen: SavedScreen) => void;
}

function SavedScreenMenu({ screen, onEdit }: SavedScreenProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { deleteScreen } = useSavedScreens();
  const [isRenaming, setIsRenaming] = useState(false);
  if (isRenaming) return <SaveScreenForm screen={screen} />;

  function runAction(action: (screen: SavedScreen) => unknown): void {
    closeSheet();
    action(screen);
  }

  return (
    <>
      <MenuRow icon="options-outline" title={t("screener.edit")} onPress={() => runAction(onEdit)} />
      <MenuRow icon="create-outline" title={t("screener.rename")} onPress={() => setIsRenaming(true)} />
      <MenuRow icon="trash-outline" title={t("common.delete")} onPress={() => runAction(deleteScreen)} />
    </>
  );
}

function SavedScreenRow({ screen, onEdit }: SavedScreenProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { openSheet } = useSheet();
  const { data } = useScreenResults(screen);
  return (
    <View style={layout.row}>
      <Touchable onPress={() => openScreenRoute("/screen-results", screen)} style={[layout.row, layout.fill]}>
        <View style={layout.fill}>
          <AppText variant="row">{screen.name}</AppText>
          <AppText variant="caption" numberOfLines={2}>
            {describeScreen(t, i18n.language, screen)}
          </AppText>
        </View>
        <NumberText variant="row">
          {data ? t("common.stockCount", { count: data.rows.length }) : MISSING_VALUE}
        </NumberText>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="secondaryText"
        label={t("screener.actions", { name: screen.name })}
        onPress={() => openSheet(screen.name, <SavedScreenMenu screen={screen} onEdit={onEdit} />)}
      />
    </View>
  );
}

export function SavedScreenList({ onEdit }: Pick<SavedScreenProps, "onEdit">): ReactElement {
  const { t } = useTranslation();
  const { savedScreens } = useServices();
  const { screens } = useSavedScreens();
  return (
    <Section title={t("screener.savedScreens")}>
      <UnreadableDataBanner store={savedScreens} />
      {screens.length === 0 && <AppText color="secondaryText">{t("screener.noSavedScreens")}</AppText>}
      {screens.map((screen) => (
        <SavedScreenRow key={screen.id} screen={screen} onEdit={onEdit} />
      ))}
    </Section>
  );
}
