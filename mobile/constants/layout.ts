import { StyleSheet } from "react-native";

export const SCREEN_MARGIN = 20;
/** Tablets show a centered column of this width. */
export const MAX_SCREEN_WIDTH = 560;
export const TOUCH_TARGET = 44;
export const CARD_PADDING = 16;
export const RADIUS = { card: 16, button: 12, segmentedControl: 10, chip: 8 } as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  spreadRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", columnGap: 8 },
  wrappingRow: { flexDirection: "row", alignItems: "center", flexWrap: "wrap", columnGap: 6 },
  stack: { gap: 12 },
  screenMargin: { paddingHorizontal: SCREEN_MARGIN },
});
