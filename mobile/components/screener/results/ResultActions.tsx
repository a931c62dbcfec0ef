import type { Screen, ScreenRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { layout } from "@/constants/layout";
import { useCsvExport } from "@/hooks/useCsvExport";
import { openScreenRoute } from "@/hooks/useScreenParams";
import { buildCsvColumn, type ResultColumn } from "@/utils/resultColumns";

interface ResultActionsProps {
  screen: Screen & { id?: string };
  /** As they are shown. */
  rows: readonly ScreenRow[];
  columns: readonly ResultColumn[];
}

export function ResultActions({ screen, rows, columns }: ResultActionsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const exportCsv = useCsvExport("screen");

  function exportRows(): void {
    const csvColumns = columns.map((column) => buildCsvColumn(t, i18n.language, column, rows));
    exportCsv(rows, csvColumns);
  }

  return (
    <>
      <Button
        variant="outlined"
        label={t("csv.export")}
        isDisabled={rows.length === 0}
        onPress={exportRows}
        style={layout.fill}
      />
      <Button label={t("backtest.title")} onPress={() => openScreenRoute("/backtest", screen)} style={layout.fill} />
    </>
  );
}
