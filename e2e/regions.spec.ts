import path from "node:path";
import { expect, type Page, test } from "@playwright/test";
import { openScenario } from "./preview-page";

async function openOfflineMaps(page: Page): Promise<void> {
  await page.getByTestId("map-layers").click();
  await page.getByTestId("map-offline-maps").click();
}

test("a map file is imported through the file picker", async ({ page }) => {
  await openScenario(page, "regions-empty");

  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByTestId("import-region").click(),
  ]);
  await fileChooser.setFiles(path.join(__dirname, "../dev/regions/helsinki.mbtiles"));
  await expect(page.getByTestId("region-row")).toContainText("Search and routes");
  await expect(page.getByTestId("region-thumbnail")).toBeVisible();
});

test("the visible area is downloaded as a routable region", async ({ page }) => {
  await openScenario(page, "regions-area-estimate");

  await page.getByTestId("name-input").fill("Esplanadi");
  await page.getByTestId("start-download").click();
  await expect(page.getByText("Esplanadi is ready to use offline.")).toBeVisible();

  await openOfflineMaps(page);
  await expect(page.getByTestId("region-row").filter({ hasText: "Esplanadi" })).toContainText("Search and routes");
});

test("a stalled download is paused and discarded", async ({ page }) => {
  await openScenario(page, "regions-downloading");

  await page.getByTestId("pause-download").click();
  await expect(page.getByTestId("download-card")).toContainText("Paused, incomplete");

  await page.getByTestId("discard-download").click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("download-card")).toBeHidden();
});
