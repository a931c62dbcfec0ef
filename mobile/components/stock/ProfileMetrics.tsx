import type { ProfileMetricName, StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { type Statistic, StatisticGrid } from "@/components/StatisticGrid";
import { describeProfileMetric } from "@/utils/profileMetrics";

const MAX_COLUMN_COUNT = 3;

interface ProfileMetricsProps {
  detail: StockDetail;
  names: readonly ProfileMetricName[];
  /** Shown after the metrics. */
  otherStatistics?: readonly Statistic[];
}

export function ProfileMetrics({ detail, names, otherStatistics = [] }: ProfileMetricsProps): ReactElement {
  const { t } = useTranslation();
  const statistics = [...names.map((name) => describeProfileMetric(t, detail, name)), ...otherStatistics];
  return (
    <Card>
      <StatisticGrid columnCount={Math.min(statistics.length, MAX_COLUMN_COUNT)} statistics={statistics} />
    </Card>
  );
}
