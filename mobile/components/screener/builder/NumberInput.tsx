import { type ComponentProps, type ReactElement, useState } from "react";
import { Input } from "@/components/TextField";
import { formatFieldText, parseFieldText } from "@/utils/screenForm";

interface NumberInputProps extends Omit<ComponentProps<typeof Input>, "value" | "onChange"> {
  value: number | null;
  /** The value of one typed unit. */
  scale: number;
  onChange: (value: number | null) => void;
}

/** Shows the text as it was typed, until `value` or `scale` changes for another reason. */
export function NumberInput({ value, scale, onChange, ...inputProps }: NumberInputProps): ReactElement {
  const [typedText, setTypedText] = useState("");
  const isTypedTextCurrent = Object.is(parseFieldText(typedText, scale), value);

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseFieldText(text, scale));
  }

  return (
    <Input
      selectTextOnFocus
      enterKeyHint="done"
      value={isTypedTextCurrent ? typedText : formatFieldText(value, scale)}
      onChangeText={changeText}
      {...inputProps}
    />
  );
}
