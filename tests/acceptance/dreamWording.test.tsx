import { screen } from "@testing-library/react-native";

import { mockListLayout } from "@/tests/support/listLayout";
import { advanceTime, renderApp } from "@/tests/support/renderApp";
import { pressText, typeText } from "@/tests/support/userActions";

beforeAll(mockListLayout);

test("check 12: the results for snake change wording from northern to southern", async () => {
  await renderApp("/dreams", { language: "en" });
  await typeText("What did you dream of?", "snake");
  // The first pass ends the debounce; the second renders the rows below the first result.
  await advanceTime(1000);
  await advanceTime(1000);
  expect(screen.getByText(/^Results: /)).toBeOnTheScreen();
  expect(screen.getByText("rắn bò vào nhà")).toBeOnTheScreen();

  await pressText("Southern");

  expect(screen.getByText("rắn bò vô nhà")).toBeOnTheScreen();
  expect(screen.queryByText("rắn bò vào nhà")).not.toBeOnTheScreen();
});
