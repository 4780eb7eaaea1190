import type { SpreadPositionId } from "@/lib/tarot/celticCross";

/** The proportions of the images in assets/tarot/. */
const CARD_HEIGHT_RATIO = 800 / 456;
const CARD_RADIUS_RATIO = 0.06;

export function getCardShape(width: number): { width: number; height: number; borderRadius: number } {
  return { width, height: width * CARD_HEIGHT_RATIO, borderRadius: width * CARD_RADIUS_RATIO };
}

// Lengths are in points on a screen 320 wide. A wider screen multiplies all of them by one scale.
export const BOARD_WIDTH = 288;
export const CARD_WIDTH = 56;
const CARD_HEIGHT = getCardShape(CARD_WIDTH).height;
const CARD_GAP = 5;
export const BOARD_HEIGHT = 4 * CARD_HEIGHT + 3 * CARD_GAP;

const MIN_TOUCH_SIZE = 44;

/** The touch target of one position. The card is drawn at its centre. */
interface Slot {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The crossing card covers the middle of the first card, whose target therefore extends past both of its ends. */
const COVERED_SLOT_HEIGHT = CARD_WIDTH + 2 * MIN_TOUCH_SIZE;

const ARM_OFFSET_X = (CARD_HEIGHT + CARD_WIDTH) / 2 + CARD_GAP;
const ARM_OFFSET_Y = (COVERED_SLOT_HEIGHT + CARD_HEIGHT) / 2;

/** `offsetX` and `offsetY` are measured from the centre of the cross to the centre of the slot. */
function createCrossSlot(offsetX: number, offsetY: number, width = CARD_WIDTH, height = CARD_HEIGHT): Slot {
  const centerX = CARD_WIDTH / 2 + ARM_OFFSET_X + offsetX;
  const centerY = BOARD_HEIGHT / 2 + offsetY;
  return { left: centerX - width / 2, top: centerY - height / 2, width, height };
}

/** `rowIndex` is 0..3 from the top of the column at the right. */
function createStaffSlot(rowIndex: number): Slot {
  return {
    left: BOARD_WIDTH - CARD_WIDTH,
    top: rowIndex * (CARD_HEIGHT + CARD_GAP),
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
  };
}

const SLOTS: Record<SpreadPositionId, Slot> = {
  present: createCrossSlot(0, 0, CARD_WIDTH, COVERED_SLOT_HEIGHT),
  obstacle: createCrossSlot(0, 0, CARD_HEIGHT, CARD_WIDTH),
  aim: createCrossSlot(0, -ARM_OFFSET_Y),
  foundation: createCrossSlot(0, ARM_OFFSET_Y),
  recentPast: createCrossSlot(-ARM_OFFSET_X, 0),
  nearFuture: createCrossSlot(ARM_OFFSET_X, 0),
  self: createStaffSlot(3),
  environment: createStaffSlot(2),
  hopesAndFears: createStaffSlot(1),
  outcome: createStaffSlot(0),
};

export function getSlot(positionId: SpreadPositionId, scale: number): Slot {
  const { left, top, width, height } = SLOTS[positionId];
  return { left: left * scale, top: top * scale, width: width * scale, height: height * scale };
}
