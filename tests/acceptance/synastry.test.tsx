import { screen } from "@testing-library/react-native";

import { renderChart } from "../support/charts";
import { buildProfile } from "../support/profiles";
import { seedRecord } from "../support/renderApp";
import { pressElement } from "../support/userActions";

test("check 9: synastry of two profiles shows a biwheel and a cross-aspect table", async () => {
  await seedRecord("profile:id-Vy", buildProfile({ name: "Vy", birthDate: "1990-05-15", birthTime: "10:00" }));
  const { t } = await renderChart("western", { birthDate: "1993-03-27", birthTime: "06:50" });

  await pressElement(screen.getByText("So đôi"));

  expect(screen.getByLabelText(t("western:wheel.biwheelLabel", { inner: "Minh", outer: "Vy" }))).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^marker:inner:/)).toHaveLength(10);
  expect(screen.getAllByTestId(/^marker:outer:/)).toHaveLength(10);
  expect(screen.getByLabelText(t("western:synastry.tableLabel"))).toBeOnTheScreen();
  expect(screen.getByText("Sao Kim trùng Sao Kim")).toBeOnTheScreen();
});
