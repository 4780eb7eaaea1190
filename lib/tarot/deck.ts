/** In the Rider-Waite-Smith order, where Strength is 8 and Justice is 11. */
const MAJOR_ARCANA_IDS = [
  "fool",
  "magician",
  "highPriestess",
  "empress",
  "emperor",
  "hierophant",
  "lovers",
  "chariot",
  "strength",
  "hermit",
  "wheelOfFortune",
  "justice",
  "hangedMan",
  "death",
  "temperance",
  "devil",
  "tower",
  "star",
  "moon",
  "sun",
  "judgement",
  "world",
] as const;

const SUITS = ["Wands", "Cups", "Swords", "Pentacles"] as const;

const RANKS = [
  "ace",
  "two",
  "three",
  "four",
  "five",
  "six",
  "seven",
  "eight",
  "nine",
  "ten",
  "page",
  "knight",
  "queen",
  "king",
] as const;

type MinorArcanaId = `${(typeof RANKS)[number]}Of${(typeof SUITS)[number]}`;

export type TarotCardId = (typeof MAJOR_ARCANA_IDS)[number] | MinorArcanaId;

/** The 78 cards. Saved readings hold indexes into this list, so its order must not change. */
export const TAROT_CARD_IDS: readonly TarotCardId[] = [
  ...MAJOR_ARCANA_IDS,
  ...SUITS.flatMap((suit) => RANKS.map((rank): MinorArcanaId => `${rank}Of${suit}`)),
];
