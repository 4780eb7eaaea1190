import { z } from "zod/v3";

import { MAX_OFFSET_MINUTES, MIN_OFFSET_MINUTES } from "@/lib/birth/birthTime";
import { isLineValue, LINE_COUNT, type LineValue } from "@/lib/iching/lines";
import { type DealtCard, SPREAD_POSITION_IDS } from "@/lib/tarot/celticCross";
import { TAROT_CARD_IDS } from "@/lib/tarot/deck";

import { createCollectionStore } from "./storage/collectionStore";

/** The random outcome of a reading. It holds no text, so a reading reopens in the current language. */
export type ReadingResult =
  { kind: "iching"; payload: { lines: LineValue[] } } | { kind: "tarot"; payload: { cards: DealtCard[] } };

export type Reading<Result extends ReadingResult = ReadingResult> = Result & {
  id: string;
  /** The ISO 8601 instant, in UTC, of the cast or shuffle. */
  createdAt: string;
  /** The device's offset at `createdAt`, so that travel or a DST change does not shift the displayed time. */
  utcOffsetMinutes: number;
  question: string | null;
  note: string | null;
};

const linesSchema = z.array(z.custom<LineValue>(isLineValue)).length(LINE_COUNT);

const cardSchema = z.object({
  index: z.number().int().min(0).lt(TAROT_CARD_IDS.length),
  reversed: z.boolean(),
  position: z.number(),
});

const cardsSchema = z
  .array(cardSchema)
  .length(SPREAD_POSITION_IDS.length)
  .refine((cards) => cards.every((card, position) => card.position === position))
  .refine((cards) => new Set(cards.map((card) => card.index)).size === cards.length);

const baseSchema = z.object({
  id: z.string().min(1),
  createdAt: z.string().datetime({ precision: 3 }),
  utcOffsetMinutes: z.number().min(MIN_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES),
  question: z.string().nullable(),
  note: z.string().nullable(),
});

const readingSchema = z.discriminatedUnion("kind", [
  baseSchema.extend({ kind: z.literal("iching"), payload: z.object({ lines: linesSchema }) }),
  baseSchema.extend({ kind: z.literal("tarot"), payload: z.object({ cards: cardsSchema }) }),
]);

/** The schema fixes the precision of `createdAt`, so string order is time order and no date is parsed. */
function compareNewestFirst(first: Reading, second: Reading): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt > second.createdAt ? -1 : 1;
}

/** Saved readings, newest first. They are read when the history opens or a reading is saved, not at startup. */
export const useReadingStore = createCollectionStore<Reading>(
  { name: "reading", version: 1, schema: readingSchema },
  compareNewestFirst,
);
