import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColumnScale, useContentWidth } from "@/hooks/useLayout";

export const NET_COLUMN_WIDTH = 50;
/** The name, the price and three nets, at the default font size. */
const MIN_SINGLE_LINE_WIDTH = 315;

/** The three groups' columns, in a wrapping row. With a large font they take a line of their own. */
export function NetColumns({ children }: PropsWithChildren): ReactElement {
  const availableWidth = useContentWidth() / useColumnScale();
  return <View style={[styles.columns, availableWidth < MIN_SINGLE_LINE_WIDTH && styles.ownLine]}>{children}</View>;
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", justifyContent: "flex-end", gap: 4 },
  ownLine: { width: "100%" },
});
