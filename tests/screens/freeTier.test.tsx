import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { PromotionAdSlot } from "@/components/ads/PromotionAdSlot";
import { FailingAdSlot } from "@/dev/fakes/FakeAdSlot";
import { renderOnlineApp, seedPremium } from "@/tests/support/premium";
import { renderApp } from "@/tests/support/renderApp";
import { seedNamedProfiles } from "@/tests/support/storage";
import { pressButton, pressElement, pressText, typeText } from "@/tests/support/userActions";

const ENGLISH = { language: "en" };
const LIMIT_EXPLANATION = /can edit only the first 2 profiles/;

async function readStoredName(profileId) {
  return JSON.parse(await AsyncStorage.getItem(`profile:${profileId}`)).data.name;
}

describe("at the profile limit", () => {
  beforeEach(() => seedNamedProfiles("An", "Bình"));

  test("a deep link to the new profile editor opens Premium", async () => {
    await renderApp("/profile-editor", ENGLISH);
    expect(screen).toHavePathname("/premium");
  });

  test("Premium states the limit after a redirect from the new profile editor", async () => {
    await renderApp("/profile-editor", ENGLISH);
    expect(screen.getByText("You have used your 2 free profiles.")).toBeOnTheScreen();
  });

  test("a deep link to the new profile editor opens the form for a subscriber", async () => {
    await seedPremium();
    await renderApp("/profile-editor", ENGLISH);
    expect(screen.getByLabelText("Name")).toBeOnTheScreen();
  });

  test("adding from the profile selector opens Premium", async () => {
    await renderApp("/charts?type=bazi", ENGLISH);
    await pressElement(screen.getByLabelText("Profile: An"));
    await pressText("Add a profile");
    expect(screen).toHavePathname("/premium");
  });

  test("the list shows no view-only explanation", async () => {
    await renderApp("/profiles", ENGLISH);
    expect(screen.queryByText(LIMIT_EXPLANATION)).toBeNull();
  });
});

describe("over the profile limit", () => {
  beforeEach(() => seedNamedProfiles("An", "Bình", "Chi"));

  test("the list marks the extra profile as view-only", async () => {
    await renderApp("/profiles", ENGLISH);
    expect(screen.getByLabelText(/view only/)).toHaveAccessibleName("Chi: view only");
  });

  test("the list explains the limit", async () => {
    await renderApp("/profiles", ENGLISH);
    expect(screen.getByText(LIMIT_EXPLANATION)).toBeOnTheScreen();
  });

  test("the extra profile shows its birth data without a form", async () => {
    await renderApp("/profile-editor?id=id-Chi", ENGLISH);
    expect(screen.getByText("10:00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  test("the extra profile can be selected for a chart", async () => {
    await renderApp("/charts?type=bazi", ENGLISH);
    await pressElement(screen.getByLabelText("Profile: An"));
    await pressText("Chi");
    expect(screen.getByLabelText("Profile: Chi")).toBeOnTheScreen();
  });

  test("the extra profile can be deleted", async () => {
    await renderApp("/profiles", ENGLISH);
    await pressButton("Delete Chi");
    await pressButton("Delete");
    expect(await AsyncStorage.getItem("profile:id-Chi")).toBeNull();
  });

  test("the extra profile becomes editable when an older one is deleted", async () => {
    await renderApp("/profiles", ENGLISH);
    await pressButton("Delete An");
    await pressButton("Delete");
    await pressButton("Edit Chi");
    expect(screen.getByDisplayValue("Chi")).toBeOnTheScreen();
  });

  test("the extra profile becomes editable after a purchase", async () => {
    await renderOnlineApp("/profile-editor?id=id-Chi", ENGLISH);
    await pressButton("See Premium plans");
    await pressButton("Subscribe yearly");
    expect(screen.getByDisplayValue("Chi")).toBeOnTheScreen();
  });

  test("one of the two oldest profiles can be saved", async () => {
    await renderApp("/profile-editor?id=id-An", ENGLISH);
    await typeText("Name", "Anh");
    await pressButton("Save");
    expect(await readStoredName("id-An")).toBe("Anh");
  });

  test("an edit that a refund interrupts can be saved after a new purchase", async () => {
    await seedPremium();
    const { storeModule } = await renderOnlineApp("/profile-editor?id=id-Chi", ENGLISH);
    await typeText("Name", "Chinh");
    await act(() => storeModule.setPurchases([]));
    await pressButton("Save");
    await pressButton("Subscribe yearly");
    await pressButton("Save");
    expect(await readStoredName("id-Chi")).toBe("Chinh");
  });
});

describe("the ad banner", () => {
  test.each(["/", "/charts", "/lookups", "/profiles"])("appears once with its label on %s", async (url) => {
    await renderOnlineApp(url, ENGLISH);
    expect(screen.getByTestId("ad-banner")).toHaveTextContent(/^Advertisement/);
  });

  test("is absent from a day that is opened outside the Today tab", async () => {
    await renderOnlineApp("/day?date=2027-02-06");
    expect(screen.queryByTestId("ad-banner")).toBeNull();
  });

  test("is removed when the connection is lost", async () => {
    const { setOnline } = await renderOnlineApp("/profiles");
    await setOnline(false);
    expect(screen.queryByTestId("ad-banner")).toBeNull();
  });

  test("is removed with its label after a failed load", async () => {
    await renderOnlineApp("/profiles", { services: { AdSlot: FailingAdSlot } });
    expect(screen.queryByTestId("ad-banner")).toBeNull();
  });

  test("is removed after a purchase through Remove ads", async () => {
    await renderOnlineApp("/profiles", ENGLISH);
    await pressButton("Remove ads");
    await pressButton("Subscribe yearly");
    expect(screen).toHavePathname("/profiles");
    expect(screen.queryByTestId("ad-banner")).toBeNull();
  });

  test.each([
    ["/", "A wedding or an opening ahead?", "day-finder"],
    ["/charts", "Weighing a decision?", "iching"],
    ["/lookups", "Never miss a lunar anniversary", "events"],
    ["/profiles", "Charts for the whole family", "premium"],
  ])("on %s, the production promotion %j opens the route %s", async (url, title, expectedSegment) => {
    await renderOnlineApp(url, { ...ENGLISH, services: { AdSlot: PromotionAdSlot } });
    await pressText(title);
    expect(screen).toHaveSegments([expectedSegment]);
  });
});
