import { screen } from "@testing-library/react-native";

import { renderOnlineApp, seedPremium } from "@/tests/support/premium";
import { listRouteUrls } from "@/tests/support/routeUrls";
import { seedNamedProfiles } from "@/tests/support/storage";
import { resetStores } from "@/tests/support/zustandMock";

const TAB_URLS = ["/", "/charts", "/lookups", "/profiles"];
const ROUTE_URLS = listRouteUrls();

/** Launches the app online at each URL. Returns those at which `AdSlot` rendered, however briefly. */
async function findUrlsWithAds(urls) {
  const urlsWithAds = [];
  for (const url of urls) {
    const AdSlot = jest.fn(() => null);
    await renderOnlineApp(url, { services: { AdSlot } });
    if (AdSlot.mock.calls.length > 0) urlsWithAds.push(url);
    screen.unmount();
    resetStores();
  }
  return urlsWithAds;
}

test("check 10: with Premium no route shows an ad, although the free tier shows one on each tab", async () => {
  await seedNamedProfiles("An", "Bình");
  expect(await findUrlsWithAds(TAB_URLS)).toEqual(TAB_URLS);
  expect(ROUTE_URLS).toEqual(expect.arrayContaining(TAB_URLS));

  await seedPremium("yearly");

  expect(await findUrlsWithAds(ROUTE_URLS)).toEqual([]);
});
