import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShownPublication } from "@/hooks/useSync";
import { formatWithWeekday } from "@/utils/formatDate";
import { MISSING_VALUE } from "@/utils/formatNumber";
import { ColumnText } from "./AppText";

/** The data date, followed by the edition when the date is the publication's own. */
export function DataDateLabel({ dataDate }: { dataDate?: string }): ReactElement {
  const { t } = useTranslation();
  const publication = useShownPublication();
  const date = dataDate ?? publication.dataDate;
  const dateText = date === null ? MISSING_VALUE : formatWithWeekday(t, date);
  const edition = date === publication.dataDate ? publication.edition : null;
  return (
    <ColumnText variant="caption" color={edition === "PRELIMINARY" ? "warningText" : "secondaryText"}>
      {edition ? `${dateText} · ${t(`editions.${edition}`)}` : dateText}
    </ColumnText>
  );
}
