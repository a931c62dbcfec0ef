import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native-svg";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useColors } from "@/contexts/theme-context";

export function AxisLabel(props: TextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      fontFamily={TEXT_VARIANTS.caption.fontFamily}
      fontSize={TEXT_VARIANTS.badge.fontSize}
      fill={colors.secondaryText}
      {...props}
    />
  );
}
