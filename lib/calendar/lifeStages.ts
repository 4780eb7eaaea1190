/** The twelve life stages (vòng Tràng Sinh), in order. Zi Wei places them as stars; BaZi assigns one to each branch. */
// prettier-ignore
export const LIFE_STAGE_IDS = [
  "trangSinh", "mocDuc", "quanDoi", "lamQuan", "deVuong", "suy", "benh", "tu", "mo", "tuyet", "thai", "duong",
] as const;
export type LifeStageId = (typeof LIFE_STAGE_IDS)[number];
