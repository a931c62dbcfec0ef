import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, NumberText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Section } from "./Section";
import { Touchable } from "./Touchable";
import { layout, RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";

export function MenuGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.group}>{children}</Card>
    </Section>
  );
}

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  onPress?: () => void;
}

export function MenuRow({ icon, title, subtitle, value, onPress }: MenuRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      <View style={[styles.icon, { backgroundColor: colors.primaryTint }]}>
        <Icon name={icon} size={18} color="primary" />
      </View>
      <View style={layout.fill}>
        <View style={[layout.spreadRow, styles.titleLine]}>
          <AppText variant="row">{title}</AppText>
          {value !== undefined && <NumberText color="secondaryText">{value}</NumberText>}
        </View>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 9 },
  titleLine: { flexWrap: "wrap" },
  icon: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.segmentedControl,
  },
});
