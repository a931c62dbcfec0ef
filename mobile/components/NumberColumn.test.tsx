import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { createI18n } from "@/services/i18n";
import { PriceColumn } from "./NumberColumn";

test.each([
  [{ closeDate: "2026-12-09", changePct: -1.5 }, "33.50−1.50%"],
  [{ closeDate: "2026-12-09", changePct: null }, "33.50—"],
  [{ closeDate: "2026-09-22", changePct: null }, "33.50on 09/22"],
])("in a list of 2026-12-09, a close with %j reads %s", (fields, expectedText) => {
  render(
    <I18nextProvider i18n={createI18n("en")}>
      <PriceColumn stock={{ close: 33.5, ...fields }} dataDate="2026-12-09" />
    </I18nextProvider>,
  );

  expect(screen.root).toHaveTextContent(expectedText);
});
