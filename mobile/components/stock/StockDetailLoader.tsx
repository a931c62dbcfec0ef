import { MarketApiError, securityCodeSchema, type StockDetail } from "@lotwise/core";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "@/components/ScrollContent";
import { Skeleton } from "@/components/Skeleton";
import { StackScreen } from "@/components/StackScreen";
import { LoadError, StateMessage } from "@/components/StateMessage";
import { useStockDetail } from "@/hooks/useStockDetail";
import type { StockDetailResult } from "@/services/stockDetails";

export type DailyHistoryState = StockDetailResult["dailyHistory"] | "LOADING";

interface StockDetailLoaderProps {
  children: (detail: StockDetail, dailyHistory: DailyHistoryState) => ReactElement;
}

function UnknownStock({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("common.appName")}>
      <StateMessage
        icon="search-outline"
        title={t("stock.notFound", { code })}
        hint={t("stock.notFoundHint")}
        action={{ label: t("search.title"), onPress: () => router.replace("/search") }}
      />
    </StackScreen>
  );
}

function ValidCodeLoader({ code, children }: StockDetailLoaderProps & { code: string }): ReactElement {
  const { data, error, isPlaceholderData } = useStockDetail(code);
  const isHistoryLoading = isPlaceholderData && data.dailyHistory === "MISSING";
  if (data) return children(data.detail, isHistoryLoading ? "LOADING" : data.dailyHistory);
  if (error instanceof MarketApiError && error.kind === "NOT_FOUND") return <UnknownStock code={code} />;
  return (
    <StackScreen title={code}>
      <ScrollContent>{error ? <LoadError error={error} /> : <Skeleton rowCount={3} rowHeight={180} />}</ScrollContent>
    </StackScreen>
  );
}

/** Renders `children` with the detail of the route's `code`, or a loading, error or not-found screen. */
export function StockDetailLoader(props: StockDetailLoaderProps): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const validCode = securityCodeSchema.safeParse(code).data;
  return validCode === undefined ? <UnknownStock code={code} /> : <ValidCodeLoader code={validCode} {...props} />;
}
