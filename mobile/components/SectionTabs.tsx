import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";
import type { ChoiceProps } from "./SegmentedControl";
import { Touchable } from "./Touchable";

/** Underlined tabs that share the width, and scroll when they exceed it. */
export function SectionTabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { values, selected, getLabel, onSelect } = props;
  const colors = useColors();
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
        {values.map((value) => (
          <Touchable key={value} role="tab" aria-selected={value === selected} onPress={() => onSelect(value)}>
            <ColumnText variant="row" color={value === selected ? "primary" : "secondaryText"} style={styles.label}>
              {getLabel(value)}
            </ColumnText>
            {value === selected && <View style={[styles.underline, { backgroundColor: colors.primary }]} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, justifyContent: "space-between", gap: 2 },
  label: { textAlign: "center" },
  underline: { position: "absolute", left: 0, right: 0, bottom: 0, height: 2 },
});
