import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { createRange } from "@/lib/math/range";
import { useServices } from "@/providers/ServicesContext";
import type { PagerHandle } from "@/services/pager";

import { findRecentringSlot, getCentredSlot, getSlotCount } from "./pagerWindow";

const FILL_STYLE = { flex: 1 };

interface WindowedPagerProps {
  pageCount: number;
  /** The selected page, 0..pageCount − 1. */
  pageIndex: number;
  /** Must update `pageIndex` through React state, so that it changes in the same render as the pager's own state. */
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
  testID?: string;
}

/**
 * Swipes through any number of pages while mounting only the selected page and its neighbours.
 *
 * The native pagers track their selection by child position, so the children are never added, removed or reordered:
 * they are a fixed row of mostly empty slots. When the selection drifts toward an end of the row, its page is also
 * rendered in the centred slot and the pager jumps there between gestures. Both slots show the same page until the
 * pager reports the jump, so no frame is blank.
 */
export function WindowedPager({
  pageCount,
  pageIndex,
  onPageChange,
  renderPage,
  testID,
}: WindowedPagerProps): ReactNode {
  const { Pager } = useServices();
  const pagerRef = useRef<PagerHandle>(null);
  const [initialSlot] = useState(() => getCentredSlot(pageIndex, pageCount));
  const [visibleSlot, setVisibleSlot] = useState(initialSlot);
  const [isSwiping, setIsSwiping] = useState(false);
  // The neighbours mount after the first frame.
  const neighbourCount = useDeferredValue(1, 0);
  const recentringSlot = findRecentringSlot(pageIndex, pageCount, visibleSlot);

  useEffect(() => {
    if (recentringSlot !== null && !isSwiping) pagerRef.current?.setPageWithoutAnimation(recentringSlot);
  }, [recentringSlot, isSwiping]);

  function getSlotPageIndex(slot: number): number {
    return Math.max(0, Math.min(pageIndex + slot - visibleSlot, pageCount - 1));
  }

  function handleSlotSelected(slot: number): void {
    setVisibleSlot(slot);
    // The pager reports a jump in the same way as a swipe.
    if (slot !== recentringSlot) onPageChange(getSlotPageIndex(slot));
  }

  function renderSlotContent(slot: number): ReactNode {
    if (slot === recentringSlot) return renderPage(pageIndex);
    return Math.abs(slot - visibleSlot) <= neighbourCount ? renderPage(getSlotPageIndex(slot)) : null;
  }

  return (
    <Pager
      ref={pagerRef}
      testID={testID}
      style={FILL_STYLE}
      initialPage={initialSlot}
      onPageSelected={({ nativeEvent }) => handleSlotSelected(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent: { pageScrollState } }) => {
        // "settling" follows a drag, but on Android it also accompanies a jump.
        if (pageScrollState !== "settling") setIsSwiping(pageScrollState === "dragging");
      }}
    >
      {createRange(0, getSlotCount(pageCount) - 1).map((slot) => (
        <View key={slot} collapsable={false} aria-hidden={slot !== visibleSlot} style={FILL_STYLE}>
          {renderSlotContent(slot)}
        </View>
      ))}
    </Pager>
  );
}
