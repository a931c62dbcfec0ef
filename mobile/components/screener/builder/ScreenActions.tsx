import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { useSheet } from "@/contexts/sheet-context";
import type { ScreenEditor } from "@/hooks/useScreenEditor";
import { openScreenRoute } from "@/hooks/useScreenParams";
import { useScreenResults } from "@/hooks/useScreenResults";
import type { ConditionKind } from "@/utils/conditionKinds";
import { isSameScreen } from "@/utils/screenForm";
import { SaveScreenForm } from "../saved/SaveScreenForm";
import { ConditionPicker } from "./ConditionPicker";

function RunButton({ screen }: { screen: Screen }): ReactElement {
  const { t } = useTranslation();
  const { result, rowsByView } = useScreenResults(screen);
  const matches = rowsByView.all ? t("common.stockCount", { count: rowsByView.all.length }) : t("screener.noData");
  return (
    <Button
      label={result ? t("screener.runWithCount", { matches }) : t("screener.run")}
      onPress={() => openScreenRoute("/screen-results", screen)}
      style={styles.run}
    />
  );
}

interface ScreenActionsProps {
  editor: ScreenEditor;
  canAddCondition: boolean;
  onAddCondition: (kind: ConditionKind) => void;
}

export function ScreenActions({ editor, canAddCondition, onAddCondition }: ScreenActionsProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { screen, editedScreen, continueEditing } = editor;
  const saveForm = screen && <SaveScreenForm screen={screen} editedScreen={editedScreen} onSaved={continueEditing} />;
  return (
    <View style={styles.actions}>
      <Button
        variant="outlined"
        icon="add"
        label={t("screener.addCondition")}
        isDisabled={!canAddCondition}
        onPress={() => openSheet(t("screener.addConditionTitle"), <ConditionPicker onSelect={onAddCondition} />)}
        style={styles.secondary}
      />
      <Button
        variant="outlined"
        label={t("common.save")}
        isDisabled={!screen}
        onPress={() => openSheet(t("screener.saveTitle"), saveForm)}
        style={styles.secondary}
      />
      {screen ? (
        <RunButton screen={editedScreen && isSameScreen(screen, editedScreen) ? editedScreen : screen} />
      ) : (
        <Button isDisabled label={t("screener.run")} style={styles.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 2 },
  secondary: { flexGrow: 1 },
  run: { flexGrow: 100, minWidth: 160 },
});
