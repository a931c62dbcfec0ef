import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/contexts/theme-context";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
