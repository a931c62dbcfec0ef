import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, SCREEN_MARGIN } from "@/constants/layout";
import { ColumnText } from "./AppText";
import { DataDateLabel } from "./DataDateLabel";
import { IconButton } from "./IconButton";
import { SyncBanner } from "./SyncBanner";

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** The date of the screen's own figures, where it can differ from the publication's. */
  dataDate?: string;
}

export function TabScreen({ title, dataDate, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <View style={styles.header}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <ColumnText role="heading" variant="title">
              {title}
            </ColumnText>
            <DataDateLabel dataDate={dataDate} />
          </View>
          <IconButton
            isFilled
            icon="search-outline"
            label={t("search.title")}
            onPress={() => router.navigate("/search")}
          />
          <IconButton
            isFilled
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => router.navigate("/settings")}
          />
        </View>
        <SyncBanner />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
});
