import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ColorName } from "@/constants/colors";
import { layout } from "@/constants/layout";
import { ColumnText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ExpandableListProps<Item> {
  items: readonly Item[];
  collapsedCount: number;
  /** Returns an element with a `key`. */
  renderItem: (item: Item) => ReactElement;
  toggleColor?: ColorName;
}

export function ExpandableList<Item>({
  items,
  collapsedCount,
  renderItem,
  toggleColor = "primary",
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? t("common.showLess") : t("common.showAll", { total: items.length });
  return (
    <>
      {(isExpanded ? items : items.slice(0, collapsedCount)).map(renderItem)}
      {items.length > collapsedCount && (
        <Touchable
          aria-label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={layout.row}
        >
          <ColumnText variant="label" color={toggleColor}>
            {toggleLabel}
          </ColumnText>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={14} color={toggleColor} />
        </Touchable>
      )}
    </>
  );
}
