import { randomUUID } from "node:crypto";

import { NativePager } from "@/services/NativePager";

import { createSeededRandomBytes } from "./randomBytes";

/** The default `Services` of a screen test: Jest's fake clock in UTC+7, and seeded randomness. */
export function createTestServices() {
  return {
    clock: { getNowMillis: () => Date.now(), getUtcOffsetMinutes: () => 420 },
    randomSource: { getRandomBytes: createSeededRandomBytes(1), createUuid: randomUUID },
    Pager: NativePager,
  };
}
