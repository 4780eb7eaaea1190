import { MASTER_NUMBERS, reduceTerms } from "@/lib/numerology/reduction";

import { formatEquations } from "./formatting";

test.each([
  [
    [8, 2, 11],
    ["8 + 2 + 11 = 21", "2 + 1 = 3"],
  ],
  [[1990], ["1 + 9 + 9 + 0 = 19", "1 + 9 = 10", "1 + 0 = 1"]],
  [[4, 7], ["4 + 7 = 11"]],
  [[22], ["22"]],
])("formatEquations writes the reduction of %j as %j", (terms, expected) => {
  expect(formatEquations(reduceTerms(terms, MASTER_NUMBERS))).toEqual(expected);
});
