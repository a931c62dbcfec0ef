import { router } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, SCREEN_MARGIN } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { ColumnText } from "./AppText";
import { DataDateLabel } from "./DataDateLabel";
import { IconButton } from "./IconButton";
import { SyncBanner } from "./SyncBanner";

interface StackScreenProps extends PropsWithChildren {
  /** Text is shown above the data date. An element takes the whole header after the back button. */
  title: string | ReactElement;
  /** The date of the screen's own figures, where it can differ from the publication's. */
  dataDate?: string;
  /** Replaces the data date. */
  subtitle?: string;
  /** Buttons fixed to the bottom of the screen. */
  actions?: ReactNode;
}

/** A screen opened by a deep link has no screen under it. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function StackScreen({ title, dataDate, subtitle, actions, children }: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />
          {typeof title === "string" ? (
            <View style={layout.fill}>
              <ColumnText role="heading" variant="section">
                {title}
              </ColumnText>
              {subtitle === undefined ? (
                <DataDateLabel dataDate={dataDate} />
              ) : (
                <ColumnText variant="caption">{subtitle}</ColumnText>
              )}
            </View>
          ) : (
            title
          )}
        </View>
        <SyncBanner screenDate={dataDate} />
      </View>
      <View style={layout.fill}>{children}</View>
      {actions && <View style={[layout.row, styles.actions, { borderColor: colors.border }]}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  // Aligns the chevron, not its touch target, with the screen margin.
  titleRow: { flexDirection: "row", alignItems: "center", marginLeft: -16 },
  actions: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, borderTopWidth: 1 },
});
