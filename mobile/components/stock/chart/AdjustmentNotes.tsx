import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { formatDate } from "@/utils/formatDate";
import type { PaneProps } from "./ChartFrame";

/** Says above the chart in `children` why some of its days are withheld, or below it that it is adjusted. */
export function AdjustmentNotes({ days, children }: PropsWithChildren<Pick<PaneProps, "days">>): ReactElement {
  const { t } = useTranslation();
  const lastWithheldDay = days.findLast(({ adjustmentRatio }) => adjustmentRatio === null);
  const isAdjusted = days.some(({ adjustmentRatio }) => adjustmentRatio !== null && adjustmentRatio !== 1);
  return (
    <>
      {lastWithheldDay && (
        <Banner icon="alert-circle-outline" message={t("chart.withheld", { date: formatDate(lastWithheldDay.date) })} />
      )}
      {children}
      {isAdjusted && <AppText variant="caption">{t("chart.adjusted")}</AppText>}
    </>
  );
}
