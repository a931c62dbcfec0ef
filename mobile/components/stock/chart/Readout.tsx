import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { NumberText } from "@/components/AppText";
import type { ReadoutItem } from "@/utils/chartText";

/** The figures of the day under the crosshair. */
export function Readout({ items, style, ...props }: ViewProps & { items: readonly ReadoutItem[] }): ReactElement {
  return (
    <View accessible style={[styles.line, style]} {...props}>
      {items.map(({ text, color }, index) => (
        <NumberText key={index} variant="caption" color={color}>
          {text}
        </NumberText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: 9, pointerEvents: "none" },
});
