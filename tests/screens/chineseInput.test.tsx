import { screen } from "@testing-library/react-native";

import { FONT_FAMILIES } from "@/constants/fonts";
import { renderApp } from "@/tests/support/renderApp";

beforeEach(() => renderApp("/profile-editor", { language: "zh" }));

test("orders the birth date inputs as year, month and day", () => {
  const labels = screen.getAllByLabelText(/^[年月日]$/).map((input) => input.props["aria-label"]);

  expect(labels).toEqual(["年", "月", "日"]);
});

test("renders a text input in the bundled Chinese font", () => {
  expect(screen.getByLabelText("年")).toHaveStyle({ fontFamily: FONT_FAMILIES.chinese });
});
