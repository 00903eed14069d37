import { readFile } from "node:fs/promises";
import { expect, type Page, test } from "@playwright/test";
import { createGpx, createTrackElement } from "@dev/gpx/sample-gpx";
import { openScenario } from "./preview-page";

async function importFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByTestId("import-gpx").click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

async function downloadFile(page: Page, buttonTestId: string): Promise<Buffer> {
  const download = page.waitForEvent("download");
  await page.getByTestId(buttonTestId).click();
  return readFile(await (await download).path());
}

test("an imported file opens as a trace and exports with all its points", async ({ page }) => {
  await openScenario(page, "traces-empty");

  await importFile(page, "hike.gpx", Buffer.from(createGpx(createTrackElement(100))));
  await page.getByRole("button", { name: "Open trace" }).click();
  const exportedFile = await downloadFile(page, "export-gpx");

  expect(exportedFile.toString().match(/<trkpt /g)).toHaveLength(100);
});

test("a backup restores the traces on a fresh install", async ({ page }) => {
  const rows = page.getByTestId(/^trace-row-/);
  await openScenario(page, "traces-list");
  await expect(rows).toHaveCount(6);
  const expectedRowTexts = await rows.allTextContents();
  await page.getByTestId("export-all").click();
  const backup = await downloadFile(page, "dialog-confirm");

  await openScenario(page, "traces-empty");
  await importFile(page, "backup.zip", backup);
  await page.getByRole("button", { name: "Show traces" }).click();

  await expect(rows).toHaveText(expectedRowTexts);
});
