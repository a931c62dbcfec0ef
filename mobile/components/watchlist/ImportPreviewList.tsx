import { MAX_SEARCH_LENGTH } from "@lotwise/core";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { DataList } from "@/components/DataList";
import { StateMessage } from "@/components/StateMessage";
import { useServices } from "@/contexts/services-context";
import type { NamedStock } from "@/services/watchlist";
import { formatShortList } from "@/utils/formatShortList";
import { collectCodes, type ImportPreview } from "@/utils/stockImport/importPreview";
import { StockCheckbox } from "./StockCheckbox";

const MAX_NOTE_ITEM_COUNT = 50;

type PreviewRow = { type: "heading" | "note"; text: string } | { type: "stock"; stock: NamedStock };

/** The sections that need the user come first. */
function listPreviewRows(t: TFunction, preview: ImportPreview): PreviewRow[] {
  const { uncertainEntries, unrecognizedTexts, listedStocks, matchedStocks } = preview;
  const listStockRows = (stocks: readonly NamedStock[]): PreviewRow[] =>
    stocks.map((stock) => ({ type: "stock", stock }));

  function buildNote(texts: readonly string[]): PreviewRow {
    return { type: "note", text: formatShortList(t, texts, MAX_NOTE_ITEM_COUNT) };
  }

  function buildSection(
    name: "uncertain" | "unrecognized" | "listed" | "matched",
    total: number,
    rows: PreviewRow[],
  ): PreviewRow[] {
    return total === 0 ? [] : [{ type: "heading", text: t(`stockImport.sections.${name}`, { total }) }, ...rows];
  }

  const uncertainRows = uncertainEntries.flatMap(({ text, candidates }): PreviewRow[] => [
    { type: "note", text: t("stockImport.question", { text: text.slice(0, MAX_SEARCH_LENGTH) }) },
    ...listStockRows(candidates),
  ]);
  return [
    ...buildSection("uncertain", uncertainEntries.length, uncertainRows),
    ...buildSection("unrecognized", unrecognizedTexts.length, [buildNote(unrecognizedTexts)]),
    ...buildSection("listed", listedStocks.length, [buildNote(listedStocks.map(({ name }) => name))]),
    ...buildSection("matched", matchedStocks.length, listStockRows(matchedStocks)),
  ];
}

interface ImportPreviewListProps {
  /** Null while the device has no market data. */
  preview: ImportPreview | null;
  header: ReactElement;
  onSelect: (code: string, isSelected: boolean) => void;
}

export function ImportPreviewList({ preview, header, onSelect }: ImportPreviewListProps): ReactElement {
  const { t } = useTranslation();
  const { refreshMarketData } = useServices();
  const selectedCodes = collectCodes(preview?.selectedStocks ?? []);

  function renderRow(row: PreviewRow): ReactElement {
    switch (row.type) {
      case "heading":
        return (
          <AppText role="heading" variant="section" style={styles.heading}>
            {row.text}
          </AppText>
        );
      case "note":
        return (
          <AppText color="secondaryText" style={styles.note}>
            {row.text}
          </AppText>
        );
      case "stock": {
        const isChecked = selectedCodes.has(row.stock.code);
        return (
          <StockCheckbox
            stock={row.stock}
            isChecked={isChecked}
            onToggle={() => onSelect(row.stock.code, !isChecked)}
          />
        );
      }
    }
  }

  const emptyState = preview ? (
    <StateMessage icon="download-outline" title={t("stockImport.prompt")} hint={t("stockImport.promptHint")} />
  ) : (
    <StateMessage
      icon="cloud-offline-outline"
      title={t("stockImport.needsData")}
      action={{ label: t("common.retry"), onPress: () => void refreshMarketData() }}
    />
  );
  return (
    <DataList
      items={preview ? listPreviewRows(t, preview) : []}
      error={null}
      filter={null}
      header={header}
      emptyState={emptyState}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 16 },
  note: { paddingTop: 8 },
});
