import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppFrame } from "@/components/AppFrame";
import { useServices } from "@/contexts/services-context";
import { SheetProvider } from "@/contexts/sheet-context";
import { useColors } from "@/contexts/theme-context";
import { ToastProvider } from "@/contexts/toast-context";
import { useAppReady } from "@/hooks/useAppReady";
import { useAutomaticSync } from "@/hooks/useSync";

export { ErrorBoundary } from "@/components/ErrorBoundary";

/** Puts the tabs under a screen that a deep link opens, so that Back does not exit the app. */
export const unstable_settings = { anchor: "(tabs)" };

function RootStack(): ReactElement {
  const colors = useColors();
  useAutomaticSync();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />;
}

export default function RootLayout(): ReactElement | null {
  const { queryClient } = useServices();
  const isReady = useAppReady();
  if (!isReady) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <AppFrame>
          <ToastProvider>
            <SheetProvider>
              <RootStack />
            </SheetProvider>
          </ToastProvider>
        </AppFrame>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
