import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";

import { createI18n } from "@/locales/i18n";
import { ServicesContext } from "@/providers/ServicesContext";

import { seedProfile, seedRecord } from "./storage";
import { createTestServices } from "./testServices";
import { resetStores } from "./zustandMock";

/** Thursday 2027-01-07, 10:00 in Vietnam; lunar 30/11 of Bính Ngọ. */
const DEFAULT_NOW = "2027-01-07T03:00:00Z";

/** Advances the fake clock, and runs the timers and promises that become due. */
export async function advanceTime(millis = 0) {
  await act(() => jest.advanceTimersByTimeAsync(millis));
}

/** Launches the real routes at `url`. Returns `t` for the language, to be called as `t("namespace:key")`. */
export async function renderApp(url = "/", { now = DEFAULT_NOW, language, services } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (language) await seedRecord("settings", { lang: language, dreamRegion: "north" });
  const allServices = { ...createTestServices(), ...services };
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={allServices}>{children}</ServicesContext>,
  });
  // The first pass loads the fonts and settings; the second loads the stores of the screen that then mounts.
  await advanceTime();
  await advanceTime();
  return { t: createI18n(language ?? "vi").t, services: allServices };
}

/** Like `renderApp`, with `profiles` in storage. Each entry holds overrides for `buildProfile`. */
export async function renderWithProfiles(url, profiles, options) {
  for (const profile of profiles) await seedProfile(profile);
  return renderApp(url, options);
}

/** Unmounts the app, resets the stores and launches again on the same storage. */
export async function restartApp(url, options) {
  screen.unmount();
  resetStores();
  return renderApp(url, options);
}

export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => {
    for (const [eventName, listener] of activeCalls) if (eventName === "change") listener("active");
  });
  await advanceTime();
}

/** Returns to the foreground at the ISO instant `now`. */
export async function resumeApp(now) {
  jest.setSystemTime(new Date(now));
  await returnToForeground();
}
