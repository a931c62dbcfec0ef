import { type Screen, screenSchema } from "@lotwise/core";
import { router, useLocalSearchParams } from "expo-router";
import { parseJson } from "@/utils/parseJson";
import { useSavedScreens } from "./useSavedScreens";

/** Passes a saved screen's `id` and not its name, so that the user's text never goes through URL decoding. */
export function openScreenRoute(pathname: "/screen-results" | "/backtest", screen: Screen & { id?: string }): void {
  const { logic, conditions, id = "" } = screen;
  router.navigate({ pathname, params: { definition: JSON.stringify({ logic, conditions }), id } });
}

/** `screen` is null when a deep link carries an invalid one. */
export function useScreenParams(): { screen: Screen | null; name: string | undefined } {
  const { definition, id } = useLocalSearchParams<{ definition?: string; id?: string }>();
  const { screens } = useSavedScreens();
  return { screen: parseJson(definition, screenSchema), name: screens.find((saved) => saved.id === id)?.name };
}
