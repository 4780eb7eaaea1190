import { router } from "expo-router";

import type { Hexagram } from "@/lib/iching/hexagram";

export function openHexagram(hexagram: Hexagram): void {
  router.navigate(`/iching/hexagrams/${hexagram.kingWenNumber}`);
}
