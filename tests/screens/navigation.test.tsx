import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { PreviewPager } from "@/dev/preview/PreviewPager";
import { mockListLayout } from "@/tests/support/listLayout";
import { renderApp } from "@/tests/support/renderApp";
import { listRouteUrls } from "@/tests/support/routeUrls";
import { seedProfile } from "@/tests/support/storage";
import { openUrl, pressButton, pressText } from "@/tests/support/userActions";

const PARAMETER_NAMES = ["id", "date", "type", "mode"];
const CRASH_TITLE = "Đã có lỗi xảy ra";

test.each([
  ["a prototype key", ["__proto__"]],
  ["repeated values with an invalid escape", ["%25E0%25A4", "-1"]],
])("every route opens with %s for each parameter", async (_, values) => {
  const query = PARAMETER_NAMES.flatMap((name) => values.map((value) => `${name}=${value}`)).join("&");
  await seedProfile();
  await renderApp("/lookups");

  for (const url of listRouteUrls(values[0])) {
    const hasDynamicSegment = url.includes(values[0]);
    await openUrl(hasDynamicSegment ? url : `${url}?${query}`);
    expect({ url, hasCrashed: screen.queryByText(CRASH_TITLE) !== null }).toEqual({ url, hasCrashed: false });
    if (router.canDismiss()) act(() => router.dismissAll());
  }
});

test.each([
  ["a screen's sheet", "Tháng 1, 2027"],
  ["the explanation sheet", "Sinh Khí"],
])("%s closes when a link opens another screen", async (_, buttonText) => {
  await renderApp("/");
  await pressText(buttonText);
  const closeButton = screen.getByLabelText("Đóng");

  await openUrl("/settings");

  expect(closeButton).not.toBeOnTheScreen();
});

describe("the back button", () => {
  test("navigates to Today from a screen that a link opened at launch", async () => {
    await renderApp("/settings/privacy");
    await pressButton("Quay lại");
    expect(screen).toHavePathname("/");
  });

  test("closes one screen on a double tap", async () => {
    await renderApp("/settings");
    await openUrl("/settings/privacy");
    const backButton = screen.getByLabelText("Quay lại");

    await act(async () => {
      fireEvent.press(backButton);
      fireEvent.press(backButton);
    });

    expect(screen).toHavePathname("/settings");
  });
});

describe("an unknown URL", () => {
  test.each(["/no-such-route", "/settings/privacy/extra"])("%s shows the not-found message", async (url) => {
    await renderApp(url);
    expect(screen.getByText("Không tìm thấy trang")).toBeOnTheScreen();
  });

  test("navigates to Today from any tab", async () => {
    await renderApp("/lookups");
    await openUrl("/no-such-route");
    await pressButton("Về Hôm nay");
    expect(screen).toHavePathname("/");
  });
});

describe("a render error", () => {
  /** Launches with a pager that throws, and returns that mock. */
  async function renderCrashedApp(language) {
    const Pager = jest.fn(() => {
      throw new Error("Pager failed to render");
    });
    // React logs each error that a boundary catches.
    await console.error.withImplementation(
      () => {},
      () => renderApp("/", { language, services: { Pager } }),
    );
    console.error.mockClear();
    return Pager;
  }

  test("shows the crash screen in the stored language", async () => {
    await renderCrashedApp("en");
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  test("re-renders the app on retry", async () => {
    const Pager = await renderCrashedApp("vi");
    Pager.mockImplementation(PreviewPager);
    await pressButton("Thử lại");
    expect(screen.getByText("30/11")).toBeOnTheScreen();
  });
});

describe("the Lookups tab", () => {
  beforeAll(mockListLayout);

  test.each([
    ["Chọn ngày tốt", "/day-finder"],
    ["Tuổi xây nhà", "/house-building"],
    ["Tuổi vợ chồng", "/compatibility"],
    ["Hướng nhà", "/eight-mansions"],
    ["Nạp âm", "/na-yin"],
    ["Sao hạn", "/yearly-star"],
    ["Kinh Dịch", "/iching"],
    ["Tarot", "/tarot"],
    ["Thần số học", "/numerology"],
    ["Giải mộng", "/dreams"],
  ])("opens %s at %s", async (title, pathname) => {
    await renderApp("/lookups");
    await pressText(title);
    expect(screen).toHaveSegments([pathname.slice(1)]);
  });

  test("opens the history from the header", async () => {
    await renderApp("/lookups");
    await pressButton("Lịch sử");
    expect(screen).toHaveSegments(["history"]);
  });
});
