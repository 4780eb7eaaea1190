import { buildProfile } from "./profiles";

export const BIRTH_YEAR_LABEL = "Năm sinh âm lịch";

/** Born before Tết, so the lunar birth year is Kỷ Tỵ, 1989. */
export const AN_PROFILE = buildProfile({ name: "An", birthDate: "1990-01-20" });
