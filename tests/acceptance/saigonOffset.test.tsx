import { screen } from "@testing-library/react-native";

import { SAIGON } from "@/tests/support/profiles";
import { renderApp } from "@/tests/support/renderApp";
import { seedProfile } from "@/tests/support/storage";
import { pressButton } from "@/tests/support/userActions";

test("check 3: the editor resolves a Saigon birth in 1970 at 10:00 to UTC+8", async () => {
  await seedProfile({ ...SAIGON, name: "Minh", birthDate: "1970-06-15", birthTime: "10:00" });
  const { t } = await renderApp("/profiles");

  await pressButton(t("profiles:edit", { name: "Minh" }));

  // On Android the visible value is hidden from screen readers, which read the picker above it.
  expect(screen.getByText("UTC+8 (tự động)", { includeHiddenElements: true })).toBeOnTheScreen();
});
