import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText, NumberText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/IconButton";
import { MenuRow } from "@/components/MenuRow";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useColors } from "@/contexts/theme-context";
import { useSavedScreens } from "@/hooks/useSavedScreens";
import { openScreenRoute } from "@/hooks/useScreenParams";
import { type ScreenResults, useScreenResults } from "@/hooks/useScreenResults";
import type { SavedScreen } from "@/services/savedScreens";
import { describeScreen, describeView } from "@/utils/conditionText";
import { MISSING_VALUE } from "@/utils/formatNumber";
import { DataGapCaption } from "../DataGapNotice";
import { RenameScreenForm } from "./SaveScreenForm";

export interface SavedScreenProps {
  screen: SavedScreen;
  onEdit: (screen: SavedScreen) => void;
}

function SavedScreenMenu({ screen, onEdit }: SavedScreenProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { closeSheet } = useSheet();
  const { deleteScreen } = useSavedScreens();
  const [isRenaming, setIsRenaming] = useState(false);
  if (isRenaming) return <RenameScreenForm screen={screen} />;

  function runAction(action: (screen: SavedScreen) => unknown): void {
    closeSheet();
    action(screen);
  }

  return (
    <>
      <AppText variant="caption">{describeScreen(t, i18n.language, screen)}</AppText>
      <MenuRow icon="options-outline" title={t("screener.edit")} onPress={() => runAction(onEdit)} />
      <MenuRow icon="create-outline" title={t("screener.rename")} onPress={() => setIsRenaming(true)} />
      <MenuRow icon="trash-outline" title={t("common.delete")} onPress={() => runAction(deleteScreen)} />
    </>
  );
}

function MatchCounts({ results: { result, rowsByView } }: { results: ScreenResults }): ReactElement {
  const { t } = useTranslation();
  if (!rowsByView.all)
    return <ColumnText color="secondaryText">{result ? t("screener.noData") : MISSING_VALUE}</ColumnText>;
  const newLabel = describeView(t, "new", rowsByView.new);
  return (
    <View style={[layout.row, styles.counts]}>
      {rowsByView.new?.length ? (
        <Badge variant="filled" label={newLabel} />
      ) : (
        <NumberText variant="caption">{newLabel}</NumberText>
      )}
      <NumberText variant="caption">{describeView(t, "departed", rowsByView.departed)}</NumberText>
      <NumberText variant="row" style={styles.total}>
        {t("common.stockCount", { count: rowsByView.all.length })}
      </NumberText>
    </View>
  );
}

export function SavedScreenRow({ screen, onEdit }: SavedScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { openSheet } = useSheet();
  const results = useScreenResults(screen);
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Touchable
        testID="saved-screen"
        onPress={() => openScreenRoute("/screen-results", screen)}
        style={styles.summary}
      >
        <View style={[layout.spreadRow, styles.titleLine]}>
          <ColumnText variant="row" style={styles.name}>
            {screen.name}
          </ColumnText>
          <MatchCounts results={results} />
        </View>
        <DataGapCaption gaps={results.gaps} />
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          color="secondaryText"
          label={t("screener.actions", { name: screen.name })}
          onPress={() => openSheet(screen.name, <SavedScreenMenu screen={screen} onEdit={onEdit} />)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  summary: { flex: 1, paddingVertical: 8 },
  // At a large font size, the counts move under the name.
  titleLine: { flexWrap: "wrap" },
  name: { flexGrow: 1, flexBasis: 100 },
  counts: { marginLeft: "auto" },
  total: { minWidth: 48 },
  // Aligns the icon, not its touch target, with the screen margin.
  menuButton: { marginRight: -10 },
});
