import type { Page } from "@playwright/test";

import { SAVED_CAST as cast, SAVED_SPREAD as spread } from "@/tests/support/readings";

import { captureScreen } from "./captureScreen";

const records = { [`reading:${cast.id}`]: cast, [`reading:${spread.id}`]: spread };

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).first().click();
}

captureScreen("iching-question", { url: "/iching" });
captureScreen("iching-cast", { url: "/iching", prepareScreen: (page, t) => clickButton(page, t("iching:cast")) });
captureScreen("iching-save", {
  url: "/iching",
  prepareScreen: async (page, t) => {
    await clickButton(page, t("iching:cast"));
    await clickButton(page, t("actions.save"));
  },
});
captureScreen("iching-discard", {
  url: "/iching",
  prepareScreen: async (page, t) => {
    await page.getByLabel(t("history:question.label")).fill(cast.question);
    await clickButton(page, t("iching:cast"));
    await clickButton(page, t("iching:restart"));
  },
});
captureScreen("iching-list", { url: "/iching/hexagrams" });
captureScreen("iching-hexagram", { url: "/iching/hexagrams/61" });
captureScreen("iching-not-found", { url: "/iching/hexagrams/65" });

captureScreen("tarot-question", { url: "/tarot" });
captureScreen("tarot-question-too-long", {
  url: "/tarot",
  prepareScreen: (page, t) => page.getByLabel(t("history:question.label")).fill(cast.question.repeat(6)),
});
captureScreen("tarot-dealt", {
  url: "/tarot",
  prepareScreen: (page, t) => clickButton(page, t("tarot:shuffle")),
});
captureScreen("tarot-revealed", {
  url: "/tarot",
  prepareScreen: async (page, t) => {
    await clickButton(page, t("tarot:shuffle"));
    await clickButton(page, t("tarot:revealAll"));
  },
});
captureScreen("tarot-card", {
  url: `/history/${spread.id}`,
  records,
  prepareScreen: (page, t) => clickButton(page, t("tarot:cards.sun.name")),
});

captureScreen("history-empty", { url: "/history" });
captureScreen("history-list", { url: "/history", records });
captureScreen("history-cast", { url: `/history/${cast.id}`, records });
captureScreen("history-spread", { url: `/history/${spread.id}`, records });
captureScreen("history-note", {
  url: `/history/${cast.id}`,
  records,
  prepareScreen: (page, t) => clickButton(page, t("history:note.edit")),
});
captureScreen("history-not-found", { url: "/history/unknown" });
captureScreen("history-delete", {
  url: `/history/${spread.id}`,
  records,
  prepareScreen: (page, t) => clickButton(page, t("history:delete.action")),
});
