import { createHash } from "node:crypto";

import type { GetRandomBytes } from "@/lib/random/randomDraws";

/** Returns a reproducible stream of uniform bytes: SHA-256 of `seed` in counter mode. */
export function createSeededRandomBytes(seed: number): GetRandomBytes {
  const bufferedBytes: number[] = [];
  let blockIndex = 0;
  return (byteCount) => {
    while (bufferedBytes.length < byteCount) {
      bufferedBytes.push(...createHash("sha256").update(`${seed}:${blockIndex++}`).digest());
    }
    return Uint8Array.from(bufferedBytes.splice(0, byteCount));
  };
}

/** Returns `bytes` in order, and throws when they are exhausted. */
export function createScriptedRandomBytes(bytes: readonly number[]): GetRandomBytes {
  const remainingBytes = [...bytes];
  return (byteCount) => {
    if (byteCount > remainingBytes.length) {
      throw new Error(`byteCount ${byteCount} exceeds the ${remainingBytes.length} scripted bytes that remain`);
    }
    return Uint8Array.from(remainingBytes.splice(0, byteCount));
  };
}
