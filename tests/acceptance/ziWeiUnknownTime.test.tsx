import { screen } from "@testing-library/react-native";

import { renderChart } from "@/tests/support/charts";
import { pressButton } from "@/tests/support/userActions";

test("check 4: Zi Wei is disabled with a note when the birth time is unknown", async () => {
  const { t } = await renderChart("ziwei", { birthTime: null });

  expect(screen.getByText(t("ziwei:disabledChart"))).toBeOnTheScreen();
  expect(screen.getByText(t("ziwei:missingTime"))).toBeOnTheScreen();
  expect(screen.queryByText(t("ziwei:palaces.parents"))).toBeNull();

  await pressButton(t("charts:addBirthTime"));

  expect(screen).toHavePathnameWithParams("/profile-editor?id=id-Minh");
});
