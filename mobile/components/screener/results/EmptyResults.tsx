import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "@/components/StateMessage";
import type { ResultView } from "@/constants/screener";
import type { ScreenResults } from "@/hooks/useScreenResults";

/** Advises looser conditions only when every condition had the data date's figures. */
export function EmptyResults({ results, view }: { results: ScreenResults; view: ResultView }): ReactElement {
  const { t } = useTranslation();
  const { rowsByView, gaps } = results;
  if (!rowsByView[view]) {
    const subject = rowsByView.all ? "changes" : "matches";
    return (
      <StateMessage
        icon="hourglass-outline"
        title={t(`screener.unknown.${subject}.title`)}
        hint={t(`screener.unknown.${subject}.hint`)}
      />
    );
  }
  if (view !== "all") return <StateMessage icon="swap-horizontal-outline" title={t(`screener.emptyViews.${view}`)} />;
  const hint = gaps.length === 0 ? t("screener.loosenHint") : t("screener.lateHint");
  return <StateMessage icon="funnel-outline" title={t("states.empty")} hint={hint} />;
}
