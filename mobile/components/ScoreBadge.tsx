import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/contexts/theme-context";
import { useColumnScale } from "@/hooks/useLayout";
import { formatDecimal } from "@/utils/formatNumber";
import { ColumnText } from "./AppText";

const DIAMETER = 46;

/** Always labelled, so that the score cannot be read as a rank. */
export function ScoreBadge({ score }: { score: number | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const size = DIAMETER * useColumnScale();
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primaryTint }]}
    >
      <ColumnText variant="row" color="primary">
        {formatDecimal(score)}
      </ColumnText>
      <ColumnText variant="badge" color="primary" style={styles.label}>
        {t("score.label")}
      </ColumnText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
  label: { marginTop: -5, marginBottom: 2 },
});
