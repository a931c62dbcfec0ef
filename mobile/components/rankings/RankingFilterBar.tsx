import { RANKING_SORTS, SIDES } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { GroupControl, PeriodControl } from "@/components/FlowControls";
import { MarketChip, SecurityTypeChip } from "@/components/MarketFilterChips";
import { OptionChip } from "@/components/OptionChip";
import { SegmentedControl } from "@/components/SegmentedControl";
import { layout } from "@/constants/layout";
import type { FilterProps, RankingFilter } from "@/utils/listFilters";
import { PriceRangeChip } from "./PriceRangeChip";

export function RankingFilterBar({ filter, onChange }: FilterProps<RankingFilter>): ReactElement {
  const { t } = useTranslation();
  const { isOwnAccountOnly } = filter;
  return (
    <View>
      <View style={[layout.wrappingRow, styles.segments]}>
        <GroupControl selected={filter.group} onSelect={(group) => onChange({ group })} style={styles.groups} />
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
        <PeriodControl selected={filter.period} onSelect={(period) => onChange({ period })} />
      </ChipRow>
      <ChipRow>
        {filter.group === "DEALER" && (
          <Chip
            icon={isOwnAccountOnly ? "checkbox" : "square-outline"}
            label={t("rankings.ownAccountOnly")}
            isActive={isOwnAccountOnly}
            onPress={() => onChange({ isOwnAccountOnly: !isOwnAccountOnly })}
          />
        )}
        <OptionChip
          title={t("rankings.sortTitle")}
          values={RANKING_SORTS}
          selected={filter.sort}
          getLabel={(sort) => t(`rankings.sorts.${sort}.name`)}
          getDescription={(sort) => t(`rankings.sorts.${sort}.description`)}
          onSelect={(sort) => onChange({ sort })}
        />
        <MarketChip filter={filter} onChange={onChange} />
        {/* No ETF has an industry. */}
        {filter.industry === undefined && <SecurityTypeChip filter={filter} onChange={onChange} />}
        <PriceRangeChip range={filter} onChange={onChange} />
      </ChipRow>
      {filter.sort === "STREAK" && <AppText variant="caption">{t("rankings.streakNote")}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { rowGap: 6, marginBottom: 4 },
  groups: { flexGrow: 2 },
  sides: { flexGrow: 1 },
});
