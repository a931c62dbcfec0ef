import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";

export function Badge({ label, isEmphasized }: { label: string; isEmphasized?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: isEmphasized ? colors.primary : colors.primaryTint }]}>
      <ColumnText variant="badge" color={isEmphasized ? "onPrimary" : "primary"}>
        {label}
      </ColumnText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 5, marginVertical: 1, borderRadius: 5 },
});
