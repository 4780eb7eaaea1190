import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getTintStyle } from "@/constants/colors";
import { DURATIONS_MS, TAB_BAR_HEIGHT } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useContentPadding";

const ACTIVE_TAB_FLEX = 1.35;

/** `id` names both the label and the colour. */
const TABS = [
  { routeName: "index", id: "today", icon: "sunny" },
  { routeName: "charts", id: "charts", icon: "planet" },
  { routeName: "lookups", id: "lookups", icon: "compass" },
  { routeName: "profiles", id: "profiles", icon: "people" },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = isActive ? tab.id : "tertiary";
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(isActive ? ACTIVE_TAB_FLEX : 1, { duration: DURATIONS_MS.fade }),
  }));
  return (
    <Animated.View style={[{ flexBasis: 0 }, widthStyle]}>
      <Touchable
        role="tab"
        aria-selected={isActive}
        onPress={onPress}
        className="flex-1 items-center justify-center overflow-hidden rounded-full"
        style={isActive && getTintStyle(tab.id)}
      >
        <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} color={color} />
        <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(`tabs.${tab.id}`)}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** The floating capsule. Screens scroll clear of it through `useContentPadding`. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const activeRouteName = state.routes[state.index].name;
  return (
    <View
      role="tablist"
      className="absolute inset-x-4 flex-row rounded-full border border-outline bg-sheet p-1.5"
      style={{ bottom: useBottomInset(), height: TAB_BAR_HEIGHT }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.id}
          tab={tab}
          isActive={tab.routeName === activeRouteName}
          onPress={() => navigation.navigate(tab.routeName, undefined, { merge: true })}
        />
      ))}
    </View>
  );
}
