import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { StackScreen } from "@/components/StackScreen";
import { PriceHeadline } from "@/components/stock/PriceHeadline";
import { StockDetailLoader } from "@/components/stock/StockDetailLoader";
import { StockHeader } from "@/components/stock/StockHeader";
import { NeighborPrefetcher, StockPager } from "@/components/stock/StockPager";
import { type StockTab, StockTabs } from "@/components/stock/StockTabs";
import { layout } from "@/constants/layout";
import { useStockSequence } from "@/hooks/useStockSequence";
import { openAskAi } from "@/services/stockNavigation";

/** From iOS 26, a drag to the right anywhere on a screen goes back by default, which competes with the crosshair. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function StockDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<StockTab>("overview");
  const sequence = useStockSequence();
  const pager = sequence ? <StockPager {...sequence} /> : undefined;
  return (
    <StockDetailLoader fallbackActions={pager}>
      {(result) => (
        <StackScreen
          title={<StockHeader stock={result.detail.stock} />}
          actions={
            <>
              {pager}
              <Button
                variant="outlined"
                icon="sparkles"
                label={t("askAi.title")}
                onPress={() => openAskAi(result.detail.stock.code)}
                style={!pager && layout.fill}
              />
            </>
          }
        >
          <Stack.Screen options={SCREEN_OPTIONS} />
          <PriceHeadline detail={result.detail} />
          <StockTabs result={result} selectedTab={selectedTab} onSelect={setSelectedTab} />
          {/* Only after the shown stock, which would otherwise share a slow connection with them. */}
          {sequence && result.history && <NeighborPrefetcher {...sequence} />}
        </StackScreen>
      )}
    </StockDetailLoader>
  );
}
