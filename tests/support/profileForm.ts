import { enterTime, openField, pressText, selectOption, typeText } from "./userActions";

export async function typeBirthDate(dayMonthYear) {
  const [day, month, year] = dayMonthYear.split("/");
  await typeText("Ngày", day);
  await typeText("Tháng", month);
  await typeText("Năm", year);
}

export async function searchCity(query) {
  await openField("Nơi sinh");
  await typeText("Tìm thành phố, tỉnh hoặc nước", query);
}

export async function chooseCity(cityName) {
  await searchCity(cityName);
  await pressText(cityName);
}

/** Enters a valid profile named Lan in the open editor. */
export async function fillProfileForm() {
  await typeText("Tên", " Lan ");
  await selectOption("Giới tính", "female");
  await chooseCity("TP. Hồ Chí Minh");
  await typeBirthDate("15/6/1970");
  await enterTime("Giờ sinh", "10:05");
}
