import { useLocales } from "expo-localization";
import { useServices } from "@/contexts/services-context";
import { type Language, selectLanguage } from "@/services/i18n";
import type { Settings } from "@/services/settings";
import { useStore } from "./useStore";

export function useSettings(): Settings {
  return useStore(useServices().settings, (state) => state.value);
}

export function useLanguage(): Language {
  const { language } = useSettings();
  const locales = useLocales();
  return language === "system" ? selectLanguage(locales.map((locale) => locale.languageCode)) : language;
}
