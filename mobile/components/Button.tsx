import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { layout, RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: "filled" | "outlined" | "text";
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = "filled", icon, isDisabled, style }: ButtonProps): ReactElement {
  const { primary } = useColors();
  const contentColor = variant === "filled" ? "onPrimary" : "primary";
  const variantStyles = {
    filled: { backgroundColor: primary },
    outlined: { borderWidth: 1.5, borderColor: primary },
    text: null,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.row, styles.button, variantStyles[variant], style]}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      <ColumnText variant="row" color={contentColor} style={styles.label}>
        {label}
      </ColumnText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 50, paddingHorizontal: 16, borderRadius: RADIUS.button },
  label: { flexShrink: 1, textAlign: "center" },
});
