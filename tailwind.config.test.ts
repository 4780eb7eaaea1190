import { execFileSync } from "node:child_process";

import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

/** Returns the CSS of the app's classes, as NativeWind generates it for a phone. */
function compileNativeCss() {
  const cliArguments = [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"];
  return execFileSync(process.execPath, cliArguments, {
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

const css = compileNativeCss();

test("each class compiles to a React Native style without a warning or a CSS variable", () => {
  // Tailwind also generates a class for words of the source such as "table", and those have no hyphen.
  const rules = Object.entries(cssToReactNativeRuntime(css).rules).filter(([name]) => /[-:]/.test(name));

  expect(rules.length).toBeGreaterThan(100);
  expect(rules.filter(([, rule]) => rule.warnings || rule.variables)).toEqual([]);
});

test("no token shares its class name with one of NativeWind's phone-only utilities", () => {
  const selectors = css.match(/^\.\S+/gm);
  expect(selectors.filter((selector, index) => selectors.indexOf(selector) !== index)).toEqual([]);
});
