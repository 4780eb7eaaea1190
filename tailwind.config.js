const plugin = require("tailwindcss/plugin");

const { COLORS } = require("./constants/colors");
const { RADII } = require("./constants/layout");

// NativeWind passes `scale()` to the native view as a malformed `transform` prop, but the two axes as a style.
const PRESSED_STYLE = { opacity: "0.75", transform: "scaleX(0.985) scaleY(0.985)" };

module.exports = {
  content: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    extend: {
      // On a phone NativeWind also defines `border-hairline` as a width, which would draw all four borders.
      borderWidth: { hairline: undefined },
      borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
  plugins: [plugin(({ addUtilities }) => addUtilities({ ".pressed": PRESSED_STYLE }))],
};
