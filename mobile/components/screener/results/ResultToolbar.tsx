import { SORT_DIRECTIONS } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { OptionList } from "@/components/OptionList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { layout } from "@/constants/layout";
import { RESULT_VIEWS, type ResultView } from "@/constants/screener";
import { useSheet } from "@/contexts/sheet-context";
import type { ResultSort } from "@/hooks/useResultSort";
import type { ScreenResults } from "@/hooks/useScreenResults";
import { describeView } from "@/utils/conditionText";

interface ResultToolbarProps {
  results: ScreenResults;
  view: ResultView;
  onSelectView: (view: ResultView) => void;
  sort: ResultSort;
}

export function ResultToolbar({ results, view, onSelectView, sort }: ResultToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { keys, selectedKey, direction, selectKey } = sort;
  const sortOptions = (
    <>
      <OptionList
        values={keys.map(({ id }) => id)}
        selected={selectedKey.id}
        getLabel={(id) => keys.find((key) => key.id === id)?.title ?? id}
        onSelect={selectKey}
      />
      <OptionList
        heading={t("screener.sortOrder")}
        values={SORT_DIRECTIONS}
        selected={direction}
        getLabel={(value) => t(`screener.directions.${value}`)}
        onSelect={(value) => selectKey(selectedKey.id, value)}
      />
    </>
  );
  return (
    <View style={[layout.spreadRow, layout.screenMargin]}>
      <SegmentedControl
        variant="pills"
        values={RESULT_VIEWS}
        selected={view}
        getLabel={(value) => describeView(t, value, results.rowsByView[value])}
        onSelect={onSelectView}
        style={layout.shrink}
      />
      <Chip
        icon="swap-vertical"
        label={t("screener.sort")}
        onPress={() => openSheet(t("screener.sort"), sortOptions)}
      />
    </View>
  );
}
