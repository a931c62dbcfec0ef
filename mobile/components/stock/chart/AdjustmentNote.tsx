import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { formatDate } from "@/utils/formatDate";
import type { PaneProps } from "./ChartFrame";

/** Says that the plots are adjusted for share changes, or why some of their days are withheld. */
export function AdjustmentNote({ days }: Pick<PaneProps, "days">): ReactElement | null {
  const { t } = useTranslation();
  const lastWithheldDay = days.findLast(({ adjustmentRatio }) => adjustmentRatio === null);
  if (lastWithheldDay) {
    const message = t("chart.withheld", { date: formatDate(lastWithheldDay.date) });
    return <Banner icon="alert-circle-outline" message={message} />;
  }
  const isAdjusted = days.some(({ adjustmentRatio }) => adjustmentRatio !== 1);
  return isAdjusted ? <AppText variant="caption">{t("chart.adjusted")}</AppText> : null;
}
