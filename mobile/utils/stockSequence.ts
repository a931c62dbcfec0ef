import type { StockSequence } from "@/services/stockNavigation";

export function buildSequence(title: string, rows: readonly { code: string }[] = []): StockSequence {
  return { title, codes: rows.map(({ code }) => code) };
}
