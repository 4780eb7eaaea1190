import castRecord from "@/tests/fixtures/storage/ichingReading.v1.json";
import spreadRecord from "@/tests/fixtures/storage/tarotReading.v1.json";

/** Hexagram 3 changing to 45 at lines 1 and 4, with a question and a note. */
export const SAVED_CAST = castRecord.data;

/** Newer than `SAVED_CAST`. The Star is at the centre, crossed by the reversed Ten of Wands. */
export const SAVED_SPREAD = spreadRecord.data;
