import { useNavigation } from "expo-router";
import { type PropsWithChildren, type ReactNode, type Ref, use } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentPadding } from "@/hooks/useContentPadding";
import { TabScreenContext } from "@/providers/TabScreenContext";

import { Background } from "./Background";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenProps extends PropsWithChildren {
  /** A string is set as the heading; pass an element for a control such as a date button. */
  title: ReactNode;
  /** Controls at the right of the header. */
  actions?: ReactNode;
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function closeScreen(): void {
    // The second tap of a double tap would close the screen beneath.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton icon="chevron-back" label={t("actions.back")} onPress={closeScreen} />;
}

function ScreenHeader({ title, actions }: ScreenProps): ReactNode {
  const isTabScreen = use(TabScreenContext);
  return (
    <View className={`min-h-16 flex-row items-center py-2 pr-2 ${isTabScreen ? "pl-4" : "pl-1"}`}>
      {!isTabScreen && <BackButton />}
      <View className="flex-1 items-start">
        {typeof title === "string" ? (
          <Text role="heading" variant={isTabScreen ? "title" : "heading"} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

/** The background, safe area, header and keyboard avoidance, for a screen that brings its own list or pager. */
export function ScreenFrame({ title, actions, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <Background />
      <KeyboardAvoidingView
        behavior="padding"
        // On iOS the scroll views adjust their own insets, which also scrolls the focused field into view.
        enabled={Platform.OS === "android"}
        style={{ flex: 1, paddingTop: insets.top }}
      >
        <ScreenHeader title={title} actions={actions} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenScrollView({ children, ...scrollProps }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
      {...scrollProps}
    >
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}

/** A screen whose children scroll in one column. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...headerProps}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </ScreenFrame>
  );
}
