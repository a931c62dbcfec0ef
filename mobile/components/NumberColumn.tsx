import type { StockRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { useColumnScale } from "@/hooks/useLayout";
import { formatMonthDay } from "@/utils/formatDate";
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

interface PriceColumnProps {
  stock: Pick<StockRow, "close" | "closeDate" | "changePct">;
  /** Of the list that the row is in. */
  dataDate: string;
}

/** The close above its change. A close from before `dataDate` is dimmed and has its own date instead. */
export function PriceColumn({ stock: { close, closeDate, changePct }, dataDate }: PriceColumnProps): ReactElement {
  const { t } = useTranslation();
  const isOldClose = closeDate !== null && closeDate < dataDate;
  return (
    <NumberColumn
      width={PRICE_COLUMN_WIDTH}
      value={formatPrice(close)}
      color={isOldClose ? "secondaryText" : "text"}
      detail={isOldClose ? t("columns.closeOn", { date: formatMonthDay(closeDate) }) : formatSignedPercent(changePct)}
      detailColor={isOldClose ? "warningText" : getSignColor(changePct)}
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
