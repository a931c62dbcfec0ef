import { act, renderHook } from "@testing-library/react-native";
import { z } from "zod";
import { ServicesContext } from "@/contexts/services-context";
import { createPreferenceStore } from "@/services/preferences";
import { androidStorage } from "../tests/support/androidStorage";
import { usePreference } from "./usePreference";

const STORAGE_KEY = "user/preferences/v1";
const filterSchema = z.object({ period: z.literal([1, 5]).default(1), side: z.enum(["BUY", "SELL"]).default("BUY") });

async function loadPreferences() {
  const preferences = createPreferenceStore();
  await preferences.load();
  return preferences;
}

function renderPreference(preferences, name = "filter") {
  const wrapper = ({ children }) => <ServicesContext value={{ preferences }}>{children}</ServicesContext>;
  const { result } = renderHook(() => usePreference(name, filterSchema), { wrapper });
  return {
    getValue: () => result.current[0],
    applyChanges: (...changeList) => act(() => changeList.forEach((changes) => result.current[1](changes))),
  };
}

test("a fresh install has the schema's defaults", async () => {
  expect(renderPreference(await loadPreferences()).getValue()).toEqual({ period: 1, side: "BUY" });
});

test("two changes in one event both survive a relaunch", async () => {
  renderPreference(await loadPreferences()).applyChanges({ period: 5 }, { side: "SELL" });

  expect(renderPreference(await loadPreferences()).getValue()).toEqual({ period: 5, side: "SELL" });
});

test("two mounted readers of one name share a change", async () => {
  const preferences = await loadPreferences();
  const [writer, reader] = [renderPreference(preferences), renderPreference(preferences)];

  writer.applyChanges({ period: 5 });

  expect(reader.getValue().period).toBe(5);
});

test("a rejected stored value resets only its own name", async () => {
  androidStorage.entries.set(STORAGE_KEY, JSON.stringify({ filter: { period: 7 }, other: { period: 5 } }));
  const preferences = await loadPreferences();

  expect(["filter", "other"].map((name) => renderPreference(preferences, name).getValue().period)).toEqual([1, 5]);
});

test("unreadable stored text does not block later changes", async () => {
  androidStorage.entries.set(STORAGE_KEY, '{"filter":');

  renderPreference(await loadPreferences()).applyChanges({ period: 5 });

  expect(renderPreference(await loadPreferences()).getValue().period).toBe(5);
});

test("a change applies although its write fails", async () => {
  const preference = renderPreference(await loadPreferences());
  androidStorage.rejectsWrite = () => true;

  preference.applyChanges({ period: 5 });

  expect(preference.getValue().period).toBe(5);
});
