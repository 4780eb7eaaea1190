import { createRange } from "@/lib/math/range";
import { createScriptedRandomBytes, createSeededRandomBytes } from "@/tests/support/randomBytes";

import { drawBoolean, drawInteger, drawSample } from "./randomDraws";

const ALL_BYTES = createRange(0, 255);

describe("drawInteger", () => {
  test.each([
    [1, 256],
    [2, 128],
    [69, 3],
    [78, 3],
    [129, 1],
    [256, 1],
  ])("gives each of %i results from exactly %i byte values", (valueCount, bytesPerResult) => {
    const getRandomBytes = createScriptedRandomBytes([...ALL_BYTES].reverse());
    const resultCounts = new Array(valueCount).fill(0);

    for (let drawIndex = 0; drawIndex < valueCount * bytesPerResult; drawIndex++) {
      resultCounts[drawInteger(valueCount, getRandomBytes)]++;
    }

    expect(resultCounts).toEqual(new Array(valueCount).fill(bytesPerResult));
    expect(() => getRandomBytes(1)).toThrow("0 scripted bytes");
  });

  test("accepts the last byte below a whole multiple of valueCount", () => {
    expect(drawInteger(78, createScriptedRandomBytes([233]))).toBe(77);
  });

  test("draws again for bytes that would bias the result", () => {
    expect(drawInteger(78, createScriptedRandomBytes([234, 255, 5]))).toBe(5);
  });

  test.each([0, -1, 257, 2.5, NaN])("throws RangeError for valueCount %p", (valueCount) => {
    expect(() => drawInteger(valueCount, createSeededRandomBytes(1))).toThrow(RangeError);
  });
});

describe("drawBoolean", () => {
  test("returns true for half of the byte values", () => {
    const trueBytes = ALL_BYTES.filter((byte) => drawBoolean(createScriptedRandomBytes([byte])));

    expect(trueBytes).toHaveLength(128);
  });
});

describe("drawSample", () => {
  test("gives each ordered sample from exactly one sequence of draws", () => {
    const byteSequences = [0, 1, 2].flatMap((firstByte) => [0, 1].map((secondByte) => [firstByte, secondByte]));

    const samples = byteSequences.map((bytes) =>
      drawSample(["a", "b", "c"], 2, createScriptedRandomBytes(bytes)).join(""),
    );

    expect(samples.sort()).toEqual(["ab", "ac", "ba", "bc", "ca", "cb"]);
  });

  test("does not mutate items", () => {
    const items = ["a", "b", "c"];

    drawSample(items, 2, createScriptedRandomBytes([2, 1]));

    expect(items).toEqual(["a", "b", "c"]);
  });

  test("throws when sampleSize exceeds the item count", () => {
    expect(() => drawSample(["a"], 2, createSeededRandomBytes(1))).toThrow(
      "sampleSize must be at most items.length (1); received 2",
    );
  });
});
