import { INSTITUTIONS, type WatchRow } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { PriceColumn } from "@/components/NumberColumn";
import { ScoreBadge } from "@/components/ScoreBadge";
import { layout } from "@/constants/layout";
import type { WatchItem } from "@/services/watchlist";
import { formatSignedLots } from "@/utils/formatNumber";
import { appendFlagSymbols } from "@/utils/markerText";
import { getSignColor } from "@/utils/signColor";
import { describeListing } from "@/utils/stockText";

const NET_FIELDS = { FOREIGN: "foreignNetShares", TRUST: "trustNetShares", DEALER: "dealerNetShares" } as const;

export interface WatchCardProps {
  item: WatchItem;
  row: WatchRow | undefined;
  /** Once the summary is loaded, a stock without a `row` is one that is no longer listed. */
  isLoaded: boolean;
}

export function WatchCard({ item, row, isLoaded }: WatchCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <ScoreBadge score={row?.score ?? null} />
        <View style={layout.fill}>
          <ColumnText variant="row">{row ? appendFlagSymbols(row.name, row.flags) : item.name}</ColumnText>
          <ColumnText variant="caption">{row || isLoaded ? describeListing(t, row ?? item) : item.code}</ColumnText>
        </View>
        <PriceColumn stock={row ?? { close: null, changePct: null }} />
      </View>
      <View style={[layout.spreadRow, styles.nets]}>
        {INSTITUTIONS.map((group) => {
          const netShares = row?.isQuoted ? row[NET_FIELDS[group]] : null;
          return (
            <ColumnText key={group} variant="caption">
              {`${t(`groups.${group}`)} `}
              <NumberText variant="label" color={getSignColor(netShares)}>
                {formatSignedLots(netShares)}
              </NumberText>
            </ColumnText>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  nets: { flexWrap: "wrap" },
});
