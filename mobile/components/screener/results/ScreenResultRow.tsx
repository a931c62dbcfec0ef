import { getMetric, type Screen, type ScreenRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { NumberColumn, PriceColumn } from "@/components/NumberColumn";
import { StockListRow } from "@/components/StockListRow";
import { WatchStar } from "@/components/WatchStar";
import { TOUCH_TARGET } from "@/constants/layout";
import type { ResultView } from "@/constants/screener";
import type { ResultSort } from "@/hooks/useResultSort";
import type { StockSequence } from "@/services/stockNavigation";
import { formatDecimal } from "@/utils/formatNumber";
import { findDetailColumn, formatResultValue, type ResultColumn } from "@/utils/resultColumns";
import { getSignColor } from "@/utils/signColor";
import { ConditionChecklist, ConditionValues } from "./ConditionValues";

export const VALUE_COLUMN_WIDTH = 88;
/** The star's touch target extends past this, into the screen margin. */
export const STAR_COLUMN_WIDTH = 34;

interface ScreenResultRowProps {
  row: ScreenRow;
  screen: Screen;
  view: ResultView;
  sort: ResultSort;
  dataDate: string;
  sequence: StockSequence;
}

export function ScreenResultRow({ row, screen, view, sort, dataDate, sequence }: ScreenResultRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { mainColumn, conditionColumns } = sort;
  const formatValue = ({ reference, getValue }: ResultColumn): string =>
    formatResultValue(t, i18n.language, reference, getValue(row));

  // Only these rows can meet some conditions and fail others.
  const hasChecklist = screen.conditions.length > 1 && (screen.logic === "OR" || view === "departed");
  const detailColumn = hasChecklist ? undefined : findDetailColumn(conditionColumns, mainColumn);
  const otherColumns = conditionColumns.filter((column) => column !== mainColumn && column !== detailColumn);

  return (
    <StockListRow
      stock={row}
      sequence={sequence}
      nameAdornment={row.isNew && <Badge variant="filled" label={t("common.new")} />}
      subtitle={t("screener.rowSubtitle", { code: row.code, score: formatDecimal(row.score) })}
      footer={
        hasChecklist ? (
          <ConditionChecklist
            row={row}
            conditions={screen.conditions}
            columns={conditionColumns}
            isDeparted={view === "departed"}
          />
        ) : (
          <ConditionValues row={row} columns={otherColumns} />
        )
      }
      accessory={
        <View style={styles.star}>
          <WatchStar code={row.code} name={row.name} isFilled={false} />
        </View>
      }
    >
      <PriceColumn stock={row} dataDate={dataDate} />
      <NumberColumn
        width={VALUE_COLUMN_WIDTH}
        value={formatValue(mainColumn)}
        color={getMetric(mainColumn.reference.metric).isSigned ? getSignColor(mainColumn.getValue(row)) : "text"}
        detail={detailColumn && formatValue(detailColumn)}
      />
    </StockListRow>
  );
}

const styles = StyleSheet.create({
  star: { alignSelf: "flex-start", marginTop: 7, marginRight: STAR_COLUMN_WIDTH - TOUCH_TARGET },
});
