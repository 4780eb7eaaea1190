import { readdirSync } from "node:fs";
import path from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { renderApp } from "@/tests/support/renderApp";
import { seedRecord } from "@/tests/support/storage";

/** Returns a list that receives the path of each JSON file in `directory` when it is first evaluated. */
function recordEvaluatedFiles(directory) {
  const evaluatedFiles = [];
  for (const filePath of readdirSync(directory, { recursive: true }).filter((name) => name.endsWith(".json"))) {
    const modulePath = path.resolve(directory, filePath);
    jest.doMock(modulePath, () => {
      evaluatedFiles.push(filePath);
      return jest.requireActual(modulePath);
    });
  }
  return evaluatedFiles;
}

const evaluatedLocales = recordEvaluatedFiles("locales");
const evaluatedTables = recordEvaluatedFiles("data/generated");

test("opening Today evaluates only its own locale files, in the stored language", async () => {
  await renderApp("/", { language: "en" });
  expect(evaluatedLocales.toSorted()).toEqual(["en/almanac.json", "en/common.json", "en/events.json"]);
});

test("opening Today evaluates no generated table except calendarEvents.json", async () => {
  await renderApp("/", { language: "en" });
  expect(evaluatedTables.toSorted()).toEqual(["calendarEvents.json"]);
});

test("opening Today reads no saved reading", async () => {
  await seedRecord("reading:1", {});
  await renderApp("/", { language: "en" });
  expect(AsyncStorage.multiGet.mock.calls.flat(2)).not.toContain("reading:1");
});
