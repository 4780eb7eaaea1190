import { useWindowDimensions } from "react-native";

/** The window width, at the default text size, that side-by-side layouts need. */
const MIN_REGULAR_WIDTH = 350;

/** Returns true on a small phone or at a large system text size. */
export function useNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
