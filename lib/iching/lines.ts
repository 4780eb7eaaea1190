/** The sum of three coins: 6 is changing yin, 7 yang, 8 yin and 9 changing yang. */
export type LineValue = 6 | 7 | 8 | 9;

/** The six positions of a hexagram, bottom first. */
export const LINE_POSITION_IDS = ["first", "second", "third", "fourth", "fifth", "top"] as const;

export const LINE_COUNT = LINE_POSITION_IDS.length;

export function isLineValue(value: unknown): value is LineValue {
  return value === 6 || value === 7 || value === 8 || value === 9;
}

export function isYangLine(line: number): boolean {
  return line === 7 || line === 9;
}

export function isChangingLine(line: number): boolean {
  return line === 6 || line === 9;
}

const CHANGED_LINES: Record<LineValue, LineValue> = { 6: 7, 7: 7, 8: 8, 9: 8 };

/** Returns `lines` with each changing line replaced by the stable line of the opposite polarity. */
export function applyLineChanges(lines: readonly LineValue[]): LineValue[] {
  return lines.map((line) => CHANGED_LINES[line]);
}
