import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Modal, ScrollView } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { DURATIONS_MS } from "@/constants/layout";
import { LanguageProvider } from "@/providers/LanguageProvider";

import { BottomSheet } from "./BottomSheet";
import { List } from "./List";
import { Notice } from "./Notice";
import { OptionPicker } from "./OptionPicker";
import { Text } from "./Text";
import { TextField } from "./TextField";

// The router's test library would replace Reanimated with a mock whose animations cannot be cancelled.
jest.mock("expo-router", () => ({ useNavigation: () => ({ addListener: jest.fn() }) }));

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <LanguageProvider>{children}</LanguageProvider>
    </SafeAreaInsetsContext>
  );
}

async function advanceTime(millis) {
  await act(() => jest.advanceTimersByTimeAsync(millis));
}

/** Renders `element`, and waits for the icon font and the opening animation. */
async function renderElement(element) {
  render(element, { wrapper: Providers });
  await advanceTime(DURATIONS_MS.sheet);
}

beforeEach(() => jest.useFakeTimers());

describe("List", () => {
  function createList(data, filterKey) {
    return <List data={data} filterKey={filterKey} renderItem={({ item }) => <Text>{item}</Text>} />;
  }

  test("ignores a late layout event of a removed row", async () => {
    await renderElement(createList(["a", "b", "c"]));
    const { onLayout } = screen.root.find((node) => node.type === "View" && node.props.index === 2).props;

    screen.rerender(createList(["a"]));

    expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 48 } } })).not.toThrow();
  });

  test("scrolls to the top when filterKey changes", async () => {
    await renderElement(createList(["a", "b"], ""));
    ScrollView.prototype.scrollTo.mockClear();

    screen.rerender(createList(["b"], "b"));

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
  });
});

describe("BottomSheet", () => {
  test("dismisses the keyboard when it opens", async () => {
    const dismissSpy = jest.spyOn(Keyboard, "dismiss");
    await renderElement(<BottomSheet title="Title" onClose={jest.fn()} />);
    expect(dismissSpy).toHaveBeenCalled();
  });

  test("calls onClose once when the back button is pressed twice", async () => {
    const onClose = jest.fn();
    await renderElement(<BottomSheet title="Title" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    await advanceTime(DURATIONS_MS.fade / 2);
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    await advanceTime(DURATIONS_MS.fade * 2);

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test.each([-1, 1])("OptionPicker ignores the out-of-range index %i", async (index) => {
  const onChange = jest.fn();
  await renderElement(<OptionPicker label="Day" options={[{ value: 1, label: "1" }]} value={1} onChange={onChange} />);
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", null, index);
  expect(onChange).not.toHaveBeenCalled();
});

describe("screen reader announcements", () => {
  test("include a field's error", async () => {
    await renderElement(<TextField label="Name" error="Required" />);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Required"]]);
  });

  test("include an error notice", async () => {
    await renderElement(<Notice kind="error" message="Not saved" />);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Not saved"]]);
  });

  test("exclude an informational notice", async () => {
    await renderElement(<Notice message="Stored on this phone" />);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
