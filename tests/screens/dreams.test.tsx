import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createI18n } from "@/locales/i18n";
import { mockListLayout } from "@/tests/support/listLayout";
import { advanceTime, renderApp, restartApp } from "@/tests/support/renderApp";
import { pressText, typeText } from "@/tests/support/userActions";

const SEARCH_LABEL = "Bạn mơ thấy gì?";
const SEARCH_DEBOUNCE_MS = 200;

async function submitQuery(query, label = SEARCH_LABEL) {
  await typeText(label, query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

beforeAll(mockListLayout);

describe("browsing", () => {
  test("lists entries under category headings when the query is empty", async () => {
    await renderApp("/dreams");
    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings.slice(1, 4)).toEqual(["Rắn và trăn", "Rắn", "Rắn bò vào nhà"]);
  });

  test("filters the list by the selected category", async () => {
    await renderApp("/dreams");
    await pressText("Ăn uống");
    expect(screen.getByText("Cơm rang")).toBeOnTheScreen();
    expect(screen.queryByText("Rắn")).not.toBeOnTheScreen();
  });
});

describe("searching", () => {
  test("debounces the query", async () => {
    await renderApp("/dreams");
    await typeText(SEARCH_LABEL, "dam");
    await advanceTime(SEARCH_DEBOUNCE_MS - 1);
    await typeText(SEARCH_LABEL, "dam cuoi");
    await advanceTime(SEARCH_DEBOUNCE_MS - 1);
    expect(screen.queryByText("Đám cưới")).not.toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText("Đám cưới")).toBeOnTheScreen();
  });

  test("returns to the categories from the empty state", async () => {
    const { t } = await renderApp("/dreams");
    await submitQuery("zzzz");
    await pressText(t("dreams:noResults.action"));
    await advanceTime(SEARCH_DEBOUNCE_MS);
    expect(screen.getByText("Tất cả")).toBeOnTheScreen();
  });

  test("keeps the categories while the query has no subject", async () => {
    await renderApp("/dreams");
    await submitQuery("mơ thấy");
    expect(screen.getByText("Tất cả")).toBeOnTheScreen();
  });

  test("rejects a query longer than 100 characters", async () => {
    const { t } = await renderApp("/dreams");
    await submitQuery("a".repeat(101));
    expect(screen.getByText(t("dreams:queryTooLong", { maxLength: 100 }))).toBeOnTheScreen();
  });

  test("shows the Vietnamese wording beside the Chinese headword", async () => {
    await renderApp("/dreams", { language: "zh" });
    await submitQuery("梦见猪", "你梦见了什么？");
    expect(screen.getByText("猪")).toBeOnTheScreen();
    expect(screen.getByText("lợn")).toBeOnTheScreen();
  });
});

describe("region", () => {
  test("labels an entry whose wording is the same in both regions", async () => {
    await renderApp("/dreams");
    await submitQuery("cầu vồng");
    expect(screen.getByText("Hai miền gọi như nhau")).toBeOnTheScreen();
  });

  test("shows the wording of the other region when that wording matched", async () => {
    await renderApp("/dreams");
    await submitQuery("cọp");
    expect(screen.getByText("Miền Nam gọi là “cọp”")).toBeOnTheScreen();
  });

  test("persists across a restart", async () => {
    await renderApp("/dreams");
    await pressText("Miền Nam");
    await restartApp("/dreams");
    expect(screen.getByText("Rắn bò vô nhà")).toBeOnTheScreen();
  });

  describe("when the write fails", () => {
    beforeEach(async () => {
      await renderApp("/dreams");
      AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
      await pressText("Miền Nam");
    });

    test("shows an error", () => {
      expect(screen.getByText(createI18n("vi").t("storage.writeFailed"))).toBeOnTheScreen();
    });

    test("keeps the previous region", () => {
      expect(screen.getByText("Rắn bò vào nhà")).toBeOnTheScreen();
    });
  });
});
