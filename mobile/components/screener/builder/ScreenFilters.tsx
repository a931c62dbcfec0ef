import { type MarketFilter, type Screen, SCREEN_LOGICS } from "@lotwise/core";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MarketFilterChips } from "@/components/MarketFilterChips";
import { SegmentedControl } from "@/components/SegmentedControl";
import { layout } from "@/constants/layout";

/** AND or OR, and the market and type filters. */
export function ScreenFilters(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Screen>();
  const { field: logic } = useController({ control, name: "logic" });
  const { field: market } = useController({ control, name: "market" });
  const { field: securityType } = useController({ control, name: "securityType" });

  function changeFilter(changes: MarketFilter): void {
    if ("market" in changes) market.onChange(changes.market ?? null);
    if ("securityType" in changes) securityType.onChange(changes.securityType ?? null);
  }

  return (
    <View style={layout.wrappingRow}>
      <SegmentedControl
        values={SCREEN_LOGICS}
        selected={logic.value}
        getLabel={(value) => t(`screener.logics.${value}`)}
        onSelect={logic.onChange}
        style={styles.logic}
      />
      <View style={layout.wrappingRow}>
        <MarketFilterChips
          filter={{ market: market.value ?? undefined, securityType: securityType.value ?? undefined }}
          onChange={changeFilter}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logic: { flexGrow: 1, minWidth: 140 },
});
