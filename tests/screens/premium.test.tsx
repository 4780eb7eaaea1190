import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { PRODUCT_IDS } from "@/lib/premium/plans";
import { renderOnlineApp, seedPremium } from "@/tests/support/premium";
import { advanceTime, renderApp, restartApp, returnToForeground } from "@/tests/support/renderApp";
import { pressButton } from "@/tests/support/userActions";

const ENGLISH = { language: "en" };
const EXPECTED_STORE = {
  ios: { name: "App Store", url: "https://apps.apple.com/account/subscriptions" },
  android: { name: "Google Play", url: "https://play.google.com/store/account/subscriptions" },
}[Platform.OS];

const getPlanRow = () => screen.getByRole("button", { name: /Your plan/ });

async function openPremiumFromSettings(billingMode) {
  const app = await renderOnlineApp("/settings", { ...ENGLISH, billingMode });
  await pressButton(/Your plan/);
  return app;
}

function delayPaymentSheet(storeModule, delayMillis) {
  const { purchase } = storeModule;
  storeModule.purchase = (productId) =>
    new Promise((resolve) => setTimeout(() => resolve(purchase(productId)), delayMillis));
}

describe("plans", () => {
  test("shows three plans with the store's prices", async () => {
    await renderOnlineApp("/premium", ENGLISH);
    const [monthlyCard, yearlyCard, lifetimeCard] = screen.getAllByRole("radio");
    expect(monthlyCard).toHaveTextContent(/Monthly29.000 ₫per month/);
    expect(yearlyCard).toHaveTextContent(/YearlySave 42%199.000 ₫per year/);
    expect(lifetimeCard).toHaveTextContent(/Lifetime499.000 ₫one payment/);
  });

  test("preselects yearly", async () => {
    await renderOnlineApp("/premium", ENGLISH);
    expect(screen.getByRole("radio", { name: /Yearly/ })).toBeChecked();
  });

  test("states the renewal terms of the selected plan", async () => {
    await renderOnlineApp("/premium", ENGLISH);
    await pressButton(/Monthly/, "radio");
    const terms = `Your ${EXPECTED_STORE.name} account is charged 29.000 ₫ every month. The plan renews automatically`;
    expect(screen.getByText(terms, { exact: false })).toBeOnTheScreen();
  });

  test.each([
    ["Terms of use", /Premium continues for 3 more days/],
    ["Privacy", "Your data stays on this phone"],
  ])("links to the page %s", async (label, expectedText) => {
    await renderOnlineApp("/premium", ENGLISH);
    await pressButton(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("an unavailable store", () => {
  test("shows a spinner until the timeout", async () => {
    await openPremiumFromSettings("timeout");
    await advanceTime(9_999);
    expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();
  });

  test("is reported after 10 seconds", async () => {
    await openPremiumFromSettings("timeout");
    await advanceTime(10_000);
    expect(screen.getByText("Store unavailable")).toBeOnTheScreen();
  });

  test("is reported immediately when offline", async () => {
    await renderApp("/premium", ENGLISH);
    expect(screen.getByText("Store unavailable")).toBeOnTheScreen();
  });

  test("shows the plans after a successful retry", async () => {
    const { storeModule } = await openPremiumFromSettings("fail");
    storeModule.setMode("succeed");
    await pressButton("Try again");
    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });

  test("shows the plans when the connection returns", async () => {
    const { setOnline } = await renderOnlineApp("/settings", ENGLISH);
    await setOnline(false);
    await pressButton(/Your plan/);
    await setOnline(true);
    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });
});

describe("a purchase", () => {
  test.each([
    [/Monthly/, "Subscribe monthly"],
    [/Yearly/, "Subscribe yearly"],
    [/Lifetime/, "Buy lifetime"],
  ])("of %s returns to the previous screen with that plan", async (planName, buttonLabel) => {
    await openPremiumFromSettings();
    await pressButton(planName, "radio");
    await pressButton(buttonLabel);
    expect(screen).toHavePathname("/settings");
    expect(getPlanRow()).toHaveTextContent(planName);
  });

  test("persists across an offline restart", async () => {
    await openPremiumFromSettings();
    await pressButton("Subscribe yearly");
    await restartApp("/settings");
    expect(getPlanRow()).toHaveTextContent(/Yearly/);
  });

  test("starts once on a double tap", async () => {
    const { storeModule } = await openPremiumFromSettings();
    jest.spyOn(storeModule, "purchase");
    const button = screen.getByRole("button", { name: "Subscribe yearly" });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(storeModule.purchase).toHaveBeenCalledTimes(1);
  });

  test("closes no other screen when it completes after the user has navigated back", async () => {
    const { storeModule } = await openPremiumFromSettings();
    delayPaymentSheet(storeModule, 5000);
    await pressButton("Subscribe yearly");
    await pressButton("Back");
    await advanceTime(5000);
    expect(screen).toHavePathname("/settings");
  });

  test("that is cancelled leaves the plans open without a message", async () => {
    await openPremiumFromSettings("cancel");
    await pressButton("Subscribe yearly");
    expect(screen.getByRole("button", { name: "Subscribe yearly" })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("that is declined shows an error", async () => {
    await openPremiumFromSettings("decline");
    await pressButton("Subscribe yearly");
    expect(screen.getByRole("alert")).toHaveTextContent(/did not go through/);
  });

  test("that is pending shows a notice", async () => {
    await openPremiumFromSettings("pending");
    await pressButton("Subscribe yearly");
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  });

  test("that is pending leaves the button enabled", async () => {
    await openPremiumFromSettings("pending");
    await pressButton("Subscribe yearly");
    expect(screen.getByRole("button", { name: "Subscribe yearly" })).toBeEnabled();
  });

  test("that is pending becomes Premium when the store reports the approval", async () => {
    const { storeModule } = await openPremiumFromSettings("pending");
    await pressButton("Subscribe yearly");
    await act(() => storeModule.setPurchases([{ productId: PRODUCT_IDS.yearly, purchasedAtMillis: Date.now() }]));
    expect(screen.getByText("You have Premium")).toBeOnTheScreen();
    expect(screen.queryByText(/waiting for approval/)).toBeNull();
  });
});

describe("with Premium", () => {
  test("a subscriber is offered only lifetime", async () => {
    await seedPremium("monthly");
    await renderOnlineApp("/premium", ENGLISH);
    expect(screen.getByRole("radio")).toHaveTextContent(/Lifetime/);
  });

  test("a subscriber can change to lifetime", async () => {
    await seedPremium("monthly");
    await openPremiumFromSettings();
    await pressButton("Buy lifetime");
    expect(getPlanRow()).toHaveTextContent(/Lifetime/);
  });

  test("a lifetime owner is offered no plan", async () => {
    await seedPremium("lifetime");
    await renderOnlineApp("/premium", ENGLISH);
    expect(screen.getByText(/never expires/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("Manage subscription opens this platform's store", async () => {
    await seedPremium("monthly");
    await renderApp("/premium", ENGLISH);
    await pressButton("Manage subscription");
    expect(Linking.openURL).toHaveBeenCalledWith(EXPECTED_STORE.url);
  });

  test("Manage subscription reports a link that cannot be opened", async () => {
    await seedPremium("monthly");
    await renderApp("/premium", ENGLISH);
    Linking.openURL.mockRejectedValueOnce(new Error("no handler"));
    await pressButton("Manage subscription");
    expect(screen.getByRole("alert")).toHaveTextContent(/could not be opened/);
  });
});

describe("restore", () => {
  describe("with a purchase that is missing from the cache", () => {
    beforeEach(async () => {
      await seedPremium("lifetime");
      await AsyncStorage.removeItem("entitlement");
      const { storeModule } = await renderOnlineApp("/settings", { ...ENGLISH, billingMode: "fail" });
      storeModule.setMode("succeed");
      await pressButton("Restore purchases");
    });

    test("reports success", () => {
      expect(screen.getByText("Premium has been restored.")).toBeOnTheScreen();
    });

    test("activates the plan", () => {
      expect(getPlanRow()).toHaveTextContent(/Lifetime/);
    });
  });

  test("reports an account without a purchase", async () => {
    await renderOnlineApp("/premium", ENGLISH);
    await pressButton("Restore purchases");
    expect(screen.getByText(/has no active Premium purchase/)).toBeOnTheScreen();
  });

  test("reports a store failure", async () => {
    await renderOnlineApp("/settings", { ...ENGLISH, billingMode: "fail" });
    await pressButton("Restore purchases");
    expect(screen.getByRole("alert")).toHaveTextContent(/could not be restored/);
  });

  test("reports a missing connection", async () => {
    await renderApp("/settings", ENGLISH);
    await pressButton("Restore purchases");
    expect(screen.getByRole("alert")).toHaveTextContent(/needs a connection/);
  });
});

describe("a cached monthly plan that expires on 2027-02-01", () => {
  beforeEach(() => seedPremium("monthly"));

  const removeStorePurchases = () => AsyncStorage.removeItem("fakePurchases");

  test("is active at launch while the store has not responded", async () => {
    await renderOnlineApp("/settings", { ...ENGLISH, billingMode: "timeout" });
    expect(getPlanRow()).toHaveTextContent(/Monthly/);
  });

  test("is active offline in the last minute of the grace period", async () => {
    await renderApp("/settings", { ...ENGLISH, now: "2027-02-03T23:59:00Z" });
    expect(getPlanRow()).toHaveTextContent(/Monthly/);
  });

  test("ends offline when the grace period elapses", async () => {
    await renderApp("/settings", { ...ENGLISH, now: "2027-02-03T23:59:00Z" });
    await advanceTime(60_000);
    expect(getPlanRow()).toHaveTextContent(/Free/);
  });

  test("ignores the store's empty list while offline", async () => {
    await removeStorePurchases();
    await renderApp("/settings", ENGLISH);
    expect(getPlanRow()).toHaveTextContent(/Monthly/);
  });

  test("continues after the grace period when the store lists a renewal", async () => {
    await renderOnlineApp("/settings", { ...ENGLISH, now: "2027-03-15T00:00:00Z" });
    expect(getPlanRow()).toHaveTextContent(/Monthly/);
  });

  test("ends within the grace period when the store confirms the expiry", async () => {
    await removeStorePurchases();
    await renderOnlineApp("/settings", { ...ENGLISH, now: "2027-02-02T00:00:00Z" });
    expect(getPlanRow()).toHaveTextContent(/Free/);
  });

  test("ends on return to the foreground after a refund", async () => {
    await renderOnlineApp("/settings", ENGLISH);
    await removeStorePurchases();
    await returnToForeground();
    expect(getPlanRow()).toHaveTextContent(/Free/);
  });
});
