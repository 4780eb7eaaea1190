import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { seedNamedProfiles } from "@/tests/support/storage";
import { pressButton } from "@/tests/support/userActions";

test("check 2: adding a third profile on the free tier opens Premium and creates no profile", async () => {
  await seedNamedProfiles("An", "Bình");
  await renderApp("/profiles");

  await pressButton("Thêm hồ sơ");

  expect(screen).toHavePathname("/premium");
  expect(screen.getByText("Lưu hồ sơ không giới hạn")).toBeOnTheScreen();
  const profileKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("profile:"));
  expect(profileKeys).toEqual(["profile:id-An", "profile:id-Bình"]);
});
