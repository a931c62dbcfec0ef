import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import type { NamedStock } from "@/services/watchlist";

interface StockCheckboxProps {
  stock: NamedStock;
  isChecked: boolean;
  onToggle: () => void;
}

export function StockCheckbox({ stock: { code, name }, isChecked, onToggle }: StockCheckboxProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={`${name} ${code}`}
      aria-checked={isChecked}
      onPress={onToggle}
      style={[layout.row, styles.row, { borderColor: colors.border }]}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        size={22}
        color={isChecked ? "primary" : "secondaryText"}
      />
      <ColumnText variant="row" style={layout.fill}>
        {name}
      </ColumnText>
      <ColumnText color="secondaryText">{code}</ColumnText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingVertical: 8, borderBottomWidth: 1 },
});
