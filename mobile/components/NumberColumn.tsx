import type { StockRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { useColumnScale } from "@/hooks/useLayout";
import { formatPrice, formatSignedPercent } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";
import { NumberText } from "./AppText";

export const PRICE_COLUMN_WIDTH = 56;

interface NumberColumnProps {
  /** A minimum: a longer number widens its column and is never clipped. */
  width: number;
  value: string;
  color?: ColorName;
  isEmphasized?: boolean;
  detail?: string;
  detailColor?: ColorName;
}

export function NumberColumn({
  width,
  value,
  color,
  isEmphasized = true,
  detail,
  detailColor,
}: NumberColumnProps): ReactElement {
  const scale = useColumnScale();
  return (
    <View style={{ minWidth: width * scale }}>
      <NumberText variant={isEmphasized ? "row" : "body"} color={color}>
        {value}
      </NumberText>
      {detail !== undefined && (
        <NumberText variant="caption" color={detailColor}>
          {detail}
        </NumberText>
      )}
    </View>
  );
}

export function PriceColumn({
  stock: { close, changePct },
}: {
  stock: Pick<StockRow, "close" | "changePct">;
}): ReactElement {
  return (
    <NumberColumn
      width={PRICE_COLUMN_WIDTH}
      value={formatPrice(close)}
      detail={formatSignedPercent(changePct)}
      detailColor={getSignColor(changePct)}
    />
  );
}

export function ColumnTitle({
  width,
  title,
  color,
}: {
  width: number;
  title: string;
  color?: ColorName;
}): ReactElement {
  const scale = useColumnScale();
  return (
    <NumberText variant="caption" color={color} style={{ width: width * scale }}>
      {title}
    </NumberText>
  );
}
