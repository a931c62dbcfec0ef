import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { layout } from "@/constants/layout";
import { useShownPublication } from "@/hooks/useSync";
import { formatWithWeekday } from "@/utils/formatDate";
import { MISSING_VALUE } from "@/utils/formatNumber";
import { getCompleteness } from "@/utils/missingReports";
import { ColumnText } from "./AppText";

/** The date of a screen's figures, and whether that day is past, preliminary, incomplete or complete. */
export function DataDateLabel({ dataDate }: { dataDate?: string }): ReactElement {
  const { t } = useTranslation();
  const publication = useShownPublication();
  const date = dataDate ?? publication.dataDate;
  const dateText = date === null ? MISSING_VALUE : formatWithWeekday(t, date);
  if (publication.edition === null) return <ColumnText variant="caption">{dateText}</ColumnText>;

  const state = date === publication.dataDate ? getCompleteness(publication, publication.edition) : "PAST";
  return (
    <ColumnText variant="caption" color={state === "FINAL" ? "secondaryText" : "warningText"} style={layout.shrink}>
      {`${dateText} · ${t(`editions.${state}`)}`}
    </ColumnText>
  );
}
