export function getPolarity(stem: number): "yang" | "yin" {
  return stem % 2 === 0 ? "yang" : "yin";
}
