/** Words that frame a dream without naming its subject, as in "nằm mơ thấy con rắn" or "I dreamed of a snake". */
export const DREAM_STOP_WORDS = [
  ...["nằm", "ngủ", "giấc", "mơ", "mộng", "chiêm", "bao", "thấy", "tôi", "mình", "bị", "được", "con", "cái"],
  ...["i", "dream", "dreamed", "dreamt", "dreaming", "of", "about", "a", "an", "the", "my", "was", "being", "by"],
  ...["我", "做", "梦", "见", "到", "被", "了", "的"],
];
