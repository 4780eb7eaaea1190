import type { CycleDirection } from "@/lib/birth/cycleDirection";

import { BRANCH, wrapBranch } from "./branches";

type MonthStars = Record<"taPhu" | "huuBat" | "thienHinh" | "thienRieu" | "thienY" | "thienGiai" | "diaGiai", number>;
type HourStars = Record<"vanXuong" | "vanKhuc" | "diaKhong" | "diaKiep" | "thaiPhu" | "phongCao", number>;
type DayStars = Record<"tamThai" | "batToa" | "anQuang" | "thienQuy", number>;
type FireStars = Record<"hoaTinh" | "linhTinh", number>;

/** The branches at the Tý hour, indexed by `yearBranch % 4`. */
const FIRE_STAR_START_BRANCHES = {
  hoaTinh: [BRANCH.tiger, BRANCH.cat, BRANCH.buffalo, BRANCH.rooster],
  linhTinh: [BRANCH.dog, BRANCH.dog, BRANCH.cat, BRANCH.dog],
};

/** Each star is at the named branch in month 1 and moves one palace a month: in month 3, Tả Phù is at Ngọ. */
export function placeMonthStars(month: number): MonthStars {
  const monthIndex = month - 1;
  return {
    taPhu: wrapBranch(BRANCH.dragon + monthIndex),
    huuBat: wrapBranch(BRANCH.dog - monthIndex),
    thienHinh: wrapBranch(BRANCH.rooster + monthIndex),
    thienRieu: wrapBranch(BRANCH.buffalo + monthIndex),
    thienY: wrapBranch(BRANCH.buffalo + monthIndex),
    thienGiai: wrapBranch(BRANCH.monkey + monthIndex),
    diaGiai: wrapBranch(BRANCH.goat + monthIndex),
  };
}

/** Each star is at the named branch at the Tý hour and moves one palace per two-hour period. */
export function placeHourStars(hourBranch: number): HourStars {
  return {
    vanXuong: wrapBranch(BRANCH.dog - hourBranch),
    vanKhuc: wrapBranch(BRANCH.dragon + hourBranch),
    diaKhong: wrapBranch(BRANCH.pig - hourBranch),
    diaKiep: wrapBranch(BRANCH.pig + hourBranch),
    thaiPhu: wrapBranch(BRANCH.horse + hourBranch),
    phongCao: wrapBranch(BRANCH.tiger + hourBranch),
  };
}

/** Each star counts the days from a month or hour star. Ân Quang and Thiên Quý then step back one palace. */
export function placeDayStars(lunarDay: number, monthStars: MonthStars, hourStars: HourStars): DayStars {
  const dayIndex = lunarDay - 1;
  return {
    tamThai: wrapBranch(monthStars.taPhu + dayIndex),
    batToa: wrapBranch(monthStars.huuBat - dayIndex),
    anQuang: wrapBranch(hourStars.vanXuong + (dayIndex - 1)),
    thienQuy: wrapBranch(hourStars.vanKhuc - (dayIndex - 1)),
  };
}

/** In the Vietnamese school, Hỏa Tinh counts the hours along `direction` and Linh Tinh against it. */
export function placeFireStars(yearBranch: number, hourBranch: number, direction: CycleDirection): FireStars {
  const trineIndex = yearBranch % 4;
  return {
    hoaTinh: wrapBranch(FIRE_STAR_START_BRANCHES.hoaTinh[trineIndex] + direction * hourBranch),
    linhTinh: wrapBranch(FIRE_STAR_START_BRANCHES.linhTinh[trineIndex] - direction * hourBranch),
  };
}
