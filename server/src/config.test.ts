import { expect, test } from "vitest";
import { parseConfig } from "./config";

const DATABASE_URL = "postgres://localhost/lotwise";

test("DATABASE_URL is required", () => {
  expect(() => parseConfig({})).toThrow("DATABASE_URL: Required");
});

test("an empty variable takes its default", () => {
  expect(parseConfig({ DATABASE_URL, PORT: "" }).PORT).toBe(3000);
});

test.each([
  ["HISTORY_DAYS", "0"],
  ["PORT", "http"],
  ["TRUSTED_PROXIES", "true"],
])("the error names %s when it is %j", (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
