import path from "node:path";
import { createContext, runInContext } from "node:vm";

import { buildSync } from "esbuild";

const RUNTIME_DIRECTORY = path.resolve("node_modules/expo-widgets/bundle");

/** The substitutions of expo-widgets' own Metro configuration. */
const STUB_FILE_NAMES = {
  expo: "expo-stub.ts",
  "expo-modules-core": "expo-modules-core-stub.ts",
  react: "react-stub.ts",
  "react/jsx-runtime": "jsx-runtime-stub.ts",
  "react-native": "react-native-stub.ts",
};

/** Bundles one file of the runtime, evaluates it in `context` and returns its exports. */
function loadRuntimeModule(fileName, context) {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(RUNTIME_DIRECTORY, fileName)],
    bundle: true,
    write: false,
    format: "cjs",
    jsx: "automatic",
    tsconfigRaw: {},
    external: [...Object.keys(STUB_FILE_NAMES), "react-native-worklets", "react-native-reanimated"],
    define: { __DEV__: "false" },
  });
  return runInContext(`((module) => {${outputFiles[0].text}\nreturn module.exports;})({})`, context);
}

/**
 * Evaluates a compiled layout as the widget extension does: in a separate context that has only expo-widgets' runtime.
 * Returns a function from props and environment to the tree of SwiftUI nodes.
 */
export function createLayoutRenderer(layoutSource) {
  const stubs = {};
  const context = createContext({ require: (moduleName) => stubs[moduleName] ?? {} });
  for (const [moduleName, fileName] of Object.entries(STUB_FILE_NAMES)) {
    stubs[moduleName] = loadRuntimeModule(fileName, context);
  }
  loadRuntimeModule("index.ts", context);
  context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
  return context.__expoWidgetRender;
}
