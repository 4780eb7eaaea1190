import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { chooseCity, fillProfileForm, searchCity, typeBirthDate } from "@/tests/support/profileForm";
import { SAIGON, SAN_JOSE } from "@/tests/support/profiles";
import { advanceTime, renderApp, restartApp } from "@/tests/support/renderApp";
import { readStoredRecords, seedProfile } from "@/tests/support/storage";
import { enterTime, pressButton, selectOption, setSwitch, typeText } from "@/tests/support/userActions";

const AMBIGUOUS_BIRTH = { ...SAN_JOSE, birthDate: "2021-11-07", birthTime: "01:30" };

async function openNewProfile(url = "/profiles") {
  await renderApp(url);
  await pressButton(/(Tạo|Thêm) hồ sơ/);
}

async function openStoredProfile(overrides) {
  await seedProfile(overrides);
  await renderApp("/profiles");
  await pressButton("Sửa hồ sơ Minh");
}

async function fillNewProfile(url) {
  await openNewProfile(url);
  await fillProfileForm();
}

describe("saving", () => {
  test("stores the entered fields of a new profile", async () => {
    await fillNewProfile();

    await pressButton("Lưu");

    expect(await readStoredRecords("profile:")).toMatchObject([
      { name: "Lan", gender: "female", birthDate: "1970-06-15", birthTime: "10:05", timeUnknown: false, ...SAIGON },
    ]);
  });

  test("returns to the list when the new profile reaches the free tier's limit", async () => {
    await seedProfile();
    await fillNewProfile();

    await pressButton("Lưu");

    expect(screen).toHavePathname("/profiles");
    expect(await readStoredRecords("profile:")).toHaveLength(2);
  });

  test("stores one profile on a double tap", async () => {
    await fillNewProfile();
    const saveButton = screen.getByText("Lưu");

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await readStoredRecords("profile:")).toHaveLength(1);
  });

  test("returns to the updated list", async () => {
    await openStoredProfile();
    await typeText("Tên", "Minh Quân");

    await pressButton("Lưu");

    expect(screen).toHavePathname("/profiles");
    expect(screen.getByText("Minh Quân")).toBeOnTheScreen();
  });

  test("shows the change after a restart", async () => {
    await openStoredProfile();
    await typeText("Tên", "Minh Quân");
    await pressButton("Lưu");

    await restartApp("/profiles");

    expect(screen.getByText("Minh Quân")).toBeOnTheScreen();
  });

  test("returns to the screen whose prompt opened the editor", async () => {
    await fillNewProfile("/charts");

    await pressButton("Lưu");

    expect(screen).toHavePathname("/charts");
  });

  test("keeps createdAt and sets updatedAt", async () => {
    await openStoredProfile({ createdAt: "2026-03-01T00:00:00.000Z" });

    await pressButton("Lưu");

    expect(await readStoredRecords("profile:")).toMatchObject([
      { createdAt: "2026-03-01T00:00:00.000Z", updatedAt: expect.stringContaining("2027-01-07") },
    ]);
  });

  describe("when the write fails", () => {
    beforeEach(async () => {
      await openStoredProfile();
      await typeText("Tên", "Minh Quân");
      AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
      await pressButton("Lưu");
    });

    test("shows an error", () => {
      expect(screen.getByText(/^Chưa lưu được thay đổi/)).toBeOnTheScreen();
    });

    test("keeps the typed name", () => {
      expect(screen.getByLabelText("Tên")).toHaveDisplayValue("Minh Quân");
    });
  });

  test("stores no birthTime when the time is unknown", async () => {
    await openStoredProfile();
    await setSwitch("Không rõ giờ sinh", true);

    await pressButton("Lưu");

    expect(await readStoredRecords("profile:")).toMatchObject([{ birthTime: null, timeUnknown: true }]);
  });
});

