import { expect, type Page, test } from "@playwright/test";
import { SPACING } from "@/constants/layout";
import type { MapContainer } from "@dev/map/browser-map-view";
import { locateIdleMap, openScenario } from "./preview-page";

const SMALL_PHONE = { width: 320, height: 568 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };

function getEdgeY(page: Page, testId: string, edge: "top" | "bottom"): Promise<number> {
  return page.getByTestId(testId).evaluate((element, name) => element.getBoundingClientRect()[name], edge);
}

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

for (const { scenario, testId } of [
  { scenario: "dashboard-stopped-navigating", testId: "trip-start" },
  { scenario: "notice-region-installed", testId: "choose-download-area" },
  { scenario: "notice-trimmed", testId: "export-gpx" },
]) {
  test(`the notice of ${scenario} is directly above ${testId}`, async ({ page }) => {
    await openScenario(page, scenario, { panel: "off" });

    const buttonTop = await getEdgeY(page, testId, "top");

    await expect.poll(() => getEdgeY(page, "notice", "bottom")).toBe(buttonTop - SPACING.gap);
  });
}

test.describe("on a small phone, where the offline map is blank,", () => {
  test.use({ viewport: SMALL_PHONE });

  test("the guidance map's buttons stay above its notice", async ({ page }) => {
    await openScenario(page, "map-blank-guidance", { panel: "off" });

    const noticeTop = await getEdgeY(page, "map-missing-detail", "top");

    expect(await getEdgeY(page, "toggle-voice", "bottom")).toBeLessThan(noticeTop);
  });

  test("the guidance map's position stays above its notice", async ({ page }) => {
    await openScenario(page, "map-blank-guidance", { panel: "off" });

    const positionY = await locateIdleMap(page, "guidance-screen").evaluate(
      ({ map }: MapContainer) => map.project(window.taival.app.walker.position).y,
    );

    expect(positionY).toBeLessThan((await getEdgeY(page, "map-missing-detail", "top")) - SPACING.wide);
  });
});

test("a notice moves to the bottom when a screen without bottom controls opens", async ({ page }) => {
  await openScenario(page, "dashboard-stopped", { panel: "off" });

  await page.getByTestId("open-settings").click();

  const windowHeight = await page.evaluate(() => innerHeight);
  await expect.poll(() => getEdgeY(page, "notice", "bottom")).toBe(windowHeight - SPACING.gap);
});
