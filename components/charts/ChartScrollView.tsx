import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type ScrollView, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ScreenScrollView } from "@/components/ui/Screen";
import { useContentPadding } from "@/hooks/useContentPadding";

/** The text of the palace or planet that the user selected. */
interface Reading {
  title: string;
  /** From the top of the scrolling content. */
  offsetY: number;
}

/** The height of a reading card's heading. */
const MIN_VISIBLE_HEIGHT = 56;
const SCROLL_THROTTLE_MS = 100;

const SetReadingContext = createContext<(reading: Reading | null) => void>(() => {});

/**
 * The scrolling column of the Charts tab. While the selected reading is below the viewport, a floating button names it
 * and scrolls to it. A selection does not scroll by itself, because that would hide what it highlights in the chart.
 */
export function ChartScrollView({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation("charts");
  const { paddingBottom } = useContentPadding();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [scrollY, setScrollY] = useState(0);
  const [reading, setReading] = useState<Reading | null>(null);

  const visibleBottomY = scrollY + viewportHeight - paddingBottom;
  const isReadingBelowViewport = reading !== null && reading.offsetY + MIN_VISIBLE_HEIGHT > visibleBottomY;

  async function scrollToReading({ offsetY }: Reading): Promise<void> {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    scrollRef.current?.scrollTo({ y: offsetY, animated: !isMotionReduced });
  }

  return (
    <View
      testID="chart-viewport"
      className="flex-1"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <ScreenScrollView
        ref={scrollRef}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={(event) => setScrollY(event.nativeEvent.contentOffset.y)}
      >
        <SetReadingContext value={setReading}>{children}</SetReadingContext>
      </ScreenScrollView>
      {isReadingBelowViewport && (
        <View className="absolute max-w-[90%] self-center" style={{ bottom: paddingBottom }}>
          <Button
            icon="arrow-down"
            label={t("scrollToReading", { title: reading.title })}
            onPress={() => void scrollToReading(reading)}
          />
        </View>
      )}
    </View>
  );
}

interface SelectableChartProps extends PropsWithChildren {
  /** The title of the reading that follows this view, or null while the user has selected nothing. */
  readingTitle: string | null;
}

/** Reports where a chart ends and its reading starts. Its parent view must be the column of `ChartScrollView`. */
export function SelectableChart({ readingTitle, children }: SelectableChartProps): ReactNode {
  const setReading = use(SetReadingContext);
  const [bottomY, setBottomY] = useState(0);

  useEffect(() => {
    if (readingTitle === null) return;
    setReading({ title: readingTitle, offsetY: bottomY });
    return () => setReading(null);
  }, [readingTitle, bottomY, setReading]);

  return (
    <View
      testID="selectable-chart"
      className="gap-3"
      onLayout={({ nativeEvent: { layout } }) => setBottomY(layout.y + layout.height)}
    >
      {children}
    </View>
  );
}
