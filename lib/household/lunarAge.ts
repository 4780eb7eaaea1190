/** The published tables of Kim Lâu, Hoang Ốc, the yearly star and hạn start at this lunar age. */
export const MIN_RULE_LUNAR_AGE = 10;

/** Returns the lunar age (tuổi mụ): 1 in the lunar year of birth, and one more at each Tết. */
export function computeLunarAge(birthLunarYear: number, targetLunarYear: number): number {
  return targetLunarYear - birthLunarYear + 1;
}
