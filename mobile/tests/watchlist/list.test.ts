import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import ReorderableList from "react-native-reorderable-list";
import { androidStorage } from "../support/androidStorage";
import {
  enterText,
  flushUpdates,
  getRow,
  listRowCodes,
  pressButton,
  pressElement,
  relaunchApp,
  selectOption,
} from "../support/launchApp";
import { addStock, launchWithWatchlist, runRowAction } from "./actions";
import { readSharedFile } from "./files";

test("an empty watchlist says what to do and disables Export", async () => {
  await launchWithWatchlist([]);

  expect(screen.getByText("Add stocks to build your daily summary.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

test("adding 2330 twice lists it once and says so", async () => {
  await launchWithWatchlist([]);

  await addStock("2330");
  await pressElement(getRow("2330"));
  await pressButton("Back");

  expect(screen.getByText("Already in list")).toBeVisible();
  expect(listRowCodes()).toEqual(["2330"]);
});

test("in Add mode, a listed stock's star does not remove it", async () => {
  await launchWithWatchlist(["2330"]);
  await pressButton("Add");
  await enterText("Code or name", "2330");

  await pressButton("台積電 is in the list");
  await pressButton("Back");

  expect(listRowCodes()).toEqual(["2330"]);
});

test("a double tap on a star in Search adds the stock", async () => {
  await launchWithWatchlist([]);
  await pressButton("Search");
  await enterText("Code or name", "2330");

  await pressButton("Add 台積電 to watchlist");
  await pressButton("Remove 台積電 from watchlist");
  await pressButton("Back");

  expect(listRowCodes()).toEqual(["2330"]);
});

test("the 201st stock is refused with a message", async () => {
  await launchWithWatchlist(Array.from({ length: 200 }, (_, index) => String(9000 + index)));

  await addStock("2330");

  expect(screen.getByText("The watchlist is full at 200 stocks. Remove one first.")).toBeVisible();
});

test("watchlist and search rows show a restriction", async () => {
  await launchWithWatchlist(["4123"]);
  expect(getRow("4123")).toHaveTextContent(/Disposition/);

  await pressButton("Search");
  await enterText("Code or name", "3293");

  expect(getRow("3293")).toHaveTextContent(/Attention/);
});

test("search results have their data date", async () => {
  await launchWithWatchlist([]);
  await pressButton("Search");

  await enterText("Code or name", "2330");

  expect(screen.getByText(/2026\/12\/09/)).toBeVisible();
});

test("a halted stock has its close's own date and no nets, and an unknown code keeps its stored name", async () => {
  await launchWithWatchlist(["2355", "8888"]);

  expect(getRow("2355")).toHaveTextContent("敬鵬2355 · Not trading66.60on 12/04———");
  expect(getRow("8888")).toHaveTextContent("Stored 88888888 · Not trading————");
});

test("Export shares a header and a row per stock, with figures of the data date only", async () => {
  await launchWithWatchlist(["2330", "2355", "2317"]);

  await pressButton("Export CSV");

  expect(
    readSharedFile()
      .split("\r\n")
      .map((line) => line.split(",").slice(1, 5)),
  ).toEqual([
    ["name", "date", "close", "foreign net (shares)"],
    ["台積電", "2026-12-09", "2160", "-1414000"],
    ["敬鵬", "2026-12-09", "", ""],
    ["鴻海", "2026-12-09", "230", "4673200"],
  ]);
});

test("an export of preliminary figures says so in its file name", async () => {
  await launchWithWatchlist(["2330"], { edition: "PRELIMINARY" });

  await pressButton("Export CSV");

  expect(shareAsync.mock.lastCall[0]).toMatch(/lotwise-watchlist-2026-12-09-preliminary\.csv$/);
});

test("a double tap on Export opens one share sheet", async () => {
  await launchWithWatchlist(["2330"]);

  fireEvent.press(screen.getByRole("button", { name: "Export CSV" }));
  await pressButton("Export CSV");

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("a column title sorts the rows without changing the user's own order", async () => {
  await launchWithWatchlist(["2330", "1301", "2317"]);

  await pressButton("Sort by Foreign");
  expect(listRowCodes()).toEqual(["2317", "1301", "2330"]);

  await pressButton("Foreign↓ · lots");
  await selectOption("Custom");
  expect(listRowCodes()).toEqual(["2330", "1301", "2317"]);
});

test("two deletions in a row can both be undone, each to its index", async () => {
  await launchWithWatchlist(["2330", "1301", "2317"]);
  await runRowAction("2330", "delete");
  await runRowAction("1301", "delete");

  await pressButton("Undo");
  await pressButton("Undo");

  expect(listRowCodes()).toEqual(["2330", "1301", "2317"]);
});

test("a new order survives a relaunch", async () => {
  await launchWithWatchlist(["2330", "1301", "2317"]);

  await runRowAction("2317", "moveUp");
  await relaunchApp("/watchlist");

  expect(listRowCodes()).toEqual(["2330", "2317", "1301"]);
});

test.each([
  ["between two slots", ["onDragEnd", "onReorder"]],
  ["exactly on a slot", ["onDragEnd"]],
])("a row dropped %s, for which the list calls %j, is moved once", async (_description, handlerNames) => {
  await launchWithWatchlist(["2330", "1301", "2317"]);
  const { props } = screen.UNSAFE_getByType(ReorderableList);

  for (const name of handlerNames) await act(async () => props[name]({ from: 0, to: 1 }));
  await flushUpdates(500);

  expect(listRowCodes()).toEqual(["1301", "2330", "2317"]);
});

test("a failed write tells the user and keeps the stock", async () => {
  await launchWithWatchlist(["2330"]);
  androidStorage.rejectsWrite = () => true;

  await runRowAction("2330", "delete");

  expect(screen.getByText(/^Could not save the change/)).toBeVisible();
  expect(listRowCodes()).toEqual(["2330"]);
});
