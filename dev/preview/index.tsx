import "./preview.css";

import { createFakeReminderScheduler } from "../fakes/fakeReminderScheduler";
import { registerDevApp } from "../registerDevApp";
import { PreviewPager } from "./PreviewPager";

const fakeModes = Object.fromEntries(new URLSearchParams(window.location.search));
const reminderScheduler = createFakeReminderScheduler({ isPermitted: fakeModes.notifications !== "denied" });

registerDevApp({ reminderScheduler, Pager: PreviewPager }, fakeModes);
