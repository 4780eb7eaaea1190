import { createNameSearch, findNameError, getNameInitial } from "./profileName";

describe("findNameError", () => {
  test.each([
    ["an empty name", "", "required"],
    ["white space", " \t\u3000", "required"],
    ["one character", "A", null],
    ["40 characters between spaces", ` ${"a".repeat(40)} `, null],
    ["40 decomposed letters", "ễ".normalize("NFD").repeat(40), null],
    ["40 surrogate pairs", "𡨸".repeat(40), null],
    ["41 characters", "a".repeat(41), "tooLong"],
  ])("validates %s", (_, name, expectedError) => {
    expect(findNameError(name)).toBe(expectedError);
  });
});

describe("getNameInitial", () => {
  test.each([
    ["Nguyễn Thị Lan", "L"],
    ["bé ánh", "Á"],
    ["Mẹ (1962)", "M"],
    ["王小明", "王"],
    ["𡨸喃", "𡨸"],
  ])("gives %p the initial %p", (name, expectedInitial) => {
    expect(getNameInitial(name)).toBe(expectedInitial);
  });
});

describe("createNameSearch", () => {
  test("ignores case and diacritics", () => {
    expect(createNameSearch([{ name: "Trần Đức" }, { name: "Lan" }])(" DUC")).toEqual([{ name: "Trần Đức" }]);
  });
});
