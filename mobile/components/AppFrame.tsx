import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { MAX_SCREEN_WIDTH } from "@/constants/layout";
import { LanguageProvider } from "@/contexts/language-context";
import { ThemeProvider, useColors } from "@/contexts/theme-context";

function CenteredColumn({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <View style={styles.column}>{children}</View>
    </GestureHandlerRootView>
  );
}

/** The language, theme and width that both the app and its error screen need. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <LanguageProvider>
      <ThemeProvider>
        <CenteredColumn>{children}</CenteredColumn>
      </ThemeProvider>
    </LanguageProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_SCREEN_WIDTH, justifyContent: "center" },
});
