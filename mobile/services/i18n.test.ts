import { createI18n, selectLanguage } from "./i18n";

test.each([
  [["zh", "en"], "zh-TW"],
  [["en", "zh"], "en"],
  [["ja", "zh"], "zh-TW"],
  [["ja"], "en"],
])("device languages %j select %s", (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});

test.each([
  ["en", "1 stock"],
  ["zh-TW", "1 檔"],
])("a count reads correctly in %s without Intl.PluralRules", (language, expected) => {
  const pluralRules = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });

  expect(createI18n(language).t("common.stockCount", { count: 1 })).toBe(expected);
  pluralRules.mockRestore();
});
