import { expect, test } from "@playwright/test";
import { openScenario } from "./preview-page";

const LANDSCAPE_PHONE = { width: 844, height: 390 };

for (const { scenario, testId } of [
  { scenario: "position", testId: "position-coordinates" },
  { scenario: "dashboard-reset", testId: "dialog-confirm" },
]) {
  test(`the modal of ${scenario} stays open when the phone is rotated`, async ({ page }) => {
    await openScenario(page, scenario, { panel: "off" });

    await page.setViewportSize(LANDSCAPE_PHONE);
    await page.locator("[data-map-state]").waitFor();

    await expect(page.getByTestId(testId)).toBeInViewport();
  });
}

test("the route overview stays on when the phone is rotated", async ({ page }) => {
  await openScenario(page, "guidance-overview", { panel: "off" });

  await page.setViewportSize(LANDSCAPE_PHONE);
  await page.getByTestId("guidance-side-column").waitFor();

  await expect(page.getByTestId("toggle-overview")).toHaveAccessibleName("Follow my position");
});

test("a notice does not overlap the trip controls during guidance", async ({ page }) => {
  await openScenario(page, "dashboard-stopped-navigating");

  const noticeBottom = await page.getByTestId("notice").evaluate((element) => element.getBoundingClientRect().bottom);
  const buttonTop = await page.getByTestId("trip-start").evaluate((element) => element.getBoundingClientRect().top);

  expect(noticeBottom).toBeLessThanOrEqual(buttonTop);
});
