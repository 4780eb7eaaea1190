import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from "@/constants/layout";
import { TabScreenContext } from "@/providers/TabScreenContext";

/** Returns the distance from the bottom of the window that keeps content clear of the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
}

/** Returns the `contentContainerStyle` of a screen's list: side margins, and room to scroll clear of the tab bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const tabBarHeight = use(TabScreenContext) ? TAB_BAR_HEIGHT : 0;
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: useBottomInset() + tabBarHeight + SCREEN_MARGIN };
}
