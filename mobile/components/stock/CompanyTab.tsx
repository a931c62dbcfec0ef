import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { Section } from "@/components/Section";
import type { StockDetailResult } from "@/services/stockDetails";
import { formatPercent } from "@/utils/formatNumber";
import { listRevenueMonths } from "@/utils/revenueMonths";
import { lacksReport } from "@/utils/stockStatusText";
import { HistoryPlaceholder } from "./HistoryPlaceholder";
import { ProfileMetrics } from "./ProfileMetrics";
import { RevenueCard, RevenueTable } from "./Revenue";
import { Shareholdings } from "./Shareholdings";

function Fundamentals({ detail, history }: StockDetailResult): ReactElement {
  const { t } = useTranslation();
  const { code, market, yearlyYield, metrics } = detail.stock;
  const months = listRevenueMonths(history?.revenues ?? []);
  const lacksEarnings = metrics.priceEarningsRatio.value === null && metrics.priceBookRatio.value !== null;
  return (
    <>
      <MissingDataNotice kinds={["revenues", "valuations", "dividends"]} market={market} />
      {months.length > 0 && <RevenueCard key={code} months={months} />}
      {history && months.length === 0 && !lacksReport(detail, "revenues") && (
        <AppText color="secondaryText">{t("revenue.none")}</AppText>
      )}
      <ProfileMetrics
        detail={detail}
        names={["priceEarningsRatio", "priceBookRatio"]}
        otherStatistics={[{ label: t("stock.yearlyYield"), value: formatPercent(yearlyYield?.yieldPct ?? null) }]}
      />
      {lacksEarnings && <AppText variant="caption">{t("stock.noEarningsNote")}</AppText>}
      {months.length > 0 && <RevenueTable months={months} />}
    </>
  );
}

/** An ETF has holders, but no revenue or valuation. */
export function CompanyTab(result: StockDetailResult): ReactElement {
  const { t } = useTranslation();
  const { detail, history, error } = result;
  const isCompany = detail.stock.securityType === "STOCK";
  return (
    <>
      <Section title={t("holders.title")} note={t("holders.source")}>
        <MissingDataNotice kinds={["shareholdings"]} market={detail.stock.market} />
        {history ? <Shareholdings detail={history} /> : <HistoryPlaceholder error={error} height={380} />}
      </Section>
      {error && (
        <ProfileMetrics
          detail={detail}
          names={isCompany ? ["largeHolderChangePoints", "revenueGrowthPct"] : ["largeHolderChangePoints"]}
        />
      )}
      {isCompany && <Fundamentals {...result} />}
    </>
  );
}
