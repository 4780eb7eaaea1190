import { screen } from "@testing-library/react-native";

import tarotText from "@/locales/vi/tarot.json";
import { renderApp } from "@/tests/support/renderApp";
import { pressButton } from "@/tests/support/userActions";

test("check 7: a tarot draw shows 10 distinct cards from 78", async () => {
  const cardNames = Object.values(tarotText.cards).map((card) => card.name);
  await renderApp("/tarot");

  await pressButton("Xào bài");
  await pressButton("Lật tất cả");

  expect(new Set(cardNames).size).toBe(78);
  expect(cardNames.filter((name) => screen.queryByText(name) !== null)).toHaveLength(10);
});
