import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/constants/layout";
import { AppText, ColumnText } from "./AppText";

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A unit or a date, shown opposite the title. */
  note?: string;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="section" style={layout.shrink}>
          {title}
        </AppText>
        {note !== undefined && <ColumnText variant="caption">{note}</ColumnText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 10 },
});
