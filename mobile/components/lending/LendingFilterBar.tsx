import type { LendingQuery } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { OptionList } from "@/components/OptionList";
import { LENDING_SECTIONS } from "@/constants/lending";
import { useSheet } from "@/contexts/sheet-context";
import { useShownPublication } from "@/hooks/useSync";
import { formatDate } from "@/utils/formatDate";

interface LendingFilterBarProps {
  filter: LendingQuery;
  onChange: (changes: Partial<LendingQuery>) => void;
}

export function LendingFilterBar({ filter, onChange }: LendingFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { dataDate, lendingDate } = useShownPublication();
  const isDescending = filter.dir === "DESC";
  const sortTitle = t("lending.sortTitle");
  const sortOptions = LENDING_SECTIONS.map(({ name, keys }) => (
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
      <ColumnText variant="caption">{t(`lending.keys.${filter.sort}.description`)}</ColumnText>
      {lendingDate !== null && lendingDate !== dataDate && (
        <ColumnText variant="caption" color="warningText">
          {t("lending.lagging", { date: formatDate(lendingDate) })}
        </ColumnText>
      )}
    </View>
  );
}
