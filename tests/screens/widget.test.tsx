import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { NativePager } from "@/services/NativePager";
import { QUESTION_LABEL } from "@/tests/support/divination";
import { createPagerDriver } from "@/tests/support/pagerActions";
import { advanceTime, renderApp, returnToForeground } from "@/tests/support/renderApp";
import { openUrl, pressButton, typeText } from "@/tests/support/userActions";

/** Covers the initial delay and the batches. */
const PUBLISH_DELAY_MS = 600;

describe("publishing", () => {
  const publishTimeline = jest.fn(async () => {});
  const services = { widgetPublisher: { publishTimeline } };

  async function renderAndPublish(url, options) {
    await renderApp(url, { services, ...options });
    await advanceTime(PUBLISH_DELAY_MS);
  }

  /** The timeline starts two days before the current date. */
  function getPublishedCurrentRow() {
    return publishTimeline.mock.lastCall[0].rows[2];
  }

  test("does not start before the first screen is shown", async () => {
    await renderApp("/lookups", { services });

    expect(publishTimeline).not.toHaveBeenCalled();
  });

  test("runs once per launch", async () => {
    await renderAndPublish("/lookups", { language: "en" });

    expect(publishTimeline).toHaveBeenCalledTimes(1);
  });

  test("uses the stored language", async () => {
    await renderAndPublish("/lookups", { language: "en" });

    expect(getPublishedCurrentRow().solarText).toBe("Thursday, 7 Jan 2027");
  });

  test("repeats from the new local date on a return to the foreground", async () => {
    await renderAndPublish("/lookups");
    jest.setSystemTime(new Date("2027-02-06T00:30+07:00"));
    await returnToForeground();
    await advanceTime(PUBLISH_DELAY_MS);

    expect(getPublishedCurrentRow()).toMatchObject({ date: "2027-02-06", lunarText: "1/1" });
  });

  test("repeats on a language change", async () => {
    await renderAndPublish("/settings");
    await pressButton("中文", "radio");
    await advanceTime(PUBLISH_DELAY_MS);

    expect(getPublishedCurrentRow().lunarText).toBe("冬月三十");
  });

  test("logs a failure instead of leaving the rejection unhandled", async () => {
    const error = new Error("disk full");
    publishTimeline.mockRejectedValueOnce(error);
    console.warn.mockImplementationOnce(() => {});
    await renderAndPublish("/lookups");

    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining("publishTimeline failed"), error);
    console.warn.mockClear();
  });
});

describe("a tap on the widget", () => {
  function expectCurrentDay() {
    expect(screen).toHavePathname("/");
    expect(screen.getByLabelText("Thứ Năm, 7/1/2027")).toBeOnTheScreen();
  }

  test("opens Today from a cold start", async () => {
    await renderApp("tinhlich:///open-today");

    expectCurrentDay();
  });

  test.each(["/lookups", "/day?date=2027-03-01", "/?date=2027-03-01"])(
    "returns to the current day from %s",
    async (url) => {
      await renderApp(url);
      await openUrl("/open-today");

      expectCurrentDay();
    },
  );

  test("returns to the current day from a screen stacked on another tab", async () => {
    await renderApp("/lookups");
    await openUrl("/tarot");
    await openUrl("/open-today");

    expectCurrentDay();
  });

  test("resets a swiped day on every tap", async () => {
    await renderApp("/", { services: { Pager: NativePager } });
    await openUrl("/open-today");
    await createPagerDriver("day-pager").swipePages(1);
    await openUrl("/open-today");

    expectCurrentDay();
  });

  test("clears the back stack", async () => {
    await renderApp("/settings");
    await openUrl("/open-today");

    expect(router.canDismiss()).toBe(false);
  });

  test("keeps an unsaved form when the user declines to discard it", async () => {
    await renderApp("/profile-editor");
    await typeText("Tên", "Minh");
    await openUrl("/open-today");
    await pressButton("Hủy");

    expect(screen.getByDisplayValue("Minh")).toBeOnTheScreen();
  });

  test("shows the current day once the user discards an unsaved form", async () => {
    await renderApp("/profile-editor");
    await typeText("Tên", "Minh");
    await openUrl("/open-today");
    await pressButton("Bỏ thay đổi");

    expectCurrentDay();
  });

  test("shows a covered unsaved form once the user discards the form above it", async () => {
    await renderApp("/iching");
    await typeText(QUESTION_LABEL, "Có nên đi không?");
    await openUrl("/profile-editor");
    await typeText("Tên", "Minh");
    await openUrl("/open-today");

    await pressButton("Bỏ thay đổi");

    expect(screen).toHavePathname("/iching");
  });

  describe("with an unsaved form below the top screen", () => {
    beforeEach(async () => {
      await renderApp("/profile-editor");
      await typeText("Tên", "Minh");
      await openUrl("/history");
      await openUrl("/open-today");
    });

    test("shows that form", () => {
      expect(screen).toHavePathname("/profile-editor");
    });

    test("shows the current day once the user discards it", async () => {
      await pressButton("Bỏ thay đổi");

      expectCurrentDay();
    });
  });
});
