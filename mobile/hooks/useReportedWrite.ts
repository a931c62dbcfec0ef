import { MAX_WATCHLIST_SIZE } from "@lotwise/core";
import { useTranslation } from "react-i18next";
import { useShowToast } from "@/contexts/toast-context";
import { UnreadableDataError } from "@/services/UserDataStore";
import { WatchlistError } from "@/services/watchlist";

/** Returns a function that awaits a write, tells the user why it failed, and resolves to whether it succeeded. */
export function useReportedWrite(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function describeFailure(error: unknown): string {
    if (error instanceof WatchlistError) return t(`watchlist.${error.reason}`, { max: MAX_WATCHLIST_SIZE });
    return t(error instanceof UnreadableDataError ? "storage.unreadable" : "storage.writeFailed");
  }

  return async (write) => {
    try {
      await write;
      return true;
    } catch (error) {
      showToast({ message: describeFailure(error) });
      return false;
    }
  };
}
