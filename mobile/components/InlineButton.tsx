import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/colors";
import { layout } from "@/constants/layout";
import type { TextVariant } from "@/constants/typography";
import { ColumnText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface InlineButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: TextVariant;
  color?: ColorName;
}

/** A title or a caption that can be tapped, followed by a chevron. */
export function InlineButton({
  label,
  icon = "chevron-down",
  variant = "label",
  color = "text",
  style,
  ...props
}: InlineButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[layout.row, styles.button, style]} {...props}>
      <ColumnText variant={variant} color={color} style={layout.shrink}>
        {label}
      </ColumnText>
      <Icon name={icon} size={13} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: "flex-start", gap: 3 },
});
