import { INSTITUTIONS, marketQuerySchema, sumMarketTotals } from "@lotwise/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useAmountFormat } from "@/hooks/useAmountFormat";
import { useMarketOverview } from "@/hooks/useMarketData";
import { getHeroSignColor } from "@/utils/signColor";

const DEFAULT_QUERY = marketQuerySchema.parse({});

/** The listed market's official totals of the data date. */
export function MarketHeroCard(): ReactElement {
  const { t } = useTranslation();
  const { formatMarketTotal } = useAmountFormat();
  const { data } = useMarketOverview(DEFAULT_QUERY);
  return (
    <Touchable accessibilityHint={t("market.title")} onPress={() => router.navigate("/market")} style={styles.target}>
      <Card isHero style={[layout.row, styles.card]}>
        <View style={[layout.spreadRow, styles.totals]}>
          {INSTITUTIONS.map((group, index) => {
            const amount = data ? sumMarketTotals(data.totals, "LISTED", group, [data.dataDate]) : null;
            const groupName = t(`groups.${group}`);
            return (
              <View key={group}>
                <ColumnText variant="caption" color="heroSecondaryText">
                  {index === 0 ? t("market.listedGroup", { group: groupName }) : groupName}
                </ColumnText>
                <ColumnText variant="section" color={getHeroSignColor(amount)}>
                  {formatMarketTotal(amount)}
                </ColumnText>
              </View>
            );
          })}
        </View>
        <Icon name="chevron-forward" size={16} color="heroText" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: 10 },
  card: { paddingVertical: 10, paddingRight: 8 },
  totals: { flex: 1, flexWrap: "wrap" },
});
