import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { RestrictionNotice } from "@/components/ListNotices";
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
      <RestrictionNotice market={screen.market ?? undefined} />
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
  const isSortedByPrice = selectedKey.id !== mainColumn.id;
  const sortedHeading = isSortedByPrice ? selectedKey.title : mainColumn.heading;
  const sortedTitle = { title: `${SORT_ARROWS[direction]}${sortedHeading}`, color: "primary" } as const;
  return (
    <StockListHeader>
      <ColumnTitle width={PRICE_COLUMN_WIDTH} {...(isSortedByPrice ? sortedTitle : { title: t("columns.close") })} />
      <View style={styles.valueColumn}>
        <ColumnTitle width={VALUE_COLUMN_WIDTH} {...(isSortedByPrice ? { title: mainColumn.heading } : sortedTitle)} />
      </View>
    </StockListHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: 2 },
  valueColumn: { marginRight: STAR_COLUMN_WIDTH },
});
