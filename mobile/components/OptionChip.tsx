import type { ReactElement } from "react";
import { useSheet } from "@/contexts/sheet-context";
import { Chip } from "./Chip";
import { OptionList, type OptionListProps } from "./OptionList";

interface OptionChipProps<Value> extends OptionListProps<Value> {
  title: string;
  selected: Value;
  isActive?: boolean;
}

/** Shows the selected option and opens the others in a sheet. */
export function OptionChip<Value extends string | number | undefined>({
  title,
  isActive,
  ...listProps
}: OptionChipProps<Value>): ReactElement {
  const { openSheet } = useSheet();
  return (
    <Chip
      label={listProps.getLabel(listProps.selected)}
      sheetTitle={title}
      isActive={isActive}
      onPress={() => openSheet(title, <OptionList {...listProps} />)}
    />
  );
}
