import { View } from "react-native";

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 60;

/** Gives every measured view a size, so that a FlashList renders about its first ten rows instead of all of them. */
export function mockListLayout() {
  View.prototype.measureLayout.mockImplementation((_, onSuccess) => onSuccess(0, 0, VIEW_WIDTH, VIEW_HEIGHT));
}
