import type { ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, TOUCH_TARGET } from "@/constants/layout";
import { MAX_COLUMN_FONT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { useColors } from "@/contexts/theme-context";
import { AppText } from "./AppText";

interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
}

/** An input whose `label` is read by screen readers only. */
export function Input({ label, isInvalid, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const colorStyle = {
    color: colors.text,
    backgroundColor: colors.background,
    borderColor: isInvalid ? colors.danger : colors.border,
  };
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, colorStyle, style]}
      {...props}
    />
  );
}

export function TextField(props: InputProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption">
        {props.label}
      </AppText>
      <Input {...props} />
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    fontFamily: TEXT_VARIANTS.row.fontFamily,
    fontSize: TEXT_VARIANTS.row.fontSize,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
