import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { NumberText } from "@/components/AppText";
import type { ReadoutItem } from "@/utils/chartText";

/** The figures of the day under the crosshair. */
export function Readout({ items, testID }: { items: readonly ReadoutItem[]; testID?: string }): ReactElement {
  return (
    <View accessible testID={testID} style={styles.line}>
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
