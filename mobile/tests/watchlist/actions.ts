import { createFakeApi } from "@lotwise/dev/fakeApi";
import { fireEvent } from "expo-router/testing-library";
import {
  enterText,
  flushUpdates,
  getRow,
  launchApp,
  pressButton,
  pressElement,
  storeWatchlist,
} from "../support/launchApp";

export async function launchWithWatchlist(codes: string[], publicationOptions = {}) {
  storeWatchlist(codes);
  return launchApp("/watchlist", createFakeApi(publicationOptions));
}

/** Leaves the search open. */
export async function addStock(code: string) {
  await pressButton("Add");
  await enterText("Code or name", code);
  await pressElement(getRow(code));
}

export async function runRowAction(code: string, actionName: string) {
  fireEvent(getRow(code), "accessibilityAction", { nativeEvent: { actionName } });
  await flushUpdates();
}
