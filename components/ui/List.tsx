import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useLayoutEffect, useRef } from "react";
import { Keyboard, View, type ViewProps } from "react-native";

import { useContentPadding } from "@/hooks/useContentPadding";

import { ListSeparator } from "./ListRow";

interface ListProps<Item> extends FlashListProps<Item> {
  /** The search query or filter that produced `data`. The list scrolls to the top when it changes. */
  filterKey?: string;
}

/**
 * Sends each layout event to the cell's current `onLayout`, and drops it after unmount. FlashList throws on a late
 * event for an index that `data` no longer has (https://github.com/Shopify/flash-list/issues/2291).
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A virtualized list of cards, without padding. */
export function List<Item>({ filterKey, ...listProps }: ListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);
  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ListSeparator}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      // The default anchors the first visible row, which leaves prepended and newly matching rows above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

/** The `List` of a `ScreenFrame`: it has the side margins and scrolls clear of the tab bar and the keyboard. */
export function ScreenList<Item>(props: ListProps<Item>): ReactNode {
  return <List automaticallyAdjustKeyboardInsets contentContainerStyle={useContentPadding()} {...props} />;
}
