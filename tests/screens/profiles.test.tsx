import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { deleteProfile } from "@/stores/profileStore";
import profileFixture from "@/tests/fixtures/storage/profile.v1.json";
import { seedPremium } from "@/tests/support/premium";
import { renderApp } from "@/tests/support/renderApp";
import { seedProfile } from "@/tests/support/storage";
import { openField, pressButton, pressText, typeText } from "@/tests/support/userActions";

describe("the profile list", () => {
  test("loads a version 1 record", async () => {
    await AsyncStorage.setItem(`profile:${profileFixture.data.id}`, JSON.stringify(profileFixture));

    await renderApp("/profiles");

    expect(screen.getByText("Nguyễn Thị Hồng")).toBeOnTheScreen();
    expect(screen.getByText("8/9/1952 · Nữ Tuổi Nhâm Thìn")).toBeOnTheScreen();
  });

  test("names the previous lunar year for a birth before Tết", async () => {
    await seedProfile({ birthDate: "1990-01-15" });

    await renderApp("/profiles");

    expect(screen.getByText("15/1/1990 · Nam Tuổi Kỷ Tỵ")).toBeOnTheScreen();
  });

  test("shows a name with interpolation syntax, markup and an emoji unchanged", async () => {
    const name = "{{name}} $t(add) $& <b>🙂";
    await seedProfile({ name });

    await renderApp("/profiles");

    expect(screen.getByLabelText(`Sửa hồ sơ ${name}`)).toBeOnTheScreen();
  });

  test("reports an unreadable record beside the other profiles", async () => {
    await AsyncStorage.setItem("profile:unreadable", "{");
    await seedProfile();

    await renderApp("/profiles");

    expect(screen.getByText(/^Có 1 mục đã lưu không mở được/)).toBeOnTheScreen();
    expect(screen.getByText("Minh")).toBeOnTheScreen();
  });

  test("filters a long list by name", async () => {
    await seedPremium();
    for (const name of ["An", "Bình", "Chi", "Dũng", "Đức", "Giang", "Hà", "Khoa"]) await seedProfile({ name });
    await renderApp("/profiles");

    await typeText("Tìm theo tên", "duc");

    expect(screen.getByLabelText(/^Sửa hồ sơ/)).toHaveAccessibleName("Sửa hồ sơ Đức");
  });
});

describe("the profile selector", () => {
  beforeEach(async () => {
    await seedProfile({ name: "Lan" });
    await seedProfile({ name: "Minh" });
    await renderApp("/charts");
    await openField("Hồ sơ");
    await pressText("Minh");
  });

  test("shows the chosen profile", () => {
    expect(screen.getByLabelText("Hồ sơ: Minh")).toBeOnTheScreen();
  });

  test("falls back to the oldest profile when the chosen one is deleted", async () => {
    await act(() => deleteProfile("id-Minh"));

    expect(screen.getByLabelText("Hồ sơ: Lan")).toBeOnTheScreen();
  });
});

describe("a failed read", () => {
  beforeEach(async () => {
    await seedProfile();
    await AsyncStorage.getAllKeys.withImplementation(
      () => Promise.reject(new Error("database is locked")),
      () => renderApp("/profiles"),
    );
  });

  test("shows an error instead of the empty state", () => {
    expect(screen.getByText(/^Chưa đọc được dữ liệu/)).toBeOnTheScreen();
    expect(screen.queryByText("Chưa có hồ sơ")).toBeNull();
  });

  test("can be retried", async () => {
    await pressButton("Thử lại");

    expect(screen.getByText("Minh")).toBeOnTheScreen();
  });
});

describe("deleting a profile", () => {
  beforeEach(async () => {
    await seedProfile({ name: "Lan" });
    await seedProfile({ name: "Minh" });
    await renderApp("/profiles");
    await pressButton("Xóa hồ sơ Minh");
  });

  test("removes its card", async () => {
    await pressButton("Xóa");

    expect(screen.queryByText("Minh")).toBeNull();
  });

  test("keeps the profile when the user cancels", async () => {
    await pressButton("Hủy");

    expect(await AsyncStorage.getAllKeys()).toContain("profile:id-Minh");
  });

  describe("when the removal fails", () => {
    beforeEach(async () => {
      AsyncStorage.removeItem.mockRejectedValueOnce(new Error("database is locked"));
      await pressButton("Xóa");
    });

    test("shows an error", () => {
      expect(screen.getByText(/^Chưa lưu được thay đổi/)).toBeOnTheScreen();
    });

    test("keeps the profile", async () => {
      expect(await AsyncStorage.getAllKeys()).toContain("profile:id-Minh");
    });
  });
});
