import { type List, type ListApi, MAX_WATCHLIST_SIZE, type WatchRow } from "@lotwise/core";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { NamedStock } from "@/services/watchlist";
import { buildStockCsv, type ExtraColumn } from "@/utils/csv";
import { useExclusiveTask } from "./useExclusiveTask";
import { useListApi } from "./useListCall";
import { useShownPublication } from "./useSync";

/** A screen can match more stocks than one call accepts. */
async function loadSummary(api: ListApi, codes: readonly string[]): Promise<List<WatchRow>> {
  const { dataDate, rows } = await api.getWatchSummary({ codes: codes.slice(0, MAX_WATCHLIST_SIZE) });
  if (codes.length <= MAX_WATCHLIST_SIZE) return { dataDate, rows };
  const remainder = await loadSummary(api, codes.slice(MAX_WATCHLIST_SIZE));
  return { dataDate, rows: [...rows, ...remainder.rows] };
}

/** Returns a function that opens the share sheet with a CSV file of `stocks`, in their order. */
export function useCsvExport(
  listName: "watchlist" | "screen",
): (stocks: readonly NamedStock[], extraColumns?: readonly ExtraColumn[]) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  const listApi = useListApi();
  const showToast = useShowToast();
  const editionSuffix = useShownPublication().edition === "PRELIMINARY" ? "-preliminary" : "";
  const runExclusively = useExclusiveTask();

  async function shareStocks(stocks: readonly NamedStock[], extraColumns?: readonly ExtraColumn[]): Promise<void> {
    const codes = stocks.map(({ code }) => code);
    const summary = await loadSummary(listApi, codes);
    const content = buildStockCsv(t, stocks, summary, extraColumns);
    await device.shareFile({
      name: `lotwise-${listName}-${summary.dataDate}${editionSuffix}.csv`,
      type: "csv",
      content,
    });
  }

  return (stocks, extraColumns) =>
    runExclusively(() => shareStocks(stocks, extraColumns).catch(() => showToast({ message: t("csv.failed") })));
}
