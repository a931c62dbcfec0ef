import { screen } from "expo-router/testing-library";
import { androidStorage } from "../support/androidStorage";
import {
  enterText,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  relaunchApp,
  selectOption,
} from "../support/launchApp";
import { addStock, launchWithWatchlist, runRowAction } from "./actions";
import { BACKUP } from "./files";

/** 持股 has 2330. The watchlist also has 1301. */
async function launchInGroup() {
  androidStorage.entries.set("user/watchlist/v2", JSON.stringify(BACKUP.watchlist));
  await launchApp("/watchlist");
  await selectOption("持股");
}

async function pressMenuRow(name) {
  await pressButton("Import and groups");
  await pressButton(name);
}

async function saveGroupName(name) {
  await enterText("Group name", name);
  await pressButton("Save");
}

test("a watchlist has no group selector until a group is created, and then keeps the chosen stocks", async () => {
  await launchWithWatchlist(["2330", "1301"]);
  expect(screen.queryByRole("radio")).toBeNull();

  await pressMenuRow(/New group/);
  await saveGroupName("觀察");
  await pressButton("Choose from watchlist");
  await pressElement(screen.getByRole("checkbox", { name: /1301/ }));
  await pressButton("Done");
  await relaunchApp("/watchlist");

  expect(listRowCodes()).toEqual(["1301"]);
});

test("Add puts a listed stock into the selected group", async () => {
  await launchInGroup();

  await addStock("1301");
  await pressButton("Back");

  expect(listRowCodes()).toEqual(["2330", "1301"]);
});

test("a stock removed from a group stays in the watchlist", async () => {
  await launchInGroup();

  await runRowAction("2330", "delete");
  expect(listRowCodes()).toEqual([]);

  await selectOption("All");
  expect(listRowCodes()).toEqual(["2330", "1301"]);
});

test("a renamed group stays selected", async () => {
  await launchInGroup();

  await pressMenuRow(/Rename group/);
  await saveGroupName(" 存股 ");

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("存股");
});

test.each([
  [" ", "Enter a name of 1 to 20 characters."],
  ["持股 ", "This name is already in use."],
])("the group name %j is refused", async (name, expected) => {
  await launchInGroup();

  await pressMenuRow(/New group/);
  await saveGroupName(name);

  expect(screen.getByRole("alert")).toHaveTextContent(expected);
});

test("deleting a group shows the whole watchlist with the group's stocks", async () => {
  await launchInGroup();

  await pressMenuRow(/Delete group/);
  await pressButton("Delete");

  expect(listRowCodes()).toEqual(["2330", "1301"]);
});
