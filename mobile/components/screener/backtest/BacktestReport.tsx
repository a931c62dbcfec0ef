import type { Backtest, Screen } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StateMessage } from "@/components/StateMessage";
import { useScreenResults } from "@/hooks/useScreenResults";
import { describeScreen } from "@/utils/conditionText";
import { DataGapBanner } from "../DataGapNotice";
import { LatestTrades } from "./LatestTrades";
import { QuarterChart } from "./QuarterChart";
import { ReturnCard } from "./ReturnCard";
import { VerdictCard } from "./VerdictCard";

const DEFAULT_HOLDING_DAYS = 20;

export function BacktestReport({ screen, backtest }: { screen: Screen; backtest: Backtest }): ReactElement {
  const { t, i18n } = useTranslation();
  const [holdingDays, setHoldingDays] = useState(DEFAULT_HOLDING_DAYS);
  // No trade opens on the data date, so a report that is only late changes nothing here.
  const gaps = useScreenResults(screen).gaps.filter(({ type }) => type !== "LATE");
  const holdingPeriods = backtest.horizons.map((horizon) => horizon.holdingDays);
  const horizon = backtest.horizons[holdingPeriods.indexOf(holdingDays)];
  if (!horizon || backtest.fromDate === null)
    return <StateMessage icon="hourglass-outline" title={t("backtest.noHistory")} />;

  return (
    <>
      <SegmentedControl
        values={holdingPeriods}
        selected={holdingDays}
        getLabel={(days) => t("backtest.holding", { days })}
        onSelect={setHoldingDays}
      />
      <DataGapBanner gaps={gaps} />
      <VerdictCard horizon={horizon} />
      {horizon.signalCount > 0 && (
        <>
          <ReturnCard horizon={horizon} />
          {horizon.quarters.length > 1 && <QuarterChart quarters={horizon.quarters} />}
          <LatestTrades trades={horizon.latestTrades} dataDate={backtest.dataDate} />
        </>
      )}
      <AppText>{t("backtest.warning")}</AppText>
      <Section title={t("backtest.methodTitle")}>
        <AppText variant="caption" color="text">
          {describeScreen(t, i18n.language, screen)}
        </AppText>
        {t("backtest.method", { returnObjects: true }).map((paragraph) => (
          <AppText key={paragraph} variant="caption">
            {paragraph}
          </AppText>
        ))}
      </Section>
    </>
  );
}
