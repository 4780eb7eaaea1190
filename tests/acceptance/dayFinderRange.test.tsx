import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { enterDate } from "@/tests/support/userActions";

test("check 8: a day finder range of 400 days gives a validation error", async () => {
  await renderApp("/day-finder");

  await enterDate("Từ ngày", "2027-01-01");
  await enterDate("Đến ngày", "2028-02-05");

  expect(screen.getByRole("alert")).toHaveTextContent("Hai ngày chỉ được cách nhau tối đa 366 ngày.");
  expect(screen.queryByTestId("day-result")).toBeNull();
});
