import { expect, type Page, test } from "@playwright/test";
import { advanceTimeInBackground, DESKTOP_VIEWPORT, openScenario } from "./preview-page";

async function readDistanceKm(page: Page): Promise<number> {
  return Number(await page.getByTestId("distance-value").textContent());
}

test("records a first trace on a fresh install", async ({ page }) => {
  await openScenario(page, "fresh-install");

  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Start trace" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Pause" }).waitFor();
  await advanceTimeInBackground(page, 24 * 60_000);
  await page.getByRole("button", { name: "Stop" }).click();
  await page.getByRole("tab", { name: "Traces" }).click();

  await expect(page.getByRole("button", { name: /Saturday.*2\.0 km/ })).toBeVisible();
});

test("continues a trip after a reload, which acts as process death", async ({ page }) => {
  await openScenario(page, "helsinki-walk");
  const distanceBeforeKm = await readDistanceKm(page);
  await page.evaluate(() => window.taival.saveSnapshot());

  await page.reload();

  await expect(page.getByTestId("recovery-banner")).toBeVisible();
  expect(await readDistanceKm(page)).toBeGreaterThanOrEqual(distanceBeforeKm);
});

test("shows the dev panel only in a wide window", async ({ page }) => {
  await openScenario(page, "fresh-install");
  await expect(page.getByLabel("Replay speed")).toBeHidden();

  await page.setViewportSize(DESKTOP_VIEWPORT);

  await expect(page.getByLabel("Replay speed")).toBeVisible();
});
