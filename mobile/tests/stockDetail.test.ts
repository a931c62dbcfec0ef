import { setStringAsync } from "expo-clipboard";
import { fireEvent, screen } from "expo-router/testing-library";
import { Share } from "react-native";
import { launchApp, listRowCodes, pressButton, relaunchApp, selectOption } from "./support/launchApp";

test("acceptance 9: the charts show 30 candles and the score trend", async () => {
  await launchApp("/stock/2330");

  expect(screen.getAllByTestId("candle")).toHaveLength(30);
  expect(screen.getByLabelText(/^Score trend/)).toBeVisible();
});

test("acceptance 9: a new listing shows a dash for its score", async () => {
  await launchApp("/stock/7889");

  expect(screen.getByTestId("score")).toHaveTextContent("—");
});

test("acceptance 10: Copy puts a prompt with the code and flows on the clipboard", async () => {
  await launchApp("/stock/2330");

  await pressButton("Ask AI");
  await pressButton("Copy");

  const [prompt] = setStringAsync.mock.lastCall;
  expect(prompt).toContain("2330 台積電");
  expect(prompt.match(/^2026-\d\d-\d\d( \| [+−]?[\d,]+){4}$/gm)).toHaveLength(10);
  expect(prompt.length).toBeLessThanOrEqual(4000);
});

test("Share opens the share sheet with the prompt", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await launchApp("/ask-ai/2330");

  await pressButton("Share");

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("2330 台積電") });
});

test("a screen reader moves the crosshair to the previous day", async () => {
  await launchApp("/stock/2330");

  fireEvent(screen.getByRole("slider"), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(screen.getByTestId("chart-readout")).toHaveTextContent(/^Tue 2026\/12\/08/);
});

test("the flow table can show dealer hedging", async () => {
  await launchApp("/stock/2330");

  await selectOption("Dealer hedging");

  expect(screen.getByText("Hedging")).toBeVisible();
});

test("the star adds the stock to the watchlist", async () => {
  await launchApp("/stock/2330");

  await pressButton("Add 台積電 to watchlist");
  await relaunchApp("/watchlist");

  expect(listRowCodes()).toEqual(["2330"]);
});

test.each(["8888", "x"])("the unknown code %s shows the not-found state", async (code) => {
  await launchApp(`/stock/${code}`);

  expect(screen.getByText(`No stock has the code ${code}.`)).toBeVisible();
});
