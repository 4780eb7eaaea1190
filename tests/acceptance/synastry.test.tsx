import { screen } from "@testing-library/react-native";

import { renderChart } from "@/tests/support/charts";
import { seedProfile } from "@/tests/support/storage";
import { pressText } from "@/tests/support/userActions";

test("check 9: synastry of two profiles shows a biwheel and a cross-aspect table", async () => {
  await seedProfile({ name: "Vy", birthDate: "1990-05-15", birthTime: "10:00" });
  const { t } = await renderChart("western", { birthDate: "1993-03-27", birthTime: "06:50" });

  await pressText("So đôi");

  expect(screen.getByLabelText(t("western:wheel.biwheelLabel", { inner: "Minh", outer: "Vy" }))).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^marker:inner:/)).toHaveLength(10);
  expect(screen.getAllByTestId(/^marker:outer:/)).toHaveLength(10);
  expect(screen.getByLabelText(t("western:synastry.tableLabel"))).toBeOnTheScreen();
  expect(screen.getByText("Sao Kim trùng Sao Kim")).toBeOnTheScreen();
});
