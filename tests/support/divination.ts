import { createScriptedRandomBytes } from "./randomBytes";
import { renderApp } from "./renderApp";

export const QUESTION_LABEL = "Câu hỏi (không bắt buộc)";

/** Like `renderApp`, with a random source that returns `bytes` in order. */
export function renderWithRandomBytes(url, bytes) {
  const randomSource = { getRandomBytes: createScriptedRandomBytes(bytes), createUuid: () => "reading-1" };
  return renderApp(url, { services: { randomSource } });
}
