import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { AppText, NumberText } from "./AppText";

export interface Statistic {
  label: string;
  value: string;
  color?: ColorName;
}

interface StatisticGridProps {
  statistics: readonly Statistic[];
  columnCount?: number;
}

export function StatisticGrid({ statistics, columnCount = 2 }: StatisticGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value, color }) => (
        <View key={label} accessible style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <AppText variant="caption">{label}</AppText>
          <NumberText variant="row" color={color}>
            {value}
          </NumberText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 10 },
  cell: { paddingRight: 4, alignItems: "flex-start", justifyContent: "space-between" },
});
