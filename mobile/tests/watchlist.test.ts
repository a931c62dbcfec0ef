import { File } from "expo-file-system";
import { fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { androidStorage } from "./support/androidStorage";
import {
  enterText,
  flushUpdates,
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  relaunchApp,
  storeWatchlist,
} from "./support/launchApp";

async function addStock(code) {
  await pressButton("Add");
  await enterText("Code or name", code);
  await pressElement(getRow(code));
}

async function runRowAction(code, actionName) {
  fireEvent(getRow(code), "accessibilityAction", { nativeEvent: { actionName } });
  await flushUpdates();
}

async function launchWithWatchlist(codes) {
  storeWatchlist(codes);
  await launchApp("/watchlist");
}

test("an empty watchlist says what to do and disables Export", async () => {
  await launchWithWatchlist([]);

  expect(screen.getByText("Add stocks to build your daily summary.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

test("acceptance 5: adding 2330 twice lists it once and says so", async () => {
  await launchWithWatchlist([]);

  await addStock("2330");
  await pressElement(getRow("2330"));
  await pressButton("Back");

  expect(screen.getByText("Already in list")).toBeVisible();
  expect(listRowCodes()).toEqual(["2330"]);
});

test("acceptance 6: a foreign net of 4 times its average is in the summary with its reason", async () => {
  await launchWithWatchlist(["2317"]);

  expect(screen.getByTestId("daily-summary")).toHaveTextContent(
    /⚡.*鴻海 Foreign net bought [\d,]+ lots, 4× the 20-day average/,
  );
});

test("acceptance 11: Export shares a file with a header and three rows", async () => {
  await launchWithWatchlist(["2330", "1301", "2317"]);

  await pressButton("Export CSV");

  const lines = new File(shareAsync.mock.lastCall[0]).textSync().split("\r\n");
  expect(lines.map((line) => line.split(",")[1])).toEqual(["name", "台積電", "台塑", "鴻海"]);
});

test("a day without markers says so", async () => {
  await launchWithWatchlist(["2355"]);

  expect(screen.getByText("No unusual or strong activity in your stocks today.")).toBeVisible();
});

test.each([
  ["2355", "敬鵬"],
  ["8888", "Stored 8888"],
])("%s is not trading but keeps the name %s", async (code, name) => {
  await launchWithWatchlist([code]);

  expect(getRow(code)).toHaveTextContent(`${name}${code} · Not trading`, { exact: false });
});

test("the 201st stock is refused with a message", async () => {
  await launchWithWatchlist(Array.from({ length: 200 }, (_, index) => String(9000 + index)));

  await addStock("2330");

  expect(screen.getByText("The watchlist is full at 200 stocks. Remove one first.")).toBeVisible();
});

test("Undo returns a deleted stock to its index", async () => {
  await launchWithWatchlist(["2330", "1301", "2317"]);
  await runRowAction("1301", "delete");

  await pressButton("Undo");

  expect(listRowCodes()).toEqual(["2330", "1301", "2317"]);
});

test("a new order survives a relaunch", async () => {
  await launchWithWatchlist(["2330", "1301", "2317"]);

  await runRowAction("2317", "moveUp");
  await relaunchApp("/watchlist");

  expect(listRowCodes()).toEqual(["2330", "2317", "1301"]);
});

test("a failed write tells the user and keeps the stock", async () => {
  await launchWithWatchlist(["2330"]);
  androidStorage.rejectsWrite = () => true;

  await runRowAction("2330", "delete");

  expect(screen.getByText(/^Could not save the change/)).toBeVisible();
  expect(listRowCodes()).toEqual(["2330"]);
});
