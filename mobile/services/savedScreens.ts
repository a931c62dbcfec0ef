import { normalizeText, screenSchema } from "@lotwise/core";
import { z } from "zod";
import { UserDataStore } from "./UserDataStore";

export const MAX_SCREEN_NAME_LENGTH = 40;

export const screenNameSchema = z.string().trim().min(1).max(MAX_SCREEN_NAME_LENGTH);

export const savedScreenSchema = screenSchema.extend({
  id: z.string(),
  name: screenNameSchema,
  updatedAt: z.iso.datetime(),
});
export type SavedScreen = z.infer<typeof savedScreenSchema>;

export function createSavedScreenStore(): UserDataStore<SavedScreen[]> {
  return new UserDataStore("user/saved-screens/v1", z.array(savedScreenSchema), []);
}

/** Replaces the screen with the same `id`, or inserts it at `index`. */
export function upsertSavedScreen(
  screens: readonly SavedScreen[],
  screen: SavedScreen,
  index = screens.length,
): SavedScreen[] {
  if (screens.some(({ id }) => id === screen.id)) {
    return screens.map((other) => (other.id === screen.id ? screen : other));
  }
  return [...screens.slice(0, index), screen, ...screens.slice(index)];
}

/** Ignores letter case, character width and surrounding spaces. */
export function findScreenByName(screens: readonly SavedScreen[], name: string): SavedScreen | undefined {
  return screens.find((screen) => normalizeText(screen.name) === normalizeText(name));
}
