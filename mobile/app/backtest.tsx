import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { NotFound } from "@/components/NotFound";
import { HorizonCard } from "@/components/screener/HorizonCard";
import { ScrollContent } from "@/components/ScrollContent";
import { Skeleton } from "@/components/Skeleton";
import { StackScreen } from "@/components/StackScreen";
import { LoadError, StateMessage } from "@/components/StateMessage";
import { useBacktest } from "@/hooks/useScreenResults";
import { useScreenParams } from "@/hooks/useScreenParams";
import { describeScreen } from "@/utils/conditionText";
import { formatDate } from "@/utils/formatDate";

function BacktestResult({ screen }: { screen: Screen }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useBacktest(screen);
  if (!data) return error ? <LoadError error={error} /> : <Skeleton rowCount={3} rowHeight={150} />;
  if (data.fromDate === null) return <StateMessage icon="hourglass-outline" title={t("backtest.noHistory")} />;
  return (
    <>
      <AppText color="secondaryText">
        {t("backtest.range", { from: formatDate(data.fromDate), to: formatDate(data.dataDate) })}
      </AppText>
      <Banner icon="alert-circle-outline" message={t("backtest.warning")} />
      {data.horizons.map((horizon) => (
        <HorizonCard key={horizon.holdingDays} horizon={horizon} />
      ))}
      <AppText variant="caption">{t("backtest.method")}</AppText>
    </>
  );
}

export default function BacktestScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { screen } = useScreenParams();
  if (!screen) return <NotFound />;
  return (
    <StackScreen title={t("backtest.title")}>
      <ScrollContent>
        <AppText variant="row">{describeScreen(t, i18n.language, screen)}</AppText>
        <BacktestResult screen={screen} />
      </ScrollContent>
    </StackScreen>
  );
}
