/**
 * Returns the number of steps in the count that Hoang Ốc and hạn share. Lunar age 10 is step 0; each further decade
 * adds one step, and so does each year within the decade. Age 43 is 3 + 3 = 6 steps.
 */
export function computeDecadeCount(lunarAge: number): number {
  return Math.floor(lunarAge / 10) - 1 + (lunarAge % 10);
}
