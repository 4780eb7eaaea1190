/**
 * A loader for each namespace in each language. Metro evaluates a JSON module on its first `require`, so a screen
 * pays only for the text that it shows. The Vietnamese files define the types of the keys.
 */
export const NAMESPACE_LOADERS = {
  common: {
    vi: (): typeof import("./vi/common.json") => require("./vi/common.json"),
    en: (): object => require("./en/common.json"),
    zh: (): object => require("./zh/common.json"),
  },
  ads: {
    vi: (): typeof import("./vi/ads.json") => require("./vi/ads.json"),
    en: (): object => require("./en/ads.json"),
    zh: (): object => require("./zh/ads.json"),
  },
  almanac: {
    vi: (): typeof import("./vi/almanac.json") => require("./vi/almanac.json"),
    en: (): object => require("./en/almanac.json"),
    zh: (): object => require("./zh/almanac.json"),
  },
  almanacNotes: {
    vi: (): typeof import("./vi/almanacNotes.json") => require("./vi/almanacNotes.json"),
    en: (): object => require("./en/almanacNotes.json"),
    zh: (): object => require("./zh/almanacNotes.json"),
  },
  bazi: {
    vi: (): typeof import("./vi/bazi.json") => require("./vi/bazi.json"),
    en: (): object => require("./en/bazi.json"),
    zh: (): object => require("./zh/bazi.json"),
  },
  baziReadings: {
    vi: (): typeof import("./vi/baziReadings.json") => require("./vi/baziReadings.json"),
    en: (): object => require("./en/baziReadings.json"),
    zh: (): object => require("./zh/baziReadings.json"),
  },
  calendar: {
    vi: (): typeof import("./vi/calendar.json") => require("./vi/calendar.json"),
    en: (): object => require("./en/calendar.json"),
    zh: (): object => require("./zh/calendar.json"),
  },
  charts: {
    vi: (): typeof import("./vi/charts.json") => require("./vi/charts.json"),
    en: (): object => require("./en/charts.json"),
    zh: (): object => require("./zh/charts.json"),
  },
  dayFinder: {
    vi: (): typeof import("./vi/dayFinder.json") => require("./vi/dayFinder.json"),
    en: (): object => require("./en/dayFinder.json"),
    zh: (): object => require("./zh/dayFinder.json"),
  },
  dreams: {
    vi: (): typeof import("./vi/dreams.json") => require("./vi/dreams.json"),
    en: (): object => require("./en/dreams.json"),
    zh: (): object => require("./zh/dreams.json"),
  },
  events: {
    vi: (): typeof import("./vi/events.json") => require("./vi/events.json"),
    en: (): object => require("./en/events.json"),
    zh: (): object => require("./zh/events.json"),
  },
  history: {
    vi: (): typeof import("./vi/history.json") => require("./vi/history.json"),
    en: (): object => require("./en/history.json"),
    zh: (): object => require("./zh/history.json"),
  },
  household: {
    vi: (): typeof import("./vi/household.json") => require("./vi/household.json"),
    en: (): object => require("./en/household.json"),
    zh: (): object => require("./zh/household.json"),
  },
  iching: {
    vi: (): typeof import("./vi/iching.json") => require("./vi/iching.json"),
    en: (): object => require("./en/iching.json"),
    zh: (): object => require("./zh/iching.json"),
  },
  lookups: {
    vi: (): typeof import("./vi/lookups.json") => require("./vi/lookups.json"),
    en: (): object => require("./en/lookups.json"),
    zh: (): object => require("./zh/lookups.json"),
  },
  naYin: {
    vi: (): typeof import("./vi/naYin.json") => require("./vi/naYin.json"),
    en: (): object => require("./en/naYin.json"),
    zh: (): object => require("./zh/naYin.json"),
  },
  numerology: {
    vi: (): typeof import("./vi/numerology.json") => require("./vi/numerology.json"),
    en: (): object => require("./en/numerology.json"),
    zh: (): object => require("./zh/numerology.json"),
  },
  premium: {
    vi: (): typeof import("./vi/premium.json") => require("./vi/premium.json"),
    en: (): object => require("./en/premium.json"),
    zh: (): object => require("./zh/premium.json"),
  },
  profiles: {
    vi: (): typeof import("./vi/profiles.json") => require("./vi/profiles.json"),
    en: (): object => require("./en/profiles.json"),
    zh: (): object => require("./zh/profiles.json"),
  },
  settings: {
    vi: (): typeof import("./vi/settings.json") => require("./vi/settings.json"),
    en: (): object => require("./en/settings.json"),
    zh: (): object => require("./zh/settings.json"),
  },
  tarot: {
    vi: (): typeof import("./vi/tarot.json") => require("./vi/tarot.json"),
    en: (): object => require("./en/tarot.json"),
    zh: (): object => require("./zh/tarot.json"),
  },
  western: {
    vi: (): typeof import("./vi/western.json") => require("./vi/western.json"),
    en: (): object => require("./en/western.json"),
    zh: (): object => require("./zh/western.json"),
  },
  westernReadings: {
    vi: (): typeof import("./vi/westernReadings.json") => require("./vi/westernReadings.json"),
    en: (): object => require("./en/westernReadings.json"),
    zh: (): object => require("./zh/westernReadings.json"),
  },
  widget: {
    vi: (): typeof import("./vi/widget.json") => require("./vi/widget.json"),
    en: (): object => require("./en/widget.json"),
    zh: (): object => require("./zh/widget.json"),
  },
  ziwei: {
    vi: (): typeof import("./vi/ziwei.json") => require("./vi/ziwei.json"),
    en: (): object => require("./en/ziwei.json"),
    zh: (): object => require("./zh/ziwei.json"),
  },
  ziweiReadings: {
    vi: (): typeof import("./vi/ziweiReadings.json") => require("./vi/ziweiReadings.json"),
    en: (): object => require("./en/ziweiReadings.json"),
    zh: (): object => require("./zh/ziweiReadings.json"),
  },
};