describe("validation", () => {
  test("names every missing field on an attempt to save", async () => {
    await openNewProfile();

    await pressButton("Lưu");

    for (const expectedError of [
      /^Hãy nhập tên/,
      /^Hãy chọn giới tính/,
      /^Hãy chọn nơi sinh/,
      /^Hãy nhập ngày/,
      /^Hãy chọn giờ sinh/,
    ]) {
      expect(screen.getByText(expectedError)).toBeOnTheScreen();
    }
  });

  test("shows no error in an untouched form", async () => {
    await openNewProfile();

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test.each([
    ["Tên", "a".repeat(41), "Tên dài tối đa 40 ký tự."],
    ["Năm", "1899", "Ngày sinh phải trong khoảng năm 1900–2100."],
  ])("reports the limit of the field %s while typing", async (label, text, expectedError) => {
    await openStoredProfile();

    await typeText(label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test("shows a search hint when no city matches", async () => {
    await openNewProfile();

    await searchCity("zzzz");

    expect(screen.getByText(/^Hãy thử tên tỉnh/)).toBeOnTheScreen();
  });

  test.each(["id=__proto__", "id=id-Minh&id=id-Lan"])("reports that no profile matches %s", async (query) => {
    await seedProfile();

    await renderApp(`/profile-editor?${query}`);

    expect(screen.getByText("Không tìm thấy hồ sơ")).toBeOnTheScreen();
  });
});

describe("the birth date", () => {
  test("shows the lunar date of a solar entry", async () => {
    await openNewProfile();

    await typeBirthDate("10/2/2024");

    expect(screen.getByText("Âm lịch: 1/1 năm Giáp Thìn")).toBeOnTheScreen();
  });

  test("warns about a date after the device's date", async () => {
    await openStoredProfile({ birthDate: "2027-01-08" });

    expect(screen.getByText(/^Ngày này chưa tới/)).toBeOnTheScreen();
  });

  test("shows the solar date of an entry in a leap month", async () => {
    await openNewProfile();
    await pressButton("Âm lịch", "radio");
    await typeBirthDate("1/4/2020");

    await setSwitch("Tháng nhuận", true);

    expect(screen.getByText("Dương lịch: Thứ Bảy, 23/5/2020")).toBeOnTheScreen();
  });

  test("shows both lunar dates when the Chinese calendar differs", async () => {
    await openStoredProfile({ ...SAIGON, birthDate: "1968-01-29" });

    expect(screen.getByText(/30\/12 năm Đinh Mùi.*1\/1 năm Mậu Thân/)).toBeOnTheScreen();
  });

  describe("for lunar 1/1/1968 in Saigon", () => {
    beforeEach(async () => {
      await openStoredProfile(SAIGON);
      await pressButton("Âm lịch", "radio");
      await typeBirthDate("1/1/1968");
    });

    test("preselects 30 January", () => {
      expect(screen.getByRole("radio", { name: /30\/1\/1968/ })).toBeChecked();
    });

    test("stores 29 January when the user chooses it", async () => {
      await pressButton(/29\/1\/1968/, "radio");
      await pressButton("Lưu");

      expect(await readStoredRecords("profile:")).toMatchObject([{ birthDate: "1968-01-29" }]);
    });
  });
});

describe("the UTC offset", () => {
  test("is recomputed when the city changes", async () => {
    await openStoredProfile({ ...SAIGON, birthDate: "1970-06-15" });

    await chooseCity("Hà Nội");

    expect(screen.getByText("UTC+7 (tự động)", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each([
    ["an ambiguous", "2021-11-07", "01:30"],
    ["a nonexistent", "2021-03-14", "02:30"],
  ])("must be chosen before %s time is saved", async (_, birthDate, birthTime) => {
    await openStoredProfile({ ...SAN_JOSE, birthDate });
    await enterTime("Giờ sinh", birthTime);

    await pressButton("Lưu");

    expect(screen.getByText("Hãy chọn một trong hai múi giờ.")).toBeOnTheScreen();
    expect(await readStoredRecords("profile:")).not.toMatchObject([{ birthTime }]);
  });

  test.each([
    ["an ambiguous time", AMBIGUOUS_BIRTH, "UTC-8", -480],
    ["a Vietnamese birth in 1950", { birthDate: "1950-06-15" }, "UTC+7", 420],
  ])("is stored as chosen for %s", async (_, birth, optionName, utcOffsetOverrideMinutes) => {
    await openStoredProfile(birth);

    await pressButton(optionName, "radio");
    await pressButton("Lưu");

    expect(await readStoredRecords("profile:")).toMatchObject([{ utcOffsetOverrideMinutes }]);
  });

  test("can be overridden for a unique time", async () => {
    await openStoredProfile();

    await selectOption("Múi giờ lúc sinh", 480);
    await pressButton("Lưu");

    expect(await readStoredRecords("profile:")).toMatchObject([{ utcOffsetOverrideMinutes: 480 }]);
  });
});

describe("back navigation", () => {
  test("requests no confirmation when nothing has changed", async () => {
    await openStoredProfile();

    await pressButton("Quay lại");

    expect(screen).toHavePathname("/profiles");
  });

  describe("with unsaved changes", () => {
    beforeEach(async () => {
      await openStoredProfile();
      await typeText("Tên", "Minh Quân");
      await pressButton("Quay lại");
    });

    test("keeps the form when the user cancels", async () => {
      await pressButton("Hủy");

      expect(screen.getByLabelText("Tên")).toHaveDisplayValue("Minh Quân");
    });

    test("returns to the unchanged list when the user discards them", async () => {
      await pressButton("Bỏ thay đổi");

      expect(screen).toHavePathname("/profiles");
      expect(screen.getByText("Minh")).toBeOnTheScreen();
    });
  });
});
