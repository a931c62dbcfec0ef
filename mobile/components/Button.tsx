import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { layout, RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: "filled" | "tinted" | "outlined" | "text";
  icon?: IconName;
  /** As high as a chip, for a toolbar. The touch target keeps its size. */
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = "filled", icon, isCompact, isDisabled, style } = props;
  const { primary, primaryTint } = useColors();
  const contentColor = variant === "filled" ? "onPrimary" : "primary";
  const variantStyles = {
    filled: { backgroundColor: primary },
    tinted: { backgroundColor: primaryTint },
    outlined: { borderWidth: 1.5, borderColor: primary },
    text: null,
  };
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={style}>
      <View style={[layout.row, styles.button, isCompact && styles.compact, variantStyles[variant]]}>
        {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={contentColor} />}
        <ColumnText variant={isCompact ? "label" : "row"} color={contentColor} style={styles.label}>
          {label}
        </ColumnText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", minHeight: 48, paddingHorizontal: 14, borderRadius: RADIUS.button },
  compact: { gap: 3, minHeight: 34, paddingHorizontal: 10, borderRadius: RADIUS.chip },
  label: { flexShrink: 1, textAlign: "center" },
});
