import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/constants/layout";
import { AppText, ColumnText } from "./AppText";

interface SectionHeaderProps {
  title: string;
  /** A unit or a date, shown opposite the title. */
  note?: string;
  /** A control after the note. */
  action?: ReactNode;
}

export function SectionHeader({ title, note, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={layout.row}>
      <AppText role="heading" variant="section" style={layout.fill}>
        {title}
      </AppText>
      {note !== undefined && <ColumnText variant="caption">{note}</ColumnText>}
      {action}
    </View>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 10 },
});
