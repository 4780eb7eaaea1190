import { createScriptedRandomBytes } from "./randomBytes";
import { advanceTime, renderApp } from "./renderApp";
import { pressButton } from "./userActions";

export const QUESTION_LABEL = "Câu hỏi (không bắt buộc)";

/** Like `renderApp`, with a random source that returns `bytes` in order. */
export function renderWithRandomBytes(url, bytes) {
  const randomSource = { getRandomBytes: createScriptedRandomBytes(bytes), createUuid: () => "reading-1" };
  return renderApp(url, { services: { randomSource } });
}

export const NOTE_LABEL = "Ghi chú (không bắt buộc)";

export async function dismissSheet() {
  await pressButton("Đóng");
  await advanceTime(1000);
}
