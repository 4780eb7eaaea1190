import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { pressText } from "@/tests/support/userActions";

test("check 6: each of 50 I Ching casts shows a King Wen number from 1 to 64", async () => {
  await renderApp("/iching");

  for (let castIndex = 0; castIndex < 50; castIndex++) {
    await pressText("Gieo quẻ");

    for (const numberLabel of screen.getAllByText(/^Quẻ số/)) {
      expect(numberLabel).toHaveTextContent(/^Quẻ số ([1-9]|[1-5]\d|6[0-4])$/);
    }
    await pressText("Quẻ mới");
  }
});
