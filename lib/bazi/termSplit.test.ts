import { buildBirthData } from "@/tests/support/birthData";

import { findTermSplit } from "./termSplit";

describe("findTermSplit", () => {
  test.each([
    ["Asia/Hanoi", "2024-02-04", "15:27", "before"],
    ["America/Los_Angeles", "2024-02-04", "00:27", "after"],
    ["Pacific/Honolulu", "2024-02-03", "22:27", "before"],
  ])("finds Lập Xuân in %s on %s at %s", (zoneId, birthDate, localTime, noonSide) => {
    const termSplit = findTermSplit(buildBirthData({ zoneId, birthDate, birthTime: null }));

    expect(termSplit).toMatchObject({ termId: "lapXuan", localTime, noonSide });
  });

  test.each([
    ["birthTime is known", "2024-02-04", "15:20"],
    ["the term starts on the next day", "2024-02-03", null],
    ["the day's term is not sectional", "2024-02-19", null],
  ])("returns null when %s", (_condition, birthDate, birthTime) => {
    expect(findTermSplit(buildBirthData({ birthDate, birthTime }))).toBeNull();
  });
});
