import { captureScreen } from "./captureScreen";

captureScreen("not-found", { url: "/no-such-route" });
