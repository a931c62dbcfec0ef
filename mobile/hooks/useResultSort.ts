import type { Screen, SortDirection } from "@lotwise/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  createScoreColumn,
  listConditionColumns,
  listPriceSortKeys,
  type ResultColumn,
  type SortKey,
} from "@/utils/resultColumns";
import type { DataGap } from "@/utils/screenDataGaps";
import { useShownPublication } from "./useSync";

export interface ResultSort {
  keys: SortKey[];
  selectedKey: SortKey;
  direction: SortDirection;
  /** Without `direction`, the key's default applies. */
  selectKey: (id: string, direction?: SortDirection) => void;
  conditionColumns: ResultColumn[];
  /** The column beside the price: the sorted one, or the first while the sort is by price. */
  mainColumn: ResultColumn;
}

export function useResultSort(screen: Screen, gaps: readonly DataGap[]): ResultSort {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ id: string; direction?: SortDirection }>();
  const { dataDate } = useShownPublication();
  const conditionColumns = listConditionColumns(t, screen, dataDate, gaps);
  const scoreColumn = createScoreColumn(t);
  const columns = [...conditionColumns, scoreColumn];
  const keys = [...columns, ...listPriceSortKeys(t)];
  const mainColumn = columns.find(({ id }) => id === selection?.id) ?? conditionColumns[0] ?? scoreColumn;
  const selectedKey = keys.find(({ id }) => id === selection?.id) ?? mainColumn;
  return {
    keys,
    selectedKey,
    direction: selection?.direction ?? selectedKey.defaultDirection,
    selectKey: (id, direction) => setSelection({ id, direction }),
    conditionColumns,
    mainColumn,
  };
}
