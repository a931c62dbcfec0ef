import { screenSchema } from "@lotwise/core";
import { useServices } from "@/contexts/services-context";
import type { SavedScreen } from "@/services/savedScreens";
import { listDataGaps } from "@/utils/screenDataGaps";
import { useListCall } from "./useListCall";
import { useStore } from "./useStore";
import { useShownPublication } from "./useSync";

interface NewScreenMatches {
  /** The saved screens that gained a match on the data date. */
  entries: { screen: SavedScreen; codes: string[] }[];
  /** A screen lacks a report, or the previous trading day to compare with. */
  isUnknown: boolean;
}

export function useNewScreenMatches(): NewScreenMatches {
  const screens = useStore(useServices().savedScreens, ({ value }) => value);
  const publication = useShownPublication();
  const { data: results = [] } = useListCall("newScreenMatches", { screens }, (api) =>
    Promise.all(screens.map(async (screen) => ({ screen, ...(await api.runScreen(screenSchema.parse(screen))) }))),
  );
  const entries = results
    .map(({ screen, rows }) => ({ screen, codes: rows.filter(({ isNew }) => isNew).map(({ code }) => code) }))
    .filter(({ codes }) => codes.length > 0);
  const isUnknown = results.some(
    ({ screen, departedRows, uncoveredMarkets }) =>
      departedRows === null || listDataGaps(publication, screen, uncoveredMarkets).length > 0,
  );
  return { entries, isUnknown };
}
