import { captureScreen } from "./captureScreen";

captureScreen("not-found", { url: "/no-such-route" });

captureScreen("storage-load-failed", {
  url: "/lookups",
  prepareScreen: async (page, t) => {
    await page.evaluate(() => {
      Storage.prototype.key = () => {
        throw new Error("localStorage is unavailable");
      };
    });
    await page.getByLabel(t("lookups:history")).click();
  },
});
