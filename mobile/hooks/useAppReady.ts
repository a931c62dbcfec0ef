import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { FONT_SOURCES } from "@/constants/typography";
import { useServices } from "@/contexts/services-context";

/** Holds the splash screen until fonts, settings and the stored snapshot are loaded, so the first frame is final. */
export function useAppReady(): boolean {
  const { loadStoredData } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => void loadStoredData().then(() => setIsDataLoaded(true)), [loadStoredData]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
