export interface WeightedStem {
  stem: number;
  points: number;
}

/** Indexed by branch. Each branch divides 8 points among its stems. */
// prettier-ignore
const HIDDEN_STEMS: readonly (readonly WeightedStem[])[] = [
  [{ stem: 9, points: 8 }],
  [{ stem: 5, points: 5 }, { stem: 9, points: 2 }, { stem: 7, points: 1 }],
  [{ stem: 0, points: 5 }, { stem: 2, points: 2 }, { stem: 4, points: 1 }],
  [{ stem: 1, points: 8 }],
  [{ stem: 4, points: 5 }, { stem: 1, points: 2 }, { stem: 9, points: 1 }],
  [{ stem: 2, points: 5 }, { stem: 6, points: 1 }, { stem: 4, points: 2 }],
  [{ stem: 3, points: 5 }, { stem: 5, points: 3 }],
  [{ stem: 5, points: 5 }, { stem: 3, points: 2 }, { stem: 1, points: 1 }],
  [{ stem: 6, points: 5 }, { stem: 8, points: 2 }, { stem: 4, points: 1 }],
  [{ stem: 7, points: 8 }],
  [{ stem: 4, points: 5 }, { stem: 7, points: 2 }, { stem: 3, points: 1 }],
  [{ stem: 8, points: 5 }, { stem: 0, points: 3 }],
];

/** Returns the hidden stems (tàng can) of `branch`, the main stem first. */
export function getHiddenStems(branch: number): readonly WeightedStem[] {
  return HIDDEN_STEMS[branch];
}
