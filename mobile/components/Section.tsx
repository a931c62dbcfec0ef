import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/constants/layout";
import { AppText, ColumnText } from "./AppText";

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A unit or a date, shown opposite the title. */
  note?: string;
  /** A control after the note. */
  action?: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={layout.row}>
        <AppText role="heading" variant="section" style={layout.fill}>
          {title}
        </AppText>
        {note !== undefined && <ColumnText variant="caption">{note}</ColumnText>}
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 10 },
});
