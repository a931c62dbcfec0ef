import type { LendingQuery } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { OptionList } from "@/components/OptionList";
import { SegmentedControl } from "@/components/SegmentedControl";
import { LENDING_SECTIONS } from "@/constants/lending";
import { useSheet } from "@/contexts/sheet-context";
import { getLendingSection } from "@/utils/lendingKeys";
import type { FilterProps } from "@/utils/listFilters";

export function LendingFilterBar({ filter, onChange }: FilterProps<LendingQuery>): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const section = getLendingSection(filter.sort);
  const isDescending = filter.dir === "DESC";
  const sortTitle = t("lending.sortTitle");
  // The sheet starts with the current section, so that its keys need no scrolling.
  const sortOptions = [section, ...LENDING_SECTIONS.filter((other) => other !== section)].map(({ name, keys }) => (
    <OptionList
      key={name}
      heading={t(`lending.sections.${name}`)}
      values={keys}
      selected={filter.sort}
      getLabel={(key) => t(`lending.keys.${key}.name`)}
      getDescription={(key) => t(`lending.keys.${key}.description`)}
      onSelect={(sort) => onChange({ sort })}
    />
  ));

  return (
    <View>
      <SegmentedControl
        values={LENDING_SECTIONS.map(({ keys }) => keys[0])}
        selected={section.keys[0]}
        getLabel={(key) => t(`lending.segments.${getLendingSection(key).name}`)}
        onSelect={(sort) => onChange({ sort })}
        style={styles.sections}
      />
      <ChipRow>
        <Chip
          isActive
          label={t(`lending.keys.${filter.sort}.name`)}
          sheetTitle={sortTitle}
          onPress={() => openSheet(sortTitle, sortOptions)}
        />
        <Chip
          isLabelHidden
          icon={isDescending ? "arrow-down" : "arrow-up"}
          label={t(`lending.directions.${filter.dir}`)}
          onPress={() => onChange({ dir: isDescending ? "ASC" : "DESC" })}
        />
        <MarketFilterChips filter={filter} onChange={onChange} />
      </ChipRow>
      <AppText variant="caption">{t(`lending.keys.${filter.sort}.description`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { marginBottom: 4 },
});
