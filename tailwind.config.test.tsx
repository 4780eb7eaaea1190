import { execFileSync } from "node:child_process";

import { Platform, Pressable } from "react-native";
import { fireEvent, getWarnings, registerCSS, render, screen, setupAllComponents } from "react-native-css-interop/test";

// The other screen tests and the browser preview never run NativeWind's phone compiler or runtime. These tests do.
const CLI_ARGUMENTS = [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"];
const css = execFileSync(process.execPath, CLI_ARGUMENTS, {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: "utf8",
  stdio: "pipe",
});

function listClassNames() {
  const classNames = css.match(/(?<=^\.)\S+?(?=(:active)? )/gm).map((selector) => selector.replaceAll("\\", ""));
  // Tailwind also generates a class for words of the source such as "table", and those have no hyphen.
  return classNames.filter((className) => /[-:]/.test(className));
}

/** Returns the props that reach the native view while it is pressed. */
function getPressedViewProps(props) {
  render(<Pressable testID="view" {...props} />);
  fireEvent(screen.getByTestId("view"), "pressIn");
  return screen.toJSON().props;
}

setupAllComponents();
beforeEach(() => registerCSS(css, { inlineRem: 16 }));

test("each class of the app yields a style, no other prop and no warning", () => {
  const defaultPropNames = Object.keys(getPressedViewProps({ style: {} }));

  const invalidClassNames = listClassNames().filter((className) => {
    const props = getPressedViewProps({ className });
    const hasOtherProp = Object.keys(props).some((propName) => !defaultPropNames.includes(propName));
    return props.style === undefined || hasOtherProp || getWarnings().has(className);
  });

  expect(invalidClassNames).toEqual([]);
});

test("active:pressed dims and scales the view", () => {
  const scale = expect.closeTo(0.985, 1);
  expect(getPressedViewProps({ className: "active:pressed" }).style).toEqual({
    opacity: 0.75,
    transform: [{ scaleX: scale }, { scaleY: scale }],
  });
});

test("border-hairline sets only the colour", () => {
  expect(getPressedViewProps({ className: "border-hairline" }).style).toEqual({ borderColor: "#ffffff1a" });
});

test("style overrides className", () => {
  expect(getPressedViewProps({ className: "p-4", style: [{ padding: 1 }, false] }).style).toEqual({ padding: 1 });
});
