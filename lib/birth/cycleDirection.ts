import { getPolarity } from "@/lib/calendar/polarity";

import type { Gender } from "./birthData";

/** 1 is forward (thuận), toward higher branch indexes; −1 is backward (nghịch). */
export type CycleDirection = 1 | -1;

/** Decade cycles and luck pillars run forward for a male of a yang year or a female of a yin year. */
export function getCycleDirection(yearStem: number, gender: Gender): CycleDirection {
  const forwardGender = getPolarity(yearStem) === "yang" ? "male" : "female";
  return gender === forwardGender ? 1 : -1;
}
