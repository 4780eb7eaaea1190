import { Children, type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { type PointerEvent, View } from "react-native";

import type { PagerProps } from "@/services/pager";

const MIN_SWIPE_DISTANCE = 60;

/** Stands in for react-native-pager-view in the browser: shows one page, and changes it on a horizontal drag. */
export function PreviewPager(props: PagerProps): ReactNode {
  const { ref, children, initialPage, onPageSelected, style, testID } = props;
  const [position, setPosition] = useState(initialPage);
  const dragStartX = useRef(0);
  const pages = Children.toArray(children);
  useImperativeHandle(ref, () => ({ setPageWithoutAnimation: selectPage }));

  function selectPage(nextPosition: number): void {
    setPosition(nextPosition);
    onPageSelected({ nativeEvent: { position: nextPosition } });
  }

  function startDrag(event: PointerEvent): void {
    dragStartX.current = event.nativeEvent.pageX;
  }

  function finishDrag(event: PointerEvent): void {
    const distance = dragStartX.current - event.nativeEvent.pageX;
    const nextPosition = position + Math.sign(distance);
    if (Math.abs(distance) < MIN_SWIPE_DISTANCE || pages[nextPosition] === undefined) return;
    selectPage(nextPosition);
  }

  return (
    <View style={style} testID={testID} onPointerDown={startDrag} onPointerUp={finishDrag}>
      {pages[position]}
    </View>
  );
}
