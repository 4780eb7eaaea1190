import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";

import { advanceTime } from "./renderApp";

const DONE_LABEL = /^(Xong|Done|完成)$/;

/** Navigates the running app to `url`, as a deep link does. */
export async function openUrl(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressText(text) {
  await pressElement(screen.getByText(text));
}

/** Presses the last control named `name`, which is the one in the topmost sheet if several match. */
export async function pressButton(name, role = "button") {
  await pressElement(screen.getAllByRole(role, { name }).at(-1));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await advanceTime();
}

/** Presses a `ButtonField`, whose accessible name is its label followed by its value. */
export async function openField(label) {
  await pressElement(screen.getAllByLabelText(`${label}: `, { exact: false }).at(-1));
}

/** Selects the option that has `value` in the mounted picker named `label`. */
async function setPickerValue(label, value) {
  const picker = screen.UNSAFE_getAllByType(Picker).findLast((node) => node.props.accessibilityLabel === label);
  const index = picker.props.children.findIndex((item) => item.props.value === value);
  fireEvent(picker, "valueChange", value, index);
  await advanceTime();
}

/** Chooses `value` in a `SelectField`. */
export async function selectOption(label, value) {
  if (Platform.OS === "ios") await openField(label);
  await setPickerValue(label, value);
  if (Platform.OS === "ios") await pressButton(DONE_LABEL);
}

/** Sets the pickers of the open `PickerSheet`, given as `{ label: value }`, and confirms. */
export async function confirmPickers(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await setPickerValue(label, value);
  await pressButton(DONE_LABEL);
}

/** Confirms `YYYY-MM-DD` in the open date sheet, in Vietnamese. */
async function confirmDate(date) {
  const [year, month, day] = date.split("-").map(Number);
  await confirmPickers({ Năm: year, Tháng: month, Ngày: day });
}

export async function enterDate(label, date) {
  await openField(label);
  await confirmDate(date);
}

export async function enterTime(label, time) {
  const [hour, minute] = time.split(":").map(Number);
  await openField(label);
  await confirmPickers({ Giờ: hour, Phút: minute });
}
