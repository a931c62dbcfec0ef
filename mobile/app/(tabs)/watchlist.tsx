import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { Skeleton } from "@/components/Skeleton";
import { LoadError, StateMessage } from "@/components/StateMessage";
import { TabScreen } from "@/components/TabScreen";
import { UnreadableDataBanner } from "@/components/UnreadableDataBanner";
import { DailySummaryCard } from "@/components/watchlist/DailySummaryCard";
import { ReorderableWatchlist } from "@/components/watchlist/ReorderableWatchlist";
import { layout } from "@/constants/layout";
import { useServices } from "@/contexts/services-context";
import { useCsvExport } from "@/hooks/useCsvExport";
import { useWatchSummary } from "@/hooks/useMarketData";
import { useWatchItems } from "@/hooks/useWatchlist";

function openAddSearch(): void {
  router.navigate({ pathname: "/search", params: { mode: "add" } });
}

export default function WatchlistScreen(): ReactElement {
  const { t } = useTranslation();
  const { watchlist } = useServices();
  const exportCsv = useCsvExport("watchlist");
  const items = useWatchItems();
  const isEmpty = items.length === 0;
  const { data, error, isPlaceholderData } = useWatchSummary(items.map(({ code }) => code));

  function renderSummary(): ReactElement {
    if (data) return <DailySummaryCard rows={data.rows} />;
    return error ? <LoadError error={error} /> : <Skeleton rowCount={1} rowHeight={96} />;
  }

  const header = (
    <>
      <UnreadableDataBanner store={watchlist} />
      {!isEmpty && renderSummary()}
      <View style={layout.row}>
        <ColumnText variant="section" style={layout.fill}>
          {t("common.stockCount", { count: items.length })}
        </ColumnText>
        <Chip icon="share-outline" label={t("csv.export")} isDisabled={isEmpty} onPress={() => exportCsv(items)} />
        <Chip isActive icon="add" label={t("watchlist.add")} onPress={openAddSearch} />
      </View>
      {isEmpty && (
        <StateMessage
          icon="star-outline"
          title={t("watchlist.empty")}
          action={{ label: t("watchlist.findStocks"), onPress: openAddSearch }}
        />
      )}
    </>
  );
  return (
    <TabScreen title={t("tabs.watchlist")}>
      <ReorderableWatchlist
        items={items}
        rows={data?.rows ?? []}
        isLoaded={data !== undefined && !isPlaceholderData}
        header={header}
      />
    </TabScreen>
  );
}
