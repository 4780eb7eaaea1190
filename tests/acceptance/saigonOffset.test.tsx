import { screen } from "@testing-library/react-native";

import { buildProfile, SAIGON } from "@/tests/support/profiles";
import { renderApp, seedRecord } from "@/tests/support/renderApp";
import { pressButton } from "@/tests/support/userActions";

test("check 3: the editor resolves a Saigon birth in 1970 at 10:00 to UTC+8", async () => {
  const profile = buildProfile({ ...SAIGON, birthDate: "1970-06-15", birthTime: "10:00" });
  await seedRecord(`profile:${profile.id}`, profile);
  const { t } = await renderApp("/profiles");

  await pressButton(t("profiles:edit", { name: profile.name }));

  // On Android the visible value is hidden from screen readers, which read the picker above it.
  expect(screen.getByText("UTC+8 (tự động)", { includeHiddenElements: true })).toBeOnTheScreen();
});
