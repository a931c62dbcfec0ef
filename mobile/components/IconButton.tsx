import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/colors";
import { TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFilled, isDisabled }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: colors.controlSurface }]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: TOUCH_TARGET / 2 },
});
