import { type EventLine, getFlag, type SummaryLine } from "@lotwise/core";
import { Fragment, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { openScreenRoute } from "@/hooks/useScreenParams";
import { useWatchItems } from "@/hooks/useWatchlist";
import type { SavedScreen } from "@/services/savedScreens";
import { openStockDetail, type StockSequence } from "@/services/stockNavigation";
import { formatLots } from "@/utils/formatNumber";
import { FLAG_SYMBOLS } from "@/utils/markerText";
import { getHeroSignColor } from "@/utils/signColor";
import { describeFact, describeUpcomingEvent, type FactText } from "@/utils/summaryText";

const EVENT_ICONS: Partial<Record<EventLine["event"]["kind"], IconName>> = {
  DISPOSITION_START: "lock-closed-outline",
  DISPOSITION_END: "lock-open-outline",
};

interface LineProps extends PropsWithChildren {
  symbol: IconName | ReactElement;
  subject: string;
  onPress: () => void;
}

function Line({ symbol, subject, onPress, children }: LineProps): ReactElement {
  return (
    <Touchable testID="summary-line" onPress={onPress}>
      <View style={styles.line}>
        <View style={styles.symbol}>
          {typeof symbol === "string" ? <Icon name={symbol} size={17} color="heroSecondaryText" /> : symbol}
        </View>
        <AppText color="heroText" style={layout.fill}>
          <AppText variant="row" color="heroText">{`${subject}\u2002`}</AppText>
          {children}
        </AppText>
      </View>
    </Touchable>
  );
}

function HighlightedFact({ text, highlight }: FactText): ReactElement {
  if (!highlight) return <>{text}</>;
  const [before, after] = text.split(highlight.text);
  return (
    <>
      {before}
      <AppText color={getHeroSignColor(highlight.sign)}>{highlight.text}</AppText>
      {after}
    </>
  );
}

interface StockLineProps {
  line: SummaryLine;
  dataDate: string;
  isExpanded: boolean;
  sequence: StockSequence;
}

/** Collapsed, it is a headline. Expanded, it has every fact as a sentence of its own. */
export function StockLine({ line, dataDate, isExpanded, sequence }: StockLineProps): ReactElement {
  const { t } = useTranslation();
  const { row } = line;
  const facts = isExpanded ? line.facts : line.headlineFacts;
  const factTexts = facts.map((fact) => describeFact(t, fact, { dataDate, isBrief: !isExpanded }));
  if (line.isThinlyTraded) factTexts.push({ text: t("summary.thinTrading", { lots: formatLots(row.volume) }) });
  const flags = isExpanded || !line.mainReason ? row.flags : [getFlag(line.mainReason)];
  const markers = flags.map((flag) => (
    <ColumnText key={flag} aria-label={t(`flags.${flag}`)}>
      {FLAG_SYMBOLS[flag]}
    </ColumnText>
  ));
  return (
    <Line
      symbol={markers.length > 0 ? <>{markers}</> : "pulse-outline"}
      subject={row.name}
      onPress={() => openStockDetail(row.code, sequence)}
    >
      {factTexts.map((factText, index) => (
        <Fragment key={factText.text}>
          {isExpanded ? "\n" : index > 0 && t("summary.separator")}
          <HighlightedFact {...factText} />
        </Fragment>
      ))}
    </Line>
  );
}

export function UpcomingEventLine({ row, event, dataDate }: EventLine & { dataDate: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Line
      symbol={EVENT_ICONS[event.kind] ?? "calendar-outline"}
      subject={row.name}
      onPress={() => openStockDetail(row.code)}
    >
      {describeUpcomingEvent(t, event, dataDate)}
    </Line>
  );
}

/** `codes` are the screen's new matches. */
export function ScreenLine({ screen, codes }: { screen: SavedScreen; codes: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const watchedCount = useWatchItems().filter(({ code }) => codes.includes(code)).length;
  const matches = t("summary.newMatches", { count: codes.length });
  return (
    <Line
      symbol="funnel-outline"
      subject={screen.name}
      onPress={() => openScreenRoute("/screen-results", screen, "new")}
    >
      {watchedCount > 0 ? t("summary.watchedMatches", { matches, watchedCount }) : matches}
    </Line>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8, paddingVertical: 4 },
  symbol: { minWidth: 20, paddingTop: 1, alignItems: "center" },
});
