import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";

/** A border as high as a chip's, behind controls that keep their full touch targets. */
export function InputFrame({ isInvalid, children }: PropsWithChildren<{ isInvalid: boolean }>): ReactElement {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.background, borderColor: isInvalid ? colors.danger : colors.border };
  return (
    <View style={styles.controls}>
      <View style={[styles.border, colorStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row" },
  border: { position: "absolute", top: 5, right: 0, bottom: 5, left: 0, borderWidth: 1, borderRadius: RADIUS.chip },
});
