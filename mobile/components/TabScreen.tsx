import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, SCREEN_MARGIN, TOUCH_TARGET } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { formatMonthDay } from "@/utils/formatDate";
import { ColumnText } from "./AppText";
import { Banner } from "./Banner";
import { DataDateLabel } from "./DataDateLabel";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { SyncBanner } from "./SyncBanner";
import { Touchable } from "./Touchable";

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** The date of the screen's own figures, where it can differ from the publication's. */
  dataDate?: string;
  /** Makes the date a button. */
  onPressDate?: () => void;
  /** Given while the user views a past day. */
  onShowLatest?: () => void;
}

export function TabScreen({ title, dataDate, onPressDate, onShowLatest, children }: TabScreenProps): ReactElement {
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
            {onPressDate ? (
              <Touchable accessibilityHint={t("header.chooseDate")} onPress={onPressDate} style={styles.dateButton}>
                <View style={styles.dateLine}>
                  <DataDateLabel dataDate={dataDate} />
                  <Icon name="chevron-down" size={14} color="secondaryText" />
                </View>
              </Touchable>
            ) : (
              <DataDateLabel dataDate={dataDate} />
            )}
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
        <SyncBanner screenDate={dataDate} />
        {onShowLatest && (
          <Banner
            icon="calendar-outline"
            message={t("header.pastDay", { date: formatMonthDay(dataDate ?? null) })}
            action={{ label: t("header.showLatest"), onPress: onShowLatest }}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  // The touch target extends over the title, so the header is as high as on the other tabs.
  dateButton: {
    marginTop: TEXT_VARIANTS.caption.lineHeight - TOUCH_TARGET,
    paddingTop: TOUCH_TARGET - TEXT_VARIANTS.caption.lineHeight,
  },
  dateLine: { flexDirection: "row", alignItems: "center", gap: 2 },
});
