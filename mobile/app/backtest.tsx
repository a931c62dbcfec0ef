import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFound } from "@/components/NotFound";
import { BacktestReport } from "@/components/screener/backtest/BacktestReport";
import { ScrollContent } from "@/components/ScrollContent";
import { Skeleton } from "@/components/Skeleton";
import { StackScreen } from "@/components/StackScreen";
import { LoadError } from "@/components/StateMessage";
import { useScreenParams } from "@/hooks/useScreenParams";
import { useBacktest } from "@/hooks/useScreenResults";
import { formatDate } from "@/utils/formatDate";

function ScreenBacktest({ screen, name }: { screen: Screen; name: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useBacktest(screen);
  const dateRange = data?.fromDate
    ? t("backtest.range", { from: formatDate(data.fromDate), to: formatDate(data.dataDate) })
    : undefined;
  const placeholder = error ? <LoadError error={error} /> : <Skeleton rowCount={3} rowHeight={150} />;
  return (
    <StackScreen
      title={name === undefined ? t("backtest.title") : t("backtest.namedTitle", { name })}
      subtitle={dateRange}
    >
      <ScrollContent>{data ? <BacktestReport screen={screen} backtest={data} /> : placeholder}</ScrollContent>
    </StackScreen>
  );
}

export default function BacktestScreen(): ReactElement {
  const { screen, name } = useScreenParams();
  return screen ? <ScreenBacktest screen={screen} name={name} /> : <NotFound />;
}
