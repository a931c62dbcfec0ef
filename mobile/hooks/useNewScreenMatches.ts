import { screenSchema } from "@lotwise/core";
import { useServices } from "@/contexts/services-context";
import type { SavedScreen } from "@/services/savedScreens";
import { useListCall } from "./useListCall";
import { useStore } from "./useStore";

interface NewScreenMatches {
  /** The saved screens that gained a match on the data date. */
  entries: { screen: SavedScreen; codes: string[] }[];
  /** The previous trading day is not available to compare with. */
  isUnknown: boolean;
}

export function useNewScreenMatches(): NewScreenMatches {
  const screens = useStore(useServices().savedScreens, ({ value }) => value);
  const { data: results = [] } = useListCall("newScreenMatches", { screens }, (api) =>
    Promise.all(screens.map(async (screen) => ({ screen, ...(await api.runScreen(screenSchema.parse(screen))) }))),
  );
  const entries = results
    .map(({ screen, rows }) => ({ screen, codes: rows.filter(({ isNew }) => isNew).map(({ code }) => code) }))
    .filter(({ codes }) => codes.length > 0);
  return { entries, isUnknown: results.some(({ departedRows }) => departedRows === null) };
}
