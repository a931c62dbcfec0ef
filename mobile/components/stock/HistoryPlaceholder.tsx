import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { describeFailure } from "@/utils/failureText";

interface HistoryPlaceholderProps {
  /** Null while the download runs. */
  error: Error | null;
  /** About that of the awaited content, so that the sections below it do not move when it arrives. */
  height: number;
}

/** Stands in for a chart or a table that the snapshot cannot supply. */
export function HistoryPlaceholder({ error, height }: HistoryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (!error) return <Skeleton rowCount={1} rowHeight={height} />;
  return (
    <Card accessible>
      <AppText variant="label">{t("stock.historyMissing")}</AppText>
      <AppText variant="caption">{describeFailure(t, error)}</AppText>
    </Card>
  );
}
