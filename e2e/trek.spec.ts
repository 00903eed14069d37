import { expect, test } from "@playwright/test";
import { advanceTime, advanceTimeInBackground, DESKTOP_VIEWPORT, openScenario } from "./preview-page";

test.use({ viewport: DESKTOP_VIEWPORT });

test("guides the user back to a marked waypoint while offline", async ({ page }) => {
  await openScenario(page, "dashboard-idle");
  await page.getByLabel("Offline", { exact: true }).check();
  await page.getByTestId("position-row").click();
  await page.getByRole("button", { name: "Mark this position" }).click();
  await advanceTime(page, 3 * 60_000);

  await page.getByTestId("position-row").click();
  await page.getByRole("button", { name: "Waypoints" }).click();
  await page.getByRole("button", { name: /Waypoint 1/ }).click();
  await page.getByTestId("waypoint-navigate").click();
  await page.getByRole("button", { name: "Go", exact: true }).click();
  await page.getByRole("button", { name: "End navigation" }).waitFor();
  await advanceTimeInBackground(page, 4 * 60_000);

  await expect(page.getByText("You have arrived").last()).toBeVisible();
  expect(await page.evaluate(() => window.taival.app.adapters.network.requests.length)).toBe(0);
});
