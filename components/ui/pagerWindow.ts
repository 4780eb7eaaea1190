/** The native pager's children are a fixed row of slots: a window onto consecutive pages. */
const MAX_SLOT_COUNT = 61;
const MIDDLE_SLOT = (MAX_SLOT_COUNT - 1) / 2;

/** How far from the middle the selection may rest. The other 20 slots absorb swipes made without a pause. */
const MAX_SLOT_DRIFT = 10;

export function getSlotCount(pageCount: number): number {
  return Math.min(MAX_SLOT_COUNT, pageCount);
}

/** Returns the slot nearest the middle for `pageIndex` that leaves no slot outside 0..pageCount − 1. */
export function getCentredSlot(pageIndex: number, pageCount: number): number {
  const slotCount = getSlotCount(pageCount);
  const firstPageIndex = Math.max(0, Math.min(pageIndex - MIDDLE_SLOT, pageCount - slotCount));
  return pageIndex - firstPageIndex;
}

/** Returns the slot to which `pageIndex` must move from `visibleSlot`, or null when it can stay. */
export function findRecentringSlot(pageIndex: number, pageCount: number, visibleSlot: number): number | null {
  const centredSlot = getCentredSlot(pageIndex, pageCount);
  const firstPageIndex = pageIndex - visibleSlot;
  const isWindowInRange = firstPageIndex >= 0 && firstPageIndex + getSlotCount(pageCount) <= pageCount;
  const isNearMiddle = Math.abs(visibleSlot - MIDDLE_SLOT) <= MAX_SLOT_DRIFT;
  return visibleSlot === centredSlot || (isWindowInRange && isNearMiddle) ? null : centredSlot;
}
