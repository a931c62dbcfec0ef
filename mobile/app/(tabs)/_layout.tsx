import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useColors } from "@/contexts/theme-context";

/** The default height clips Chinese labels. */
const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: "index", title: "tabs.rankings", icon: "podium" },
  { route: "lending", title: "tabs.lending", icon: "swap-horizontal" },
  { route: "dividends", title: "tabs.dividends", icon: "calendar" },
  { route: "screener", title: "tabs.screener", icon: "funnel" },
  { route: "watchlist", title: "tabs.watchlist", icon: "star" },
] as const;

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: TEXT_VARIANTS.badge,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? "primary" : "secondaryText"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
