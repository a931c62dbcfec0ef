import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";

/** A horizontal bar filled to `fraction`, from 0 to 1. The number that it shows is always printed beside it. */
export function Meter({ fraction, color }: { fraction: number; color: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: 2 },
});
