import { screen } from "@testing-library/react-native";

import { seedPremium } from "@/tests/support/premium";
import { fillProfileForm } from "@/tests/support/profileForm";
import { renderApp } from "@/tests/support/renderApp";
import { seedNamedProfiles } from "@/tests/support/storage";
import { openField, pressButton, pressElement, pressText } from "@/tests/support/userActions";

const SYNASTRY_URL = "/charts?type=western&mode=synastry";

async function renderWithNames(url, ...names) {
  await seedPremium("lifetime");
  await seedNamedProfiles(...names);
  await renderApp(url);
}

/** Creates the profile Lan from the open selector or prompt. */
async function addProfile(buttonLabel = "Thêm hồ sơ") {
  await pressButton(buttonLabel);
  await fillProfileForm();
  await pressButton("Lưu");
}

function listCoupleLabels() {
  return screen.getAllByLabelText(/^Hồ sơ: /).map((field) => field.props.accessibilityLabel);
}

describe("a new profile", () => {
  test("becomes the chart's profile when added from the header", async () => {
    await renderWithNames("/charts?type=bazi", "An");
    await pressButton("Hồ sơ: An");

    await addProfile();

    expect(screen.getByLabelText("Hồ sơ: Lan")).toBeOnTheScreen();
  });

  test("becomes the synastry partner when added from the partner field", async () => {
    await renderWithNames(SYNASTRY_URL, "An", "Bình");
    await openField("So với");

    await addProfile();

    expect(screen.getByText("Hàng: An · Cột: Lan")).toBeOnTheScreen();
  });

  test("becomes the synastry partner when added from the prompt for a second profile", async () => {
    await renderWithNames(SYNASTRY_URL, "An");

    await addProfile("Tạo hồ sơ");

    expect(screen.getByText("Hàng: An · Cột: Lan")).toBeOnTheScreen();
  });

  test("becomes the bride when added from the day finder's bride field", async () => {
    await renderWithNames("/day-finder", "An");
    await openField("Cô dâu");

    await addProfile();

    expect(screen.getByLabelText("Cô dâu: Lan")).toBeOnTheScreen();
  });

  test("is paired with the only other profile when added as a couple's first person", async () => {
    await renderWithNames("/compatibility", "An");
    await openField("Hồ sơ");

    await addProfile();

    expect(listCoupleLabels()).toEqual(["Hồ sơ: Lan", "Hồ sơ: An"]);
  });
});

test("a field keeps its profile when the editor closes without a save", async () => {
  await renderWithNames(SYNASTRY_URL, "An", "Bình");
  await openField("So với");
  await pressText("Thêm hồ sơ");

  await pressElement(screen.getByLabelText("Quay lại"));

  expect(screen.getByText("Hàng: An · Cột: Bình")).toBeOnTheScreen();
});
