import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import type { StockDetailResult } from "@/services/stockDetails";
import { StockChartPanel } from "./chart/StockChartPanel";
import { Highlights } from "./Highlights";
import { HistoryPlaceholder } from "./HistoryPlaceholder";
import { ProfileMetrics } from "./ProfileMetrics";
import { ScoreCard } from "./ScoreCard";

const METRICS = ["returnPct5d", "returnPct20d", "returnPct60d", "volume", "volumeMultiple", "dayTradePct"] as const;

export function OverviewTab(result: StockDetailResult): ReactElement {
  const { t } = useTranslation();
  const { detail, history, error } = result;
  const { code, market, isQuoted } = detail.stock;
  return (
    <>
      {history?.chart ? (
        <StockChartPanel key={code} chart={history.chart} market={market} />
      ) : (
        <HistoryPlaceholder error={error} height={510} />
      )}
      <Highlights detail={detail} />
      <ScoreCard {...result} />
      {isQuoted && (
        <>
          <ProfileMetrics detail={detail} names={METRICS} />
          <MissingDataNotice kinds={["dayTrades", "priceEvents"]} market={market} />
          <AppText variant="caption">{t("stock.metricsNote")}</AppText>
        </>
      )}
    </>
  );
}
