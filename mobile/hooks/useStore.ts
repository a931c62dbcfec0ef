import { useSyncExternalStore } from "react";
import type { Store } from "@/services/Store";

/** Renders again only when the selected value changes. `select` must not create an object. */
export function useStore<State extends object, Selected>(
  store: Store<State>,
  select: (state: State) => Selected,
): Selected {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
