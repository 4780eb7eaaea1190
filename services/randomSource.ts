import { getRandomBytes, randomUUID } from "expo-crypto";

export interface RandomSource {
  /** `byteCount` is 0..1024. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  createUuid: () => string;
}

export const secureRandomSource: RandomSource = { getRandomBytes, createUuid: randomUUID };
