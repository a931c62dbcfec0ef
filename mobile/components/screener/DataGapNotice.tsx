import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { getConditionKind } from "@/utils/conditionKinds";
import { getKindText } from "@/utils/conditionText";
import { type DataGap, describeDataGap } from "@/utils/screenDataGaps";

/** A line under a condition or a saved screen. */
export function DataGapCaption({ gaps }: { gaps: readonly DataGap[] }): ReactElement | null {
  const { t } = useTranslation();
  const messages = new Set(gaps.map((gap) => describeDataGap(t, gap)));
  if (messages.size === 0) return null;
  return (
    <AppText variant="caption" color="warningText">
      {[...messages].join("\n")}
    </AppText>
  );
}

/** Names each affected condition. */
export function DataGapBanner({ gaps }: { gaps: readonly DataGap[] }): ReactElement | null {
  const { t } = useTranslation();
  const messages = new Set(
    gaps.map((gap) =>
      t("screener.gaps.ofCondition", {
        name: getKindText(t, getConditionKind(gap.condition), "name"),
        gap: describeDataGap(t, gap),
      }),
    ),
  );
  if (messages.size === 0) return null;
  const isOnlyLate = gaps.every(({ type }) => type === "LATE");
  return (
    <Banner
      isPlain={isOnlyLate}
      icon={isOnlyLate ? "time-outline" : "alert-circle-outline"}
      message={[...messages].join("\n")}
    />
  );
}
