import type { BacktestHorizon } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { explainVerdict } from "@/utils/backtestText";
import { IntervalBar } from "./IntervalBar";

export function VerdictCard({ horizon }: { horizon: BacktestHorizon }): ReactElement {
  const { t } = useTranslation();
  const { verdict, excessLowPct: low, excessReturnPct: mean, excessHighPct: high } = horizon;
  // A standard error from too small a sample is not reliable.
  const hasInterval = verdict !== "INSUFFICIENT" && low !== null && mean !== null && high !== null;
  return (
    <Card isHero testID="verdict">
      <AppText role="heading" variant="section" color="heroText">
        {t(`backtest.verdicts.${verdict}`)}
      </AppText>
      <AppText color="heroSecondaryText">{explainVerdict(t, horizon)}</AppText>
      {hasInterval && <IntervalBar low={low} mean={mean} high={high} />}
    </Card>
  );
}
