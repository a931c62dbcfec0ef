import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { ColumnTitle, PRICE_COLUMN_WIDTH } from "@/components/NumberColumn";
import { StockListHeader } from "@/components/StockListRow";
import type { ResultView } from "@/constants/screener";
import type { ResultSort } from "@/hooks/useResultSort";
import { describeScreen } from "@/utils/conditionText";
import type { DataGap } from "@/utils/screenDataGaps";
import { DataGapBanner } from "../DataGapNotice";
import { STAR_COLUMN_WIDTH, VALUE_COLUMN_WIDTH } from "./ScreenResultRow";

const SORT_ARROWS = { DESC: "↓", ASC: "↑" };

interface ResultHeaderProps {
  screen: Screen;
  view: ResultView;
  gaps: readonly DataGap[];
}

export function ResultHeader({ screen, view, gaps }: ResultHeaderProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText variant="caption">{describeScreen(t, i18n.language, screen)}</AppText>
      {view === "departed" && <AppText variant="caption">{t("screener.departedNote")}</AppText>}
      <DataGapBanner gaps={gaps} />
    </View>
  );
}

/** The sorted column has the direction's arrow. */
export function ResultColumnTitles({
  sort: { selectedKey, direction, mainColumn },
}: {
  sort: ResultSort;
}): ReactElement {
  const { t } = useTranslation();
  const sortedTitle = { title: `${selectedKey.title}\u00A0${SORT_ARROWS[direction]}`, color: "primary" } as const;
  const isSortedByPrice = selectedKey.id !== mainColumn.id;
  return (
    <StockListHeader>
      <ColumnTitle width={PRICE_COLUMN_WIDTH} {...(isSortedByPrice ? sortedTitle : { title: t("columns.close") })} />
      <ColumnTitle width={VALUE_COLUMN_WIDTH} {...(isSortedByPrice ? { title: mainColumn.title } : sortedTitle)} />
      <View style={styles.starColumn} />
    </StockListHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: 2 },
  starColumn: { width: STAR_COLUMN_WIDTH },
});
