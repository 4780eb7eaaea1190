import { hashText } from "./hash";

test.each([
  ["", "811c9dc5"],
  ["a", "e40c292c"],
  ["foobar", "bf9cf968"],
])("hashText matches the FNV-1a test vector for %j", (text, expected) => {
  expect(hashText(text)).toBe(expected);
});
