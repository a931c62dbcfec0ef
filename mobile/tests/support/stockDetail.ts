import { screen } from "expo-router/testing-library";
import { pressElement } from "./launchApp";

export async function selectTab(name: string) {
  await pressElement(screen.getByRole("tab", { name }));
}

/** Each candle's body is one closed subpath. */
export function countCandles() {
  return screen.queryAllByTestId("candles").flatMap(({ props }) => props.d.match(/Z/g) ?? []).length;
}
