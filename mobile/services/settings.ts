import { z } from "zod";
import { UserDataStore } from "./UserDataStore";

export const settingsSchema = z.object({
  language: z.enum(["system", "zh-TW", "en"]),
  theme: z.enum(["system", "light", "dark"]),
  amountUnit: z.enum(["thousand", "compact"]),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore(): UserDataStore<Settings> {
  return new UserDataStore<Settings>("user/settings/v1", settingsSchema, {
    language: "system",
    theme: "system",
    amountUnit: "thousand",
  });
}
