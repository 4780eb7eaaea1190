import { useNavigation } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { DURATIONS_MS, SCREEN_MARGIN } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useContentPadding";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** The strip of the screen that stays visible above the tallest sheet. */
const MIN_TOP_GAP = 40;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Takes the full height and does not scroll, for children that bring their own list. */
  fullHeight?: boolean;
}

/**
 * Open while it is mounted: `{isOpen && <BottomSheet … />}`. Mount one at a time: iOS does not present a sibling
 * modal, and can leave a modal presented when it unmounts together with a nested one.
 */
export function BottomSheet({ title, subtitle, onClose, fullHeight, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + MIN_TOP_GAP;
  const paddingBottom = useBottomInset();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * windowHeight }] }));

  useEffect(() => {
    // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    progress.set(withTiming(1, { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  // A modal would cover the screen that a link or a reminder opens.
  useEffect(() => navigation.addListener("blur", () => onClose()), [navigation, onClose]);

  function dismissSheet(): void {
    progress.set(
      withTiming(0, { duration: DURATIONS_MS.fade }, (isFinished) => {
        // A second tap or an unmount cancels the animation.
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  return (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismissSheet} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
        <Animated.View style={[{ flexShrink: 1, flexGrow: fullHeight ? 1 : 0 }, panelStyle]}>
          <View
            onAccessibilityEscape={dismissSheet}
            className="shrink grow rounded-t-sheet border border-b-0 border-hairline bg-sheet"
            style={{ paddingBottom }}
          >
            <View className="flex-row items-start pb-2 pl-4 pr-2 pt-3">
              <View className="flex-1 pt-1.5">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="label" color="tertiary">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" color="secondary" label={t("actions.close")} onPress={dismissSheet} />
            </View>
            {fullHeight ? (
              <View className="flex-1 gap-3 px-4">{children}</View>
            ) : (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
