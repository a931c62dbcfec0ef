import type { StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Skeleton } from "@/components/Skeleton";
import { PriceChart } from "./PriceChart";
import type { DailyHistoryState } from "./StockDetailLoader";

/** About the chart's height, so that the sections below it do not move when it arrives. */
const SKELETON_HEIGHT = 358;

export function PriceSection({
  detail,
  dailyHistory,
}: {
  detail: StockDetail;
  dailyHistory: DailyHistoryState;
}): ReactElement {
  const { t } = useTranslation();
  if (dailyHistory === "LOADING") return <Skeleton rowCount={1} rowHeight={SKELETON_HEIGHT} />;
  if (dailyHistory === "MISSING") return <AppText color="secondaryText">{t("stock.historyMissing")}</AppText>;
  if (detail.quotes.every(({ close }) => close === null)) {
    return <AppText color="secondaryText">{t("stock.noQuotes")}</AppText>;
  }
  return (
    <>
      {dailyHistory === "OUTDATED" && <AppText color="warningText">{t("stock.historyOutdated")}</AppText>}
      <PriceChart quotes={detail.quotes} flows={detail.flows} />
    </>
  );
}
