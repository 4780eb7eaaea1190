import { captureScreen } from "./captureScreen";

const url = "/dreams";

captureScreen("dreams-categories", { url });
captureScreen("dreams-results", {
  url,
  prepareScreen: async (page, t) => {
    await page.getByLabel(t("dreams:search")).fill("rượt");
    await page.getByRole("radio", { name: t("dreams:regions.south") }).click();
  },
});
captureScreen("dreams-no-results", {
  url,
  prepareScreen: (page, t) => page.getByLabel(t("dreams:search")).fill("xyz"),
});
captureScreen("dreams-query-too-long", {
  url,
  prepareScreen: (page, t) => page.getByLabel(t("dreams:search")).fill("rắn ".repeat(30)),
});
