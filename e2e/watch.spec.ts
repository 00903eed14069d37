import { expect, type Page, test } from "@playwright/test";
import { advanceTime, DESKTOP_VIEWPORT, openScenario } from "./preview-page";

test.use({ viewport: DESKTOP_VIEWPORT });

function pressWatchButton(page: Page, name: string): Promise<void> {
  return page.getByTestId("watch-face").getByRole("button", { name }).click();
}

test("records a trace from the watch", async ({ page }) => {
  await openScenario(page, "dashboard-idle");
  const loggingChip = page.getByTestId("logging-chip");

  await pressWatchButton(page, "Start");
  await expect(loggingChip).toContainText("Logging");
  await advanceTime(page, 60_000);

  await pressWatchButton(page, "Pause");
  await expect(loggingChip).toContainText("Paused");
  await expect(page.getByTestId("watch-face")).toContainText("Paused");
  await expect(page.getByTestId("watch-distance")).toHaveText(await page.getByTestId("distance-value").innerText());

  await pressWatchButton(page, "Resume");
  await expect(loggingChip).toContainText("Logging");

  await pressWatchButton(page, "Stop");
  await expect(page.getByText(/^Saved as/)).toBeVisible();
});

test("resets an active trip only after confirmation on the watch", async ({ page }) => {
  await openScenario(page, "dashboard-paused");

  await pressWatchButton(page, "Reset");
  await pressWatchButton(page, "Cancel");
  await expect(page.getByTestId("logging-chip")).toContainText("Paused");

  await pressWatchButton(page, "Reset");
  await expect(page.getByTestId("watch-face")).toContainText("Reset the trip?");
  await pressWatchButton(page, "Reset");
  await expect(page.getByTestId("distance-value")).toHaveText("—");
});

test("shows a lost link on both devices, and recovers", async ({ page }) => {
  await openScenario(page, "watch-reachable");

  await page.getByLabel("Watch link").selectOption("notReachable");
  await advanceTime(page, 3000);
  await expect(page.getByTestId("watch-face")).toHaveText("Phone not reachable");
  await expect(page.getByTestId("watch-panel")).toContainText("Not reachable");

  await page.getByLabel("Watch link").selectOption("reachable");
  await advanceTime(page, 2000);
  await expect(page.getByTestId("watch-face")).toContainText("Ready");
});

test("asks for the phone app when Start cannot work in the background", async ({ page }) => {
  await openScenario(page, "watch-not-reachable");
  await page.getByLabel("App in background").check();
  await page.getByLabel("Watch link").selectOption("reachable");

  await pressWatchButton(page, "Start");

  await expect(page.getByTestId("watch-face")).toContainText("Open the app on your phone");
  await expect(page.getByTestId("watch-face").getByRole("button", { name: "Stop" })).toBeDisabled();
});
