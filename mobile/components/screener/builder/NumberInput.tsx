import { type ComponentProps, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Input } from "@/components/TextField";
import { useColumnScale } from "@/hooks/useLayout";
import { formatFieldText, parseFieldText } from "@/utils/screenForm";

const CHARACTER_WIDTH = 10;
const MAX_WIDTH = 100;

interface NumberInputProps extends Omit<ComponentProps<typeof Input>, "value" | "onChange" | "style"> {
  value: number | null;
  /** The value of one typed unit. */
  scale: number;
  /** A longer number widens the input. */
  minWidth: number;
  onChange: (value: number | null) => void;
}

/** Shows the text as it was typed, until `value` or `scale` changes for another reason. */
export function NumberInput({ value, scale, minWidth, onChange, ...inputProps }: NumberInputProps): ReactElement {
  const [typedText, setTypedText] = useState("");
  const text = Object.is(parseFieldText(typedText, scale), value) ? typedText : formatFieldText(value, scale);
  const textWidth = (text.length + 1) * CHARACTER_WIDTH * useColumnScale();

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseFieldText(nextText, scale));
  }

  return (
    <Input
      selectTextOnFocus
      enterKeyHint="done"
      value={text}
      onChangeText={changeText}
      style={[styles.input, { minWidth, width: textWidth }]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    maxWidth: MAX_WIDTH,
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: "transparent",
    textAlign: "center",
    zIndex: 1,
  },
});
