import { securityCodeSchema } from "@lotwise/core";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "@/components/ScrollContent";
import { Skeleton } from "@/components/Skeleton";
import { StackScreen } from "@/components/StackScreen";
import { LoadError, StateMessage } from "@/components/StateMessage";
import { useStockDetail } from "@/hooks/useStockDetail";
import { isUnknownCodeError, type StockDetailResult } from "@/services/stockDetails";

interface StockDetailLoaderProps {
  children: (result: StockDetailResult) => ReactElement;
  /** The bottom bar of the screens that replace `children`. */
  fallbackActions?: ReactElement;
}

function UnknownStock({ code, actions }: { code: string; actions?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("common.appName")} actions={actions}>
      <StateMessage
        icon="search-outline"
        title={t("stock.notFound", { code })}
        hint={t("stock.notFoundHint")}
        action={{ label: t("search.title"), onPress: () => router.replace("/search") }}
      />
    </StackScreen>
  );
}

function ValidCodeLoader({ code, children, fallbackActions }: StockDetailLoaderProps & { code: string }): ReactElement {
  const { data, error } = useStockDetail(code);
  if (data) return children(data);
  if (isUnknownCodeError(error)) return <UnknownStock code={code} actions={fallbackActions} />;
  return (
    <StackScreen title={code} actions={fallbackActions}>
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
