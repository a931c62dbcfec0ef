import { RANKING_SORTS, type RankingsQuery, SIDES } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/ChipRow";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { OptionChip } from "@/components/OptionChip";
import { SegmentedControl } from "@/components/SegmentedControl";
import { layout } from "@/constants/layout";
import { GroupControl, PeriodControl } from "@/components/FlowControls";
import { PriceRangeChip } from "./PriceRangeChip";

interface RankingFilterBarProps {
  filter: RankingsQuery;
  onChange: (changes: Partial<RankingsQuery>) => void;
}

export function RankingFilterBar({ filter, onChange }: RankingFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <GroupControl selected={filter.group} onSelect={(group) => onChange({ group })} />
      <View style={layout.spreadRow}>
        <PeriodControl selected={filter.period} onSelect={(period) => onChange({ period })} />
        <SegmentedControl
          values={SIDES}
          selected={filter.side}
          selectedColor={filter.side === "BUY" ? "positive" : "negative"}
          getLabel={(side) => t(`sides.${side}`)}
          onSelect={(side) => onChange({ side })}
          style={styles.sides}
        />
      </View>
      <ChipRow>
        <OptionChip
          title={t("rankings.sortTitle")}
          values={RANKING_SORTS}
          selected={filter.sort}
          getLabel={(sort) => t(`rankings.sorts.${sort}.name`)}
          getDescription={(sort) => t(`rankings.sorts.${sort}.description`)}
          onSelect={(sort) => onChange({ sort })}
        />
        <MarketFilterChips filter={filter} onChange={onChange} />
        <PriceRangeChip range={filter} onChange={onChange} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  sides: { minWidth: 120 },
});
