import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useMissingReports } from "@/hooks/useMissingReports";
import { describeMissingReports, type MissingReportFilter } from "@/utils/missingReports";
import { Banner } from "./Banner";

interface MissingDataNoticeProps extends MissingReportFilter {
  /** A sentence on which figures are affected. */
  effect?: string;
  style?: StyleProp<ViewStyle>;
}

/** Names the reports that a list or card lacks. Renders nothing when it lacks none. */
export function MissingDataNotice({ effect, style, ...filter }: MissingDataNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const reports = useMissingReports(filter);
  if (reports.length === 0) return null;

  const isLate = reports.every(({ status }) => status === "LATE");
  const sentences = [
    describeMissingReports(t, reports, { isMarketImplied: Boolean(filter.market) }),
    effect ?? t("missingData.effect"),
  ];
  return (
    <Banner
      icon={isLate ? "time-outline" : "alert-circle-outline"}
      message={sentences.join(t("missingData.sentenceSeparator"))}
      isPlain={isLate}
      style={style}
    />
  );
}
