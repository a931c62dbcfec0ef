import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { ColorName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> {
  values: readonly Value[];
  selected: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** "pills" has no track and fills the selected segment with the primary color. */
  variant?: "track" | "pills";
  selectedColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>): ReactElement {
  const { values, selected, getLabel, onSelect, variant = "track", style } = props;
  const colors = useColors();
  const hasTrack = variant === "track";
  const selectedColor = props.selectedColor ?? (hasTrack ? "text" : "onPrimary");
  const selectedStyle = { backgroundColor: hasTrack ? colors.background : colors.primary };
  return (
    <View
      role="radiogroup"
      style={[styles.group, hasTrack && [styles.track, { backgroundColor: colors.controlSurface }], style]}
    >
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={hasTrack ? styles.trackTarget : styles.pillTarget}
        >
          <View style={[styles.segment, !hasTrack && styles.pill, value === selected && selectedStyle]}>
            <ColumnText
              variant="label"
              color={value === selected ? selectedColor : "secondaryText"}
              style={styles.label}
            >
              {getLabel(value)}
            </ColumnText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", borderRadius: RADIUS.segmentedControl },
  track: { paddingHorizontal: 3 },
  trackTarget: { flexGrow: 1, flexShrink: 1, paddingVertical: 3 },
  pillTarget: { flexShrink: 1, paddingVertical: 5 },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 4, borderRadius: RADIUS.chip },
  pill: { paddingHorizontal: 10 },
  label: { textAlign: "center" },
});
