import { File } from "expo-file-system";
import { FileCache } from "./FileCache";
import { nativeFileStore } from "./fileStore";

const cache = new FileCache(nativeFileStore, "test-", 10);

afterEach(() => jest.restoreAllMocks());

test("a write above the size cap removes the oldest file", async () => {
  for (const name of ["a", "b", "c"]) await cache.writeText(name, "1234");

  expect(await cache.listNames()).toEqual(["c", "b"]);
});

test("a pinned file is not evicted", async () => {
  for (const name of ["a", "b", "c"]) await cache.writeText(name, "1234", ["a"]);

  expect(await cache.listNames()).toEqual(["c", "a"]);
});

test("a cache does not evict the files of another prefix", async () => {
  const otherCache = new FileCache(nativeFileStore, "other-", 10);
  await otherCache.writeText("a", "12345678");

  await cache.writeText("b", "12345678");

  expect(await otherCache.readText("a")).toBe("12345678");
});

test("a write that fails halfway keeps the previous text", async () => {
  await cache.writeText("a", "old");
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementation(function (text) {
    write.call(this, text.slice(0, 1));
    throw new Error("No space left on device");
  });

  expect(await cache.writeText("a", "new")).toBe(false);
  expect(await cache.readText("a")).toBe("old");
});
