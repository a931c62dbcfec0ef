import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Section } from "@/components/Section";
import { UnreadableDataBanner } from "@/components/UnreadableDataBanner";
import { useServices } from "@/contexts/services-context";
import { useSavedScreens } from "@/hooks/useSavedScreens";
import { type SavedScreenProps, SavedScreenRow } from "./SavedScreenRow";

export function SavedScreenList({ onEdit }: Pick<SavedScreenProps, "onEdit">): ReactElement {
  const { t } = useTranslation();
  const { savedScreens } = useServices();
  const { screens } = useSavedScreens();
  return (
    <Section title={t("screener.savedScreens")}>
      <UnreadableDataBanner store={savedScreens} />
      <View>
        {screens.length === 0 && <AppText variant="caption">{t("screener.noSavedScreens")}</AppText>}
        {screens.map((screen) => (
          <SavedScreenRow key={screen.id} screen={screen} onEdit={onEdit} />
        ))}
      </View>
    </Section>
  );
}
