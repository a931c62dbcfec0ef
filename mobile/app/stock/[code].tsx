import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ScrollContent } from "@/components/ScrollContent";
import { StackScreen } from "@/components/StackScreen";
import { DividendHistory } from "@/components/stock/DividendHistory";
import { FlowTable } from "@/components/stock/FlowTable";
import { LendingDetail } from "@/components/stock/LendingDetail";
import { PositionStatistics } from "@/components/stock/PositionStatistics";
import { PriceSection } from "@/components/stock/PriceSection";
import { ReasonList } from "@/components/ReasonList";
import { ScoreCard } from "@/components/stock/ScoreCard";
import { StockDetailLoader } from "@/components/stock/StockDetailLoader";
import { StockHeader } from "@/components/stock/StockHeader";
import { layout } from "@/constants/layout";

function openAskAi(code: string): void {
  router.navigate({ pathname: "/ask-ai/[code]", params: { code } });
}

export default function StockDetailScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StockDetailLoader>
      {(detail, dailyHistory) => (
        <StackScreen
          title={<StockHeader stock={detail.stock} />}
          actions={
            <Button
              icon="sparkles"
              label={t("askAi.title")}
              onPress={() => openAskAi(detail.stock.code)}
              style={layout.fill}
            />
          }
        >
          <ScrollContent>
            <PriceSection detail={detail} dailyHistory={dailyHistory} />
            <ReasonList reasons={detail.stock.reasons} />
            <ScoreCard detail={detail} />
            <FlowTable detail={detail} />
            <PositionStatistics detail={detail} />
            <LendingDetail lending={detail.lending} />
            <DividendHistory detail={detail} />
            <AppText variant="caption">{t("common.source")}</AppText>
            <AppText variant="caption">{t("common.disclaimer")}</AppText>
          </ScrollContent>
        </StackScreen>
      )}
    </StockDetailLoader>
  );
}
