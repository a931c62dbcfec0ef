import { createFakeApi } from "@lotwise/dev/fakeApi";
import { setStringAsync } from "expo-clipboard";
import { screen } from "expo-router/testing-library";
import { Share } from "react-native";
import { createFailingApi, launchApp, pressButton, relaunchApp, selectOption } from "./support/launchApp";

async function copyPrompt() {
  await pressButton("Copy");
  return setStringAsync.mock.lastCall[0];
}

test("Copy puts a prompt with the code and ten days of flows on the clipboard", async () => {
  await launchApp("/stock/2330");
  await pressButton("Ask AI");

  const prompt = await copyPrompt();

  expect(prompt).toContain("2330 台積電");
  expect(prompt.match(/^2026-\d\d-\d\d( \| [+−]?[\d,]+){6}$/gm)).toHaveLength(10);
  expect(prompt.length).toBeLessThanOrEqual(4000);
});

test("the prompt asks the chosen question", async () => {
  await launchApp("/ask-ai/2330");

  await selectOption("Risks");

  expect(await copyPrompt()).toMatch(/^Which risks do the figures below show/);
});

test("Share opens one share sheet with the prompt, also after a double tap", async () => {
  const share = jest.spyOn(Share, "share").mockReturnValue(new Promise(() => {}));
  await launchApp("/ask-ai/2330");

  await pressButton("Share");
  await pressButton("Share");

  expect(share.mock.calls).toEqual([[{ message: expect.stringContaining("2330 台積電") }]]);
});

test.each([
  ["loading", "delay"],
  ["absent", "network-error"],
])("Copy and Share are disabled while the daily rows are %s", async (_state, failureMode) => {
  await launchApp();

  await relaunchApp("/ask-ai/2330", createFailingApi(failureMode));

  expect(screen.getByRole("button", { name: "Copy" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

test("offline after a new day, the prompt is wholly the earlier day's and the screen says so", async () => {
  await launchApp("/ask-ai/2330", createFakeApi({ dataDate: "2026-12-08" }));
  const earlierPrompt = await copyPrompt();
  await relaunchApp();

  await relaunchApp("/ask-ai/2330", createFailingApi());
  setStringAsync.mockClear();

  expect(await copyPrompt()).toBe(earlierPrompt);
  expect(screen.getByText("This prompt is from an earlier download, with data as of 2026/12/08.")).toBeVisible();
});
