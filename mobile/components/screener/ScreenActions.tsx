import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useScreenResults } from "@/hooks/useScreenResults";
import { openScreenRoute } from "@/hooks/useScreenParams";
import type { SavedScreen } from "@/services/savedScreens";
import { screenFormSchema, type ScreenFormValues } from "@/utils/screenForm";
import { SaveScreenForm } from "./SaveScreenForm";

function RunButton({ screen }: { screen: Screen }): ReactElement {
  const { t } = useTranslation();
  const { data } = useScreenResults(screen);
  const label = data
    ? t("screener.runWithCount", { matches: t("common.stockCount", { count: data.rows.length }) })
    : t("screener.run");
  return <Button label={label} onPress={() => openScreenRoute("/screen-results", screen)} style={layout.fill} />;
}

interface ScreenActionsProps {
  editedScreen: SavedScreen | undefined;
  onSaved: () => void;
}

export function ScreenActions({ editedScreen, onSaved }: ScreenActionsProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const screen = screenFormSchema.safeParse(useWatch<ScreenFormValues>()).data;

  function openSaveSheet(): void {
    if (screen)
      openSheet(t("screener.saveTitle"), <SaveScreenForm screen={{ ...editedScreen, ...screen }} onSaved={onSaved} />);
  }

  return (
    <View style={layout.row}>
      <Button
        variant="outlined"
        label={t("common.save")}
        isDisabled={!screen}
        onPress={openSaveSheet}
        style={styles.save}
      />
      {screen ? <RunButton screen={screen} /> : <Button isDisabled label={t("screener.run")} style={layout.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  save: { minWidth: 100 },
});
