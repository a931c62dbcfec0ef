import type { MarketOverview, MarketQuery } from "@lotwise/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText, NumberText } from "@/components/AppText";
import { Meter } from "@/components/charts/Meter";
import { Icon } from "@/components/Icon";
import { Section } from "@/components/Section";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { getSignColor } from "@/utils/signColor";
import { translateIndustry } from "@/utils/stockText";

interface IndustryRankingProps {
  industries: MarketOverview["industries"];
  filter: MarketQuery;
}

export function IndustryRanking({ industries, filter }: IndustryRankingProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, unitLabel } = useAmountFormat();
  const maxMagnitude = Math.max(1, ...industries.map(({ netAmount }) => Math.abs(netAmount)));

  function openRanking(industry: string, netAmount: number): void {
    const side = netAmount < 0 ? "SELL" : "BUY";
    router.navigate({ pathname: "/industry", params: { ...filter, industry, side, sort: "AMOUNT" } });
  }

  return (
    <Section title={t("market.industries")} note={t("market.industryUnit", { unit: unitLabel })}>
      {industries.map(({ industry, netAmount }) => (
        <Touchable key={industry} onPress={() => openRanking(industry, netAmount)} style={layout.row}>
          <View style={styles.figures}>
            <View style={layout.row}>
              <ColumnText variant="row" style={layout.fill}>
                {translateIndustry(t, industry)}
              </ColumnText>
              <NumberText variant="row" color={getSignColor(netAmount)}>
                {formatAmount(netAmount)}
              </NumberText>
            </View>
            <Meter fraction={Math.abs(netAmount) / maxMagnitude} color={getSignColor(netAmount)} />
          </View>
          <Icon name="chevron-forward" size={16} color="secondaryText" />
        </Touchable>
      ))}
      <AppText variant="caption">{t("market.industryNote")}</AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, gap: 4 },
});
