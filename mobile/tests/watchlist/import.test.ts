import { getStringAsync } from "expo-clipboard";
import { screen } from "expo-router/testing-library";
import {
  createFailingApi,
  enterText,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  relaunchApp,
} from "../support/launchApp";
import { launchWithWatchlist } from "./actions";
import { providePickedFile } from "./files";

async function openImport(listedCodes) {
  await launchWithWatchlist(listedCodes);
  await pressButton("Import and groups");
  await pressButton(/Paste a list/);
}

test("a copied list is added offline in three taps", async () => {
  await launchWithWatchlist([]);
  await relaunchApp("/watchlist", createFailingApi());
  getStringAsync.mockResolvedValueOnce("鴻海、２３３０ 1301.TW");

  await pressButton("Import stocks");
  await pressButton("Paste");
  await pressButton("Add 3 stocks");

  expect(listRowCodes()).toEqual(["2317", "2330", "1301"]);
});

test("the preview counts each kind of entry", async () => {
  await openImport(["2330"]);

  await enterText("Codes or names", "2330 2317 1301 9999 50");

  const headings = screen.getAllByRole("heading", { name: /\(\d+\)$/ }).map(({ props }) => props.children);
  expect(headings).toEqual(["Please confirm (1)", "Not recognized (1)", "Already in list (1)", "Matched (2)"]);
});

test("a picked table is added with the user's choice for a code without its zeros", async () => {
  await openImport([]);
  providePickedFile("庫存明細\r\n代號,股數,成交價\r\n50,2002,84\r\n2454,1000,2330\r\n");

  await pressButton("Choose CSV");
  await pressElement(screen.getByRole("checkbox", { name: "元大台灣50 0050" }));
  await pressButton("Add 2 stocks");

  expect(listRowCodes()).toEqual(["0050", "2454"]);
});

test("a Big5 file gets a message that names the encoding", async () => {
  await openImport([]);
  providePickedFile(Uint8Array.of(0xa5, 0x78, 0xbf, 0x6e, 0xb9, 0x71));

  await pressButton("Choose CSV");

  expect(screen.getByRole("alert")).toHaveTextContent(/not UTF-8 text.*Big5/);
});

test("text over 1 MB is refused, and the earlier text stays", async () => {
  await openImport([]);
  await enterText("Codes or names", "2330");

  await enterText("Codes or names", "台".repeat(333_334));

  expect(screen.getByRole("alert")).toHaveTextContent(/over 1 MB/);
  expect(screen.getByLabelText("Codes or names")).toHaveDisplayValue("2330");
});

test("past 200 stocks, the user is told and chooses to add those that fit", async () => {
  await openImport(Array.from({ length: 198 }, (_, index) => String(9000 + index)));

  await enterText("Codes or names", "2330 2317 1301");
  expect(screen.getByText(/holds 200 stocks, so this is 1 too many/)).toBeVisible();

  await pressButton("Add only the first 2 stocks");
  expect(screen.getByText("200 stocks")).toBeVisible();
});

test("without market data, the import says what it needs", async () => {
  await launchApp("/watchlist-import", createFailingApi());

  expect(screen.getByText(/^Importing needs the market data/)).toBeVisible();
});

test("Back asks before it discards stocks that are not added", async () => {
  await openImport([]);
  await enterText("Codes or names", "2330");

  await pressButton("Back");
  expect(screen).toHavePathname("/watchlist-import");

  await pressButton("Discard");
  expect(screen).toHavePathname("/watchlist");
});
