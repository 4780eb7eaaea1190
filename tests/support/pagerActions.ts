import { act, screen } from "@testing-library/react-native";
import PagerView from "react-native-pager-view";

import { advanceTime } from "./renderApp";

/** Emits the events of the native view `testID`, and tracks its position. Requires `services: { Pager: NativePager }`. */
export function createPagerDriver(testID) {
  const pager = screen.UNSAFE_getAllByType(PagerView).findLast((node) => node.props.testID === testID).instance;
  let position = pager.props.initialPage;

  function selectPosition(nextPosition) {
    position = nextPosition;
    pager.props.onPageSelected({ nativeEvent: { position } });
  }

  async function emitScrollState(pageScrollState) {
    act(() => pager.props.onPageScrollStateChanged({ nativeEvent: { pageScrollState } }));
    await advanceTime();
  }

  /** Swipes `pageOffset` times within one render, and leaves the gesture active. A negative offset swipes backward. */
  async function dragPages(pageOffset) {
    await emitScrollState("dragging");
    act(() => {
      for (let swipeIndex = 0; swipeIndex < Math.abs(pageOffset); swipeIndex++) {
        const nextPosition = position + Math.sign(pageOffset);
        if (nextPosition in pager.props.children) selectPosition(nextPosition);
      }
    });
  }

  async function swipePages(pageOffset) {
    await dragPages(pageOffset);
    await emitScrollState("idle");
  }

  const jumpSpy = jest.spyOn(pager, "setPageWithoutAnimation").mockImplementation(selectPosition);
  return { dragPages, swipePages, jumpSpy };
}
