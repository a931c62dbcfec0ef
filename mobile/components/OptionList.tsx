import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { ChoiceProps } from "./SegmentedControl";
import { Touchable } from "./Touchable";

export interface OptionListProps<Value> extends Omit<ChoiceProps<Value>, "selected"> {
  selected?: Value;
  heading?: string;
  getDescription?: (value: Value) => string;
}

/** The content of an option sheet. Choosing closes the sheet. */
export function OptionList<Value extends string | number | undefined>(props: OptionListProps<Value>): ReactElement {
  const { values, selected, getLabel, getDescription, onSelect, heading } = props;
  const { closeSheet } = useSheet();

  function selectValue(value: Value): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <View role="radiogroup" aria-label={heading}>
      {heading !== undefined && (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
          {heading}
        </AppText>
      )}
      {values.map((value) => (
        <Touchable
          key={String(value)}
          role="radio"
          aria-label={getLabel(value)}
          accessibilityHint={getDescription?.(value)}
          aria-checked={value === selected}
          onPress={() => selectValue(value)}
          style={[layout.row, styles.option]}
        >
          <View style={layout.fill}>
            <AppText variant="row" color={value === selected ? "primary" : "text"}>
              {getLabel(value)}
            </AppText>
            {getDescription && <AppText variant="caption">{getDescription(value)}</AppText>}
          </View>
          {value === selected && <Icon name="checkmark" color="primary" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 12 },
  option: { minHeight: 48, paddingVertical: 8 },
});
