import { createInstance, type i18n } from "i18next";
import { en } from "@/locales/en";
import { zhTW } from "@/locales/zh-TW";

export type Language = "en" | "zh-TW";

type Translation = Omit<typeof en, "industries"> & { industries: Record<string, string> };

/** Chinese has no plural but needs the `_one` keys: without `Intl.PluralRules`, i18next applies the English rule. */
const RESOURCES: Record<Language, { translation: Translation }> = {
  en: { translation: en },
  "zh-TW": { translation: zhTW },
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** The first of the device's languages that the app has. */
export function selectLanguage(deviceLanguageCodes: readonly (string | null)[]): Language {
  return deviceLanguageCodes.find((code) => code === "zh" || code === "en") === "zh" ? "zh-TW" : "en";
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // The text is never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
