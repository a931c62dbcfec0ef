import { androidStorage } from "../tests/support/androidStorage";
import { addWatchStocks, createWatchlistStore, deleteWatchGroup, moveWatchItem, removeWatchItem } from "./watchlist";

const VERSION_1_KEY = "user/watchlist/v1";
const TIMESTAMP = "2026-12-09T15:00:00.000Z";

function buildItem(code, ...groupIds) {
  return { code, name: code, addedAt: TIMESTAMP, groupIds };
}

const watchlist = {
  items: [buildItem("1101", "a"), buildItem("1102"), buildItem("1103", "a", "b")],
  groups: [
    { id: "a", name: "持股" },
    { id: "b", name: "觀察" },
  ],
};

function listCodes({ items }) {
  return items.map(({ code }) => code);
}

async function loadStore() {
  const store = createWatchlistStore();
  await store.load();
  return store;
}

describe("a stored watchlist of version 1", () => {
  beforeEach(() => {
    androidStorage.entries.set(
      VERSION_1_KEY,
      '[{"code":"2330","name":"台積電","addedAt":"2026-12-09T15:00:00.000Z"},' +
        '{"code":"00631L","name":"元大台灣50正2","addedAt":"2026-12-01T00:00:00.000Z"}]',
    );
  });

  test("migrates with every field, in order and without groups", async () => {
    expect((await loadStore()).getState().value).toEqual({
      items: [
        { code: "2330", name: "台積電", addedAt: "2026-12-09T15:00:00.000Z", groupIds: [] },
        { code: "00631L", name: "元大台灣50正2", addedAt: "2026-12-01T00:00:00.000Z", groupIds: [] },
      ],
      groups: [],
    });
  });

  test("is superseded by the first change", async () => {
    await (await loadStore()).update((stored) => removeWatchItem(stored, "2330"));

    expect(listCodes((await loadStore()).getState().value)).toEqual(["00631L"]);
  });

  test("loads on a full disk", async () => {
    androidStorage.rejectsWrite = () => true;

    expect(listCodes((await loadStore()).getState().value)).toEqual(["2330", "00631L"]);
  });
});

test("a listed stock joins another group at its own index", () => {
  expect(addWatchStocks(watchlist, [buildItem("1101")], TIMESTAMP, "b").items[0].groupIds).toEqual(["a", "b"]);
});

test("adding a group's own member is a duplicate", () => {
  expect(() => addWatchStocks(watchlist, [buildItem("1101")], TIMESTAMP, "a")).toThrow("duplicate");
});

test("an addition that would make 201 stocks is refused", () => {
  const stocks = Array.from({ length: 198 }, (_, index) => buildItem(String(9000 + index)));

  expect(() => addWatchStocks(watchlist, stocks, TIMESTAMP)).toThrow("full");
});

test("deleting a group keeps its stocks and their other groups", () => {
  expect(deleteWatchGroup(watchlist, "a")).toEqual({
    items: [buildItem("1101"), buildItem("1102"), buildItem("1103", "b")],
    groups: [{ id: "b", name: "觀察" }],
  });
});

test.each([
  ["1101", 1, undefined, ["1102", "1101", "1103"]],
  ["1101", 1, "a", ["1102", "1103", "1101"]],
  ["1103", 0, "a", ["1103", "1101", "1102"]],
  ["1103", 1, "a", ["1101", "1102", "1103"]],
  ["1101", -1, undefined, ["1101", "1102", "1103"]],
])("moving %s to index %i of group %s gives %j", (code, toIndex, groupId, expected) => {
  expect(listCodes(moveWatchItem(watchlist, code, toIndex, groupId))).toEqual(expected);
});
