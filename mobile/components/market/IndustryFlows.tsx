import { type MarketOverview, type MarketQuery, SIDES } from "@lotwise/core";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText, NumberText } from "@/components/AppText";
import { InlineButton } from "@/components/InlineButton";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { SectionHeader } from "@/components/Section";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { useColumnScale } from "@/hooks/useLayout";
import { formatInMarketUnit, formatSigned } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";
import { translateIndustry } from "@/utils/stockText";

const COLLAPSED_ROW_COUNT = 5;
/** Of the longest English word as a caption. With less room, the amount moves under the name. */
const MIN_NAME_WIDTH = 100;

type IndustryFlow = MarketOverview["industries"][number];

function IndustryCell({
  flow: { industry, netAmount },
  query,
}: {
  flow: IndustryFlow;
  query: MarketQuery;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const scale = useColumnScale();
  const nameVariant = i18n.language === "en" ? "caption" : "body";
  const params = { ...query, industry, side: netAmount < 0 ? "SELL" : "BUY", sort: "AMOUNT" };
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: "/industry", params })}
      style={[styles.cell, { borderColor: colors.border }]}
    >
      <View style={layout.wrappingRow}>
        <ColumnText variant={nameVariant} color="text" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * scale }]}>
          {translateIndustry(t, industry)}
        </ColumnText>
        <NumberText variant="label" color={getSignColor(netAmount)}>
          {formatSigned(netAmount, (magnitude) => formatInMarketUnit(magnitude, i18n.language))}
        </NumberText>
      </View>
    </Touchable>
  );
}

/** The largest inflows beside the largest outflows. */
export function IndustryFlows({ overview, query }: { overview: MarketOverview; query: MarketQuery }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const flowsBySide = {
    BUY: overview.industries.filter(({ netAmount }) => netAmount > 0),
    SELL: overview.industries.filter(({ netAmount }) => netAmount < 0).reverse(),
  };
  const rowCount = Math.max(flowsBySide.BUY.length, flowsBySide.SELL.length);
  const shownRowCount = isExpanded ? rowCount : Math.min(rowCount, COLLAPSED_ROW_COUNT);
  const toggle = (
    <InlineButton
      label={t(isExpanded ? "common.showLess" : "common.all")}
      icon={isExpanded ? "chevron-up" : "chevron-down"}
      color="primary"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.toggle}
    />
  );

  return (
    <View>
      <SectionHeader
        title={t("market.industries")}
        note={t("market.industryUnit")}
        action={rowCount > COLLAPSED_ROW_COUNT && toggle}
      />
      <MissingDataNotice kinds={["companies"]} effect={t("listGaps.industries")} />
      <View style={styles.row}>
        {SIDES.map((side) => (
          <ColumnText key={side} variant="caption" style={layout.fill}>
            {t(`market.industrySides.${side}`)}
          </ColumnText>
        ))}
      </View>
      {Array.from({ length: shownRowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {SIDES.map((side) => {
            const flow = flowsBySide[side][rowIndex];
            return (
              <View key={side} testID={`industry-${side}`} style={layout.fill}>
                {flow && <IndustryCell flow={flow} query={query} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: "flex-end" },
  row: { flexDirection: "row", gap: 12 },
  cell: { flexGrow: 1, paddingVertical: 4, borderBottomWidth: 1 },
  name: { flexGrow: 1, flexShrink: 1 },
});
