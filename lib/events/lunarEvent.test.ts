import { createBlankEvent, findTitleError } from "./lunarEvent";

test.each([
  ["a blank title", " \n ", "required"],
  ["60 characters", "a".repeat(60), null],
  ["61 characters", "a".repeat(61), "tooLong"],
  ["60 decomposed letters between spaces", ` ${"ỗ".normalize("NFD").repeat(60)} `, null],
  ["60 surrogate pairs", "𠀀".repeat(60), null],
])("findTitleError checks %s", (_, title, expectedError) => {
  expect(findTitleError(title)).toBe(expectedError);
});

test("createBlankEvent uses the base month for a date in a leap month", () => {
  expect(createBlankEvent("id", "2028-07-02")).toMatchObject({ month: 5, day: 10 });
});
