import { type Screen, screenSchema } from "@lotwise/core";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { RESULT_VIEWS, type ResultView } from "@/constants/screener";
import { parseJson } from "@/utils/parseJson";
import { findPresetId } from "@/utils/screenForm";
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

interface ScreenParams {
  /** Null when a deep link carries an invalid one. */
  screen: Screen | null;
  id: string | undefined;
  /** Of the saved screen, or of the preset that `screen` equals. */
  name: string | undefined;
  view: ResultView;
}

export function useScreenParams(): ScreenParams {
  const { t } = useTranslation();
  const { definition, id, view } = useLocalSearchParams<{ definition?: string; id?: string; view?: string }>();
  const savedScreen = useSavedScreens().screens.find((saved) => saved.id === id);
  const screen = parseJson(definition, screenSchema);
  const presetId = screen ? findPresetId(screen) : undefined;
  return {
    screen,
    id,
    name: savedScreen?.name ?? (presetId && t(`screener.presets.${presetId}.name`)),
    view: RESULT_VIEWS.find((name) => name === view) ?? "all",
  };
}
