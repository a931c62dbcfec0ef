import type { Restriction } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";

const VARIANTS = {
  tinted: { surface: "primaryTint", text: "primary" },
  filled: { surface: "primary", text: "onPrimary" },
  neutral: { surface: "controlSurface", text: "secondaryText" },
  warning: { surface: "warningSurface", text: "warningText" },
} as const;

export function Badge({ label, variant = "tinted" }: { label: string; variant?: keyof typeof VARIANTS }): ReactElement {
  const colors = useColors();
  const { surface, text } = VARIANTS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      <ColumnText variant="badge" color={text}>
        {label}
      </ColumnText>
    </View>
  );
}

export function RestrictionBadge({ restriction }: { restriction: Restriction | null }): ReactElement | null {
  const { t } = useTranslation();
  return restriction && <Badge variant="warning" label={t(`restrictions.${restriction.kind}`)} />;
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 5, marginVertical: 1, borderRadius: 5 },
});
