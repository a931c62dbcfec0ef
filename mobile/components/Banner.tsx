import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { layout, RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { AppText, ColumnText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  /** Without the surface, for a state that is part of every evening. */
  isPlain?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, action, isPlain, style }: BannerProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[layout.row, !isPlain && [styles.surface, { backgroundColor: colors.warningSurface }], style]}>
      <Icon name={icon} size={18} color="warningText" />
      <AppText
        aria-live="polite"
        variant="caption"
        color="warningText"
        style={[layout.fill, !isPlain && styles.message]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable disabled={action.isDisabled} onPress={action.onPress} style={styles.action}>
          <ColumnText variant="label" color="warningText">
            {action.label}
          </ColumnText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { paddingHorizontal: 12, borderRadius: RADIUS.segmentedControl },
  message: { paddingVertical: 10 },
  action: { alignItems: "flex-end" },
});
