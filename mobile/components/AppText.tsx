import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { MAX_COLUMN_FONT_SCALE, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { useColors } from "@/contexts/theme-context";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Captions default to the secondary color. */
  color?: ColorName;
}

export function AppText({ variant = "body", color, style, ...props }: AppTextProps): ReactElement {
  const colors = useColors();
  const colorName = color ?? (variant === "caption" ? "secondaryText" : "text");
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  );
}

/** Text inside a control or a table column. */
export function ColumnText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} {...props} />;
}

export function NumberText({ style, ...props }: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={[styles.number, style]} {...props} />;
}

const styles = StyleSheet.create({
  number: { fontVariant: ["tabular-nums"], textAlign: "right" },
});
