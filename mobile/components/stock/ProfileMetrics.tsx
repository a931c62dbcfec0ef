import type { ProfileMetricName, StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { type Statistic, StatisticGrid } from "@/components/StatisticGrid";
import { describeProfileMetric } from "@/utils/profileMetrics";

interface ProfileMetricsProps {
  detail: StockDetail;
  names: readonly ProfileMetricName[];
  /** Shown after the metrics. */
  otherStatistics?: readonly Statistic[];
}

export function ProfileMetrics({ detail, names, otherStatistics = [] }: ProfileMetricsProps): ReactElement {
  const { t } = useTranslation();
  const statistics = names.map((name) => describeProfileMetric(t, detail, name));
  return (
    <Card>
      <StatisticGrid columnCount={3} statistics={[...statistics, ...otherStatistics]} />
    </Card>
  );
}
