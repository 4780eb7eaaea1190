const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "dev/e2e/**"];
const NON_PRODUCTION_FILES = [...TEST_FILES, "dev/**", "scripts/**", "benchmarks/**"];

/** From the top down. A layer may import only the layers after it. */
const LAYERS = ["dev", "app", "components", "hooks", "providers", "stores", "services", "lib", "data"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "ios", "android", "**/.expo"]),
  expoConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and each of them parses every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    // A `require` inside a function is how Metro defers the evaluation of a large table until its first use.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    ignores: NON_PRODUCTION_FILES,
    rules: {
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-imports": ["error", { patterns: ["**/dev", "**/dev/**"] }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]",
          message: "Hermes lacks this method.",
        },
      ],
      "import/no-restricted-paths": ["error", { zones: layerZones }],
    },
  },
  {
    files: ["lib/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\./|@/lib/|@/data/|luxon$)",
              allowTypeImports: true,
              message: "lib/ may import only lib/ and data/.",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Take the current time as a parameter." },
        { object: "Math", property: "random", message: "Take a RandomSource as a parameter." },
      ],
    },
  },
]);
