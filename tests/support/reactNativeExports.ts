/**
 * Each export of react-native is a getter that calls `require`, which Jest resolves again on every access.
 * Replaces each getter with one that calls the original once.
 */
export function cacheReactNativeExports() {
  const reactNative = jest.requireActual("react-native");
  for (const [exportName, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
    let value;
    if (get) Reflect.defineProperty(reactNative, exportName, { get: () => (value ??= get()) });
  }
}
