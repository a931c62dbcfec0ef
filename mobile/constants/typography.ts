import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { StyleSheet } from "react-native";

/** Chinese characters fall back to the system font. */
export const FONT_SOURCES = { PlusJakartaSans_400Regular, PlusJakartaSans_600SemiBold, PlusJakartaSans_700Bold };

// `fontWeight` sets the weight of that fallback.
const regular = { fontFamily: "PlusJakartaSans_400Regular" } as const;
const semibold = { fontFamily: "PlusJakartaSans_600SemiBold", fontWeight: "600" } as const;
// From 700 up, Android looks for a separate bold file of the family and falls back to the system font.
const bold = { fontFamily: "PlusJakartaSans_700Bold", fontWeight: "600" } as const;

export const TEXT_VARIANTS = StyleSheet.create({
  display: { ...bold, fontSize: 32, lineHeight: 40 },
  title: { ...bold, fontSize: 24, lineHeight: 32 },
  section: { ...bold, fontSize: 17, lineHeight: 24 },
  row: { ...semibold, fontSize: 15, lineHeight: 21 },
  body: { ...regular, fontSize: 14, lineHeight: 20 },
  label: { ...semibold, fontSize: 13, lineHeight: 18 },
  caption: { ...regular, fontSize: 12, lineHeight: 17 },
  badge: { ...semibold, fontSize: 11, lineHeight: 16 },
});
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** Numbers and control labels sit in columns, which fit a 360-point screen up to this scale. */
export const MAX_COLUMN_FONT_SCALE = 1.3;
