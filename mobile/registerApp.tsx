import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { ExpoRoot, type RequireContext } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "@/contexts/services-context";
import { type AppDependencies, createAppServices } from "@/services/appServices";

/** `overlay` is rendered above every screen, and can read the services and the safe area. */
export function registerApp(routes: RequireContext, dependencies: AppDependencies, overlay?: ReactNode): void {
  const services = createAppServices(dependencies);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent((): ReactElement => (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <ExpoRoot context={routes} />
        {overlay}
      </SafeAreaProvider>
    </ServicesContext>
  ));
}
