import { type Institution, INSTITUTIONS } from "@lotwise/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColumnScale, useContentWidth } from "@/hooks/useLayout";

const NET_COLUMN_WIDTH = 50;
/** The name, the price and three nets, at the default font size. */
const MIN_SINGLE_LINE_WIDTH = 315;

/** False with a large font or a narrow screen, where the nets take a line of their own. */
export function useNetsFitInline(): boolean {
  return useContentWidth() / useColumnScale() >= MIN_SINGLE_LINE_WIDTH;
}

export function NetColumns({ renderCell }: { renderCell: (group: Institution) => ReactElement }): ReactElement {
  const minWidth = NET_COLUMN_WIDTH * useColumnScale();
  return (
    <View style={styles.columns}>
      {INSTITUTIONS.map((group) => (
        <View key={group} style={{ minWidth }}>
          {renderCell(group)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", justifyContent: "flex-end", gap: 4 },
});
