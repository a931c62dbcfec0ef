import { type Screen, screenSchema } from "@lotwise/core";
import { router, useLocalSearchParams } from "expo-router";
import { RESULT_VIEWS, type ResultView } from "@/constants/screener";
import { parseJson } from "@/utils/parseJson";
import { useSavedScreens } from "./useSavedScreens";

/** Passes a saved screen's `id` and not its name, so that the user's text never goes through URL decoding. */
export function openScreenRoute(
  pathname: "/screen-results" | "/backtest",
  screen: Screen & { id?: string },
  view: ResultView = "all",
): void {
  const definition = JSON.stringify(screenSchema.parse(screen));
  router.navigate({ pathname, params: { definition, id: screen.id ?? "", view } });
}

/** `screen` is null when a deep link carries an invalid one. */
export function useScreenParams(): { screen: Screen | null; name: string | undefined; view: ResultView } {
  const { definition, id, view } = useLocalSearchParams<{ definition?: string; id?: string; view?: string }>();
  const { screens } = useSavedScreens();
  return {
    screen: parseJson(definition, screenSchema),
    name: screens.find((saved) => saved.id === id)?.name,
    view: RESULT_VIEWS.find((name) => name === view) ?? "all",
  };
}
