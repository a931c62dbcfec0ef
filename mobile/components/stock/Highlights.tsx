import type { StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { layout } from "@/constants/layout";
import { FLAG_SYMBOLS } from "@/utils/markerText";
import { type Highlight, listHighlights } from "@/utils/stockHighlights";

function HighlightSymbol({ kind }: Pick<Highlight, "kind">): ReactElement {
  const { t } = useTranslation();
  if (kind === "NOTE") return <Icon name="pulse-outline" size={18} color="primary" />;
  if (kind === "EX_DATE") return <Icon name="calendar-outline" size={18} color="primary" />;
  return <AppText aria-label={t(`flags.${kind}`)}>{FLAG_SYMBOLS[kind]}</AppText>;
}

export function Highlights({ detail }: { detail: StockDetail }): ReactElement | null {
  const { t } = useTranslation();
  const highlights = listHighlights(t, detail);
  if (highlights.length === 0) return null;
  return (
    <Card>
      {highlights.map(({ kind, text }) => (
        <View key={text} accessible style={layout.row}>
          <View style={styles.symbol}>
            <HighlightSymbol kind={kind} />
          </View>
          <AppText style={layout.fill}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  symbol: { minWidth: 20, alignItems: "center" },
});
