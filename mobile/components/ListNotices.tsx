import { type Market, MARKETS } from "@lotwise/core";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MissingDataNotice } from "./MissingDataNotice";
import { StateMessage } from "./StateMessage";

type NoticeProps = ComponentProps<typeof MissingDataNotice>;

/** A `MissingDataNotice` between a list's controls and its rows. */
export function ListNotice(props: NoticeProps): ReactElement {
  return <MissingDataNotice style={styles.notice} {...props} />;
}

/** Without it, a row that lacks its badge would pass for an unrestricted stock. */
export function RestrictionNotice(props: Pick<NoticeProps, "market" | "date">): ReactElement {
  const { t } = useTranslation();
  return <ListNotice kinds={["dispositions", "attentions"]} effect={t("listGaps.restrictions")} {...props} />;
}

interface OmittedMarketNoticeProps extends Omit<NoticeProps, "effect"> {
  /** The markets whose stocks cannot be ranked without the reports. */
  omittedMarkets: readonly Market[];
}

export function OmittedMarketNotice({ omittedMarkets, ...props }: OmittedMarketNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (omittedMarkets.length === 0) return null;
  const shownMarket = props.market ? undefined : MARKETS.find((market) => !omittedMarkets.includes(market));
  return <ListNotice effect={shownMarket && t(`listGaps.onlyMarket.${shownMarket}`)} {...props} />;
}

/** Replaces the empty state of a list that lacks a report. A notice above it names the report. */
export function MissingDataState(): ReactElement {
  const { t } = useTranslation();
  return <StateMessage icon="hourglass-outline" title={t("listGaps.title")} hint={t("listGaps.hint")} />;
}

const styles = StyleSheet.create({
  notice: { marginVertical: 4 },
});
