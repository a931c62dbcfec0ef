import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import type { StockDetailResult } from "@/services/stockDetails";
import { formatDate } from "@/utils/formatDate";
import { describeMissingClose, describeRestriction } from "@/utils/stockStatusText";

/** What the user must know on every tab before trusting its figures or placing an order. */
export function StockNotices({ detail, history }: StockDetailResult): ReactElement {
  const { t } = useTranslation();
  const restriction = describeRestriction(t, detail);
  const missingClose = describeMissingClose(t, detail);
  return (
    <>
      {restriction !== null && <Banner icon="warning-outline" message={restriction} />}
      <MissingDataNotice
        kinds={["dispositions", "attentions"]}
        market={detail.stock.market}
        effect={t("stock.restriction.missingEffect")}
      />
      {missingClose !== null && <Banner icon="pause-circle-outline" message={missingClose} />}
      {history && history !== detail && (
        <Banner icon="time-outline" message={t("stock.historyOutdated", { date: formatDate(history.dataDate) })} />
      )}
    </>
  );
}
