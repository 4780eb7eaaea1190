import type { ComponentType, ReactNode, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface PagerHandle {
  setPageWithoutAnimation: (position: number) => void;
}

/** The part of react-native-pager-view that the app uses. */
export interface PagerProps {
  ref?: Ref<PagerHandle>;
  children: ReactNode;
  initialPage: number;
  onPageSelected: (event: { nativeEvent: { position: number } }) => void;
  onPageScrollStateChanged?: (event: { nativeEvent: { pageScrollState: "idle" | "dragging" | "settling" } }) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export type PagerComponent = ComponentType<PagerProps>;
