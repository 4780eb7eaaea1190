import Ionicons from "@expo/vector-icons/Ionicons";
import { BeVietnamPro_400Regular } from "@expo-google-fonts/be-vietnam-pro/400Regular";
import { BeVietnamPro_500Medium } from "@expo-google-fonts/be-vietnam-pro/500Medium";
import { PlayfairDisplay_400Regular } from "@expo-google-fonts/playfair-display/400Regular";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { FONT_FAMILIES } from "@/constants/fonts";
import { useSettingsStore } from "@/stores/settingsStore";

import { useLoadedStore } from "./useLoadedStore";

const FONT_ASSETS = {
  [FONT_FAMILIES.sans]: BeVietnamPro_400Regular,
  [FONT_FAMILIES.strong]: BeVietnamPro_500Medium,
  [FONT_FAMILIES.serif]: PlayfairDisplay_400Regular,
  [FONT_FAMILIES.chinese]: require("@/assets/fonts/NotoSansSC-Subset.ttf"),
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the language have loaded or failed, then returns true. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settings = useLoadedStore(useSettingsStore);
  const isReady = (areFontsLoaded || fontError !== null) && settings.status !== "loading";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
