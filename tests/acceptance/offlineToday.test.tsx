import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";

test("check 1: a fresh install without a network shows the lunar date and the hours on Today", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));

  await renderApp("/");

  expect(screen.getByText("30/11")).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+–\d+$/)).toHaveLength(12);
  expect(fetchSpy).not.toHaveBeenCalled();
});
