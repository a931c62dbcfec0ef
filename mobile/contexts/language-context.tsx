import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useLanguage } from "@/hooks/useSettings";
import { createI18n } from "@/services/i18n";

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
