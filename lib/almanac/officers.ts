import { wrapIndex } from "@/lib/math/wrapIndex";

import { createActivityEffect, type ActivityEffect } from "./activities";
import type { Rating } from "./rating";

const OFFICER_ROWS = [
  {
    id: "kien",
    rating: "good",
    favours: ["travel", "opening", "wedding", "takingOffice"],
    avoids: ["groundbreaking", "roofing", "burial"],
  },
  { id: "tru", rating: "neutral", favours: ["medical", "worship", "groundbreaking"], avoids: [] },
  {
    id: "man",
    rating: "good",
    favours: ["travel", "wealth", "purchase", "worship"],
    avoids: ["takingOffice", "medical", "lawsuit"],
  },
  { id: "binh", rating: "good", favours: ["all"], avoids: [] },
  {
    id: "dinh",
    rating: "good",
    favours: ["contract", "wealth", "study", "groundbreaking", "wedding"],
    avoids: ["lawsuit", "travel", "medical"],
  },
  {
    id: "chap",
    rating: "neutral",
    favours: ["contract", "groundbreaking", "medical"],
    avoids: ["movingIn", "travel", "opening"],
  },
  { id: "pha", rating: "bad", favours: ["demolition", "medical"], avoids: ["all"] },
  { id: "nguy", rating: "bad", favours: ["worship"], avoids: ["all"] },
  {
    id: "thanh",
    rating: "good",
    favours: ["wedding", "opening", "travel", "contract", "purchase", "groundbreaking", "construction", "study"],
    avoids: ["lawsuit"],
  },
  {
    id: "thu",
    rating: "neutral",
    favours: ["takingOffice", "groundbreaking"],
    avoids: ["burial", "travel", "opening"],
  },
  {
    id: "khai",
    rating: "good",
    favours: ["travel", "groundbreaking", "construction", "study", "medical"],
    avoids: ["burial"],
  },
  { id: "be", rating: "bad", favours: [], avoids: ["takingOffice", "study"] },
] as const;

export type OfficerId = (typeof OFFICER_ROWS)[number]["id"];

export interface Officer extends ActivityEffect {
  id: OfficerId;
  rating: Rating;
}

/** The twelve day officers (trực), from Kiến to Bế. */
export const OFFICERS: readonly Officer[] = OFFICER_ROWS.map((row) => ({
  id: row.id,
  rating: row.rating,
  ...createActivityEffect(row),
}));

/**
 * Returns the index into `OFFICERS`. Kiến falls on the day that has the branch of the solar-term month, so the first
 * day of each such month repeats the previous day's officer.
 *
 * @param solarTermIndex The term in effect on the day, 0..23. Term 0 (Xuân Phân) is the second half of the Mão month.
 */
export function getOfficerIndex(dayBranch: number, solarTermIndex: number): number {
  const monthBranch = Math.floor((solarTermIndex + 7) / 2);
  return wrapIndex(dayBranch - monthBranch, OFFICERS.length);
}
