import { Platform } from "react-native";

/** The store that bills this phone. Text names only this one, as App Store review requires. */
export const PLATFORM_STORE =
  Platform.OS === "ios"
    ? { name: "App Store", subscriptionsUrl: "https://apps.apple.com/account/subscriptions" }
    : { name: "Google Play", subscriptionsUrl: "https://play.google.com/store/account/subscriptions" };
