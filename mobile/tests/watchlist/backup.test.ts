import { screen } from "expo-router/testing-library";
import { androidStorage } from "../support/androidStorage";
import {
  createFailingApi,
  launchApp,
  listRowCodes,
  pressButton,
  relaunchApp,
  storeWatchlist,
} from "../support/launchApp";
import { BACKUP, providePickedFile, readSharedFile } from "./files";

async function pickBackup(content) {
  providePickedFile(content);
  await pressButton(/Restore from backup/);
}

beforeEach(async () => {
  storeWatchlist(["2317", "2412"]);
  await launchApp("/settings");
});

test("an exported backup restores a cleared app offline", async () => {
  await pressButton(/Export backup/);
  androidStorage.reset();
  await relaunchApp("/settings", createFailingApi());

  await pickBackup(readSharedFile());
  await pressButton("Restore");
  await relaunchApp("/watchlist");

  expect(listRowCodes()).toEqual(["2317", "2412"]);
});

test("a backup's content is shown first, and Cancel changes nothing", async () => {
  await pickBackup(JSON.stringify(BACKUP));
  for (const text of ["台積電, 台塑", "持股", "連買"]) expect(screen.getByText(text)).toBeVisible();

  await pressButton("Cancel");
  await relaunchApp("/watchlist");

  expect(listRowCodes()).toEqual(["2317", "2412"]);
});

test("a newer backup gets a message that names the cause", async () => {
  await pickBackup(JSON.stringify({ ...BACKUP, version: 2 }));

  expect(screen.getByRole("alert")).toHaveTextContent(
    "This backup was made by a newer version of Lotwise. Update the app and try again. Nothing was changed.",
  );
});
