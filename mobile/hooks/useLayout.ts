import { useWindowDimensions } from "react-native";
import { MAX_SCREEN_WIDTH, SCREEN_MARGIN } from "@/constants/layout";
import { MAX_COLUMN_FONT_SCALE } from "@/constants/typography";

/** The width between the screen margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH) - 2 * SCREEN_MARGIN;
}

/** How much wider a column of numbers is at the user's font size. */
export function useColumnScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_COLUMN_FONT_SCALE);
}
