/** Returns `byteCount` independent, uniformly distributed bytes. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

const BYTE_VALUE_COUNT = 256;

/**
 * Returns a uniformly distributed integer in 0..`valueCount` - 1, for a `valueCount` in 1..256.
 *
 * `byte % valueCount` alone favours the low results unless `valueCount` divides 256, so a byte past the last whole
 * multiple of `valueCount` is rejected and drawn again.
 */
export function drawInteger(valueCount: number, getRandomBytes: GetRandomBytes): number {
  if (!Number.isInteger(valueCount) || valueCount < 1 || valueCount > BYTE_VALUE_COUNT) {
    throw new RangeError(`valueCount must be an integer in 1..${BYTE_VALUE_COUNT}; received ${valueCount}`);
  }
  const rejectionThreshold = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % valueCount);
  let byte: number;
  do {
    byte = getRandomBytes(1)[0];
  } while (byte >= rejectionThreshold);
  return byte % valueCount;
}

/** Returns `true` with probability 1/2. */
export function drawBoolean(getRandomBytes: GetRandomBytes): boolean {
  return drawInteger(2, getRandomBytes) === 1;
}

/** Returns `sampleSize` of `items` without replacement, with every ordering equally likely (partial Fisher-Yates). */
export function drawSample<Item>(items: readonly Item[], sampleSize: number, getRandomBytes: GetRandomBytes): Item[] {
  if (sampleSize > items.length) {
    throw new RangeError(`sampleSize must be at most items.length (${items.length}); received ${sampleSize}`);
  }
  const shuffled = [...items];
  for (let index = 0; index < sampleSize; index++) {
    const swapIndex = index + drawInteger(shuffled.length - index, getRandomBytes);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled.slice(0, sampleSize);
}
