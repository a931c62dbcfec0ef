import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** What the chip chooses, for one that opens a sheet. It adds a chevron and is read before `label`. */
  sheetTitle?: string;
  icon?: IconName;
  /** Shows only the icon. Screen readers still read `label`. */
  isLabelHidden?: boolean;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  sheetTitle,
  icon,
  isLabelHidden,
  isActive,
  isDisabled,
}: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isActive ? "primary" : "text";
  const stateStyle = isActive
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint }
    : { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <Touchable
      aria-label={sheetTitle ? `${sheetTitle}: ${label}` : label}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View style={[styles.chip, stateStyle]}>
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        {!isLabelHidden && (
          <ColumnText variant="label" color={contentColor}>
            {label}
          </ColumnText>
        )}
        {sheetTitle !== undefined && <Icon name="chevron-down" size={12} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    minHeight: 34,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
});
