import type { Edition, MissingReport } from "@lotwise/core";
import { useEffect } from "react";
import { useServices } from "@/contexts/services-context";
import { startAutomaticSync } from "@/services/automaticSync";
import { getShownPublicationId, type SyncState } from "@/services/MarketSync";
import { useStore } from "./useStore";

export function useSyncState(): SyncState {
  return useStore(useServices().marketSync, (state) => state);
}

export function usePublicationId(): string | null {
  return useStore(useServices().marketSync, getShownPublicationId);
}

export interface ShownPublication {
  publicationId: string | null;
  dataDate: string | null;
  lendingDate: string | null;
  edition: Edition | null;
  historyDayCount: number | null;
  recentDates: string[];
  missingReports: MissingReport[];
}

const NO_PUBLICATION: ShownPublication = {
  publicationId: null,
  dataDate: null,
  lendingDate: null,
  edition: null,
  historyDayCount: null,
  recentDates: [],
  missingReports: [],
};

/** Describes the data that screens show: the device's snapshot or, without one, the server's. */
export function useShownPublication(): ShownPublication {
  const source = useStore(useServices().marketSync, ({ publication, meta }) => publication?.snapshot ?? meta);
  if (!source) return NO_PUBLICATION;
  return "lastDataDate" in source ? { ...source, dataDate: source.lastDataDate } : source;
}

export function useAutomaticSync(): void {
  const services = useServices();
  useEffect(() => startAutomaticSync(services), [services]);
}
