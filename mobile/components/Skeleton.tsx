import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout, RADIUS } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";

export function Skeleton({ rowCount = 8, rowHeight = 48 }: { rowCount?: number; rowHeight?: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const rowStyle = { height: rowHeight, borderRadius: RADIUS.button, backgroundColor: colors.controlSurface };
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyle} />
      ))}
    </View>
  );
}
