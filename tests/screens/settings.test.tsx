import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { FONT_FAMILIES } from "@/constants/fonts";
import { version } from "@/package.json";
import { renderApp, restartApp } from "@/tests/support/renderApp";
import { pressButton } from "@/tests/support/userActions";

beforeEach(async () => {
  await renderApp("/profiles");
  await pressButton("Cài đặt");
});

test("renders the zh option in the bundled Chinese font while Vietnamese is active", () => {
  expect(screen.getByText("中文")).toHaveStyle({ fontFamily: FONT_FAMILIES.chinese });
});

test("applies a language immediately", async () => {
  await pressButton("English", "radio");

  expect(screen.getByText("Settings")).toBeOnTheScreen();
});

test("keeps the language after a restart", async () => {
  await pressButton("中文", "radio");

  await restartApp("/settings");

  expect(screen.getByText("设置")).toBeOnTheScreen();
});

test("reports a failed language change in the previous language", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

  await pressButton("English", "radio");

  expect(screen.getByText(/^Chưa lưu được thay đổi/)).toBeOnTheScreen();
});

test("shows the version of the package", () => {
  expect(screen.getByText(version)).toBeOnTheScreen();
});

test("shows the disclaimer", () => {
  expect(screen.getByText(/chỉ để tham khảo và giải trí/)).toBeOnTheScreen();
});

test("states on the privacy page that profiles do not transfer to a new phone", async () => {
  await pressButton("Quyền riêng tư");

  expect(screen.getByText("Không tự chuyển sang máy mới")).toBeOnTheScreen();
});

test("links the licence of the city data", async () => {
  await pressButton("Nguồn và giấy phép");
  await pressButton("Giấy phép CC BY 4.0");

  await pressButton("Đọc toàn văn giấy phép");

  expect(Linking.openURL).toHaveBeenCalledWith("https://creativecommons.org/licenses/by/4.0/");
});
