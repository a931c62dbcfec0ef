import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { AppText, NumberText } from "./AppText";

interface Statistic {
  label: string;
  value: string;
  color?: ColorName;
}

export function StatisticGrid({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.cell}>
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
  cell: { width: "50%", paddingRight: 8, alignItems: "flex-start" },
});
