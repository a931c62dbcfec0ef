import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, type PropsWithChildren, type ReactElement, use, useEffect } from "react";
import { useColorScheme } from "react-native";
import { COLORS, type Colors } from "@/constants/colors";
import { useSettings } from "@/hooks/useSettings";
import { useServices } from "./services-context";

const ColorsContext = createContext(COLORS.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const { theme } = useSettings();
  const deviceScheme = useColorScheme();
  const isDark = (theme === "system" ? deviceScheme : theme) === "dark";
  const colors = isDark ? COLORS.dark : COLORS.light;

  useEffect(() => device.setColorScheme(theme === "system" ? "unspecified" : theme), [device, theme]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}
