/** Expected positions and orbs are from astronomy-engine 2.1.19. */
import { screen, within } from "@testing-library/react-native";

import { editBirthTime } from "@/tests/support/charts";
import { seedProfile } from "@/tests/support/storage";
import { openField, pressButton, pressElement, pressText } from "@/tests/support/userActions";
import { ARIES_BIRTH, MOON_INGRESS_BIRTH } from "@/tests/support/westernBirths";
import { renderWesternChart, touchDiagram } from "@/tests/support/westernCharts";

async function seedPartner(name, birth = { birthDate: "1990-05-15", birthTime: "10:00" }) {
  await seedProfile({ name, ...birth });
}

describe("synastry", () => {
  test("prompts for a second profile", async () => {
    const { t } = await renderWesternChart("synastry");

    expect(screen.getByText(t("profiles:prompt.second.title"))).toBeOnTheScreen();
  });

  test("has the partner's planets in the table columns", async () => {
    await seedPartner("Vy");
    const { t } = await renderWesternChart("synastry");

    await touchDiagram(t("western:synastry.tableLabel"), 5.5 / 11, 2.5 / 11);

    const sheet = within(screen.getByLabelText("Sao Hỏa lục hợp Mặt Trăng"));
    expect(sheet.getByText("Sao Hỏa: Vy\nMặt Trăng: Minh\nĐộ lệch 0°54'")).toBeOnTheScreen();
  });

  test("shows the reading of a small-orb aspect between classical planets", async () => {
    await seedPartner("Vy");
    const { t } = await renderWesternChart("synastry");

    expect(screen.getByText(t("westernReadings:synastry.moon-mars.harmonious"))).toBeOnTheScreen();
  });

  test("compares with the chosen partner", async () => {
    await seedPartner("Vy");
    await seedPartner("Yến");
    await renderWesternChart("synastry");

    await openField("So với");
    await pressText("Yến");

    expect(screen.getByText("Hàng: Minh · Cột: Yến")).toBeOnTheScreen();
  });

  test("keeps the chosen partner after the birth time changes", async () => {
    await seedPartner("Vy");
    await seedPartner("Yến");
    await renderWesternChart("synastry");
    await openField("So với");
    await pressText("Yến");

    await editBirthTime("09:30");

    expect(screen.getByText("Hàng: Minh · Cột: Yến")).toBeOnTheScreen();
  });

  test("shows a name that has interpolation syntax as typed", async () => {
    await seedPartner("Vy");

    await renderWesternChart("synastry", { ...ARIES_BIRTH, id: "id-Minh", name: "{{columnName}} $t(glossary) <b>" });

    expect(screen.getByText("Hàng: {{columnName}} $t(glossary) <b> · Cột: Vy")).toBeOnTheScreen();
  });

  test("swaps the pair when the partner becomes the selected profile", async () => {
    await seedPartner("Vy");
    await renderWesternChart("synastry");

    await pressElement(screen.getByLabelText("Hồ sơ: Minh"));
    await pressButton(/^Vy/, "radio");

    expect(screen.getByText("Hàng: Vy · Cột: Minh")).toBeOnTheScreen();
  });

  test("replaces the houses with a note when the birth time is unknown", async () => {
    await seedPartner("Vy");
    const { t } = await renderWesternChart("synastry", MOON_INGRESS_BIRTH);

    expect(screen.getByText(t("western:synastry.missingTime", { name: "Minh" }))).toBeOnTheScreen();
    expect(screen.queryAllByText(/Nhà \d/)).toEqual([]);
  });

  test("shows a note when the partner's birth time is unknown", async () => {
    await seedPartner("Vy", MOON_INGRESS_BIRTH);
    const { t } = await renderWesternChart("synastry");

    expect(screen.getByText(t("western:synastry.missingTime", { name: "Vy" }))).toBeOnTheScreen();
  });
});
