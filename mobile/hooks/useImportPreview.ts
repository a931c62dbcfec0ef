import { useMemo, useState } from "react";
import { buildImportPreview, type ImportPreview } from "@/utils/stockImport/importPreview";
import { parseStockList } from "@/utils/stockImport/parseStockList";
import { usePublication } from "./useListCall";
import { useWatchItems } from "./useWatchlist";

interface ImportSelection {
  /** Null while the device has no snapshot to look stocks up in. */
  preview: ImportPreview | null;
  selectStock: (code: string, isSelected: boolean) => void;
}

/** `text` never leaves the device: a broker's statement has account numbers and quantities. */
export function useImportPreview(text: string, groupId: string | undefined): ImportSelection {
  const snapshot = usePublication()?.snapshot;
  const items = useWatchItems();
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const entries = useMemo(() => snapshot && parseStockList(text, snapshot), [text, snapshot]);
  return {
    preview: entries ? buildImportPreview(entries, { items, groupId, choices }) : null,
    selectStock: (code, isSelected) => setChoices((current) => new Map(current).set(code, isSelected)),
  };
}
