import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES_BY_EXTENSION = { ".kt": "kotlin", ".swift": "swift" };

const SOURCE_PATHS = ["modules", "plugins"]
  .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)))
  .filter((filePath) => path.extname(filePath) in LANGUAGES_BY_EXTENSION);

/** The parser recovers from an error with an `ERROR` node, or with an empty leaf in place of a missing token. */
function findErrorLineNumbers(node) {
  const children = node.children();
  const isError = node.kind() === "ERROR" || (children.length === 0 && node.text() === "");
  return isError ? [node.range().start.line + 1] : children.flatMap(findErrorLineNumbers);
}

// A grammar check finds no wrong identifier or type: only a native build does.
test.each(SOURCE_PATHS)("%s has no syntax error", (filePath) => {
  const tree = parse(LANGUAGES_BY_EXTENSION[path.extname(filePath)], readFileSync(filePath, "utf8"));
  expect(findErrorLineNumbers(tree.root())).toEqual([]);
});

test.each([
  ["swift", "func run() { print(1)\n"],
  ["swift", "func run() { print(1 }\n"],
  ["kotlin", "fun run() { print(1)\n"],
  ["kotlin", "fun run() { print(1 }\n"],
])("the %s grammar reports the unbalanced bracket in %j", (language, source) => {
  expect(findErrorLineNumbers(parse(language, source).root())).not.toEqual([]);
});
