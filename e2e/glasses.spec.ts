import { expect, type Page, test } from "@playwright/test";
import { advanceTime, DESKTOP_VIEWPORT, openScenario } from "./preview-page";

test.use({ viewport: DESKTOP_VIEWPORT });

function countLitPixels(page: Page): Promise<number> {
  return page.getByTestId("glasses-emulator").evaluate((canvas: HTMLCanvasElement) => {
    const channels = canvas.getContext("2d")?.getImageData(0, 0, canvas.width, canvas.height).data ?? [];
    return channels.filter((value, index) => index % 4 === 3 && value > 0).length;
  });
}

test("lights the emulator on pairing and clears it on forgetting", async ({ page }) => {
  await openScenario(page, "glasses-not-paired");

  await page.getByRole("button", { name: "Scan for glasses" }).click();
  await page.getByRole("button", { name: "ENGO 2 000417" }).click();
  await expect.poll(() => countLitPixels(page)).toBeGreaterThan(1000);

  await page.getByTestId("glasses-forget").click();
  await page.getByTestId("dialog-confirm").click();
  await expect.poll(() => countLitPixels(page)).toBe(0);
});

test("switches the emulator from directions to data", async ({ page }) => {
  await openScenario(page, "glasses-directions");
  await expect(page.getByTestId("glasses-emulator")).toHaveAccessibleName(/Right: Mikonkatu/);

  await page.getByRole("radio", { name: "Data only" }).click();
  await advanceTime(page, 1000);

  await expect(page.getByTestId("glasses-emulator")).toHaveAccessibleName(/Altitude Course/);
});

test("reconnects after the dev panel drops the link", async ({ page }) => {
  await openScenario(page, "glasses-paused");

  await page.getByRole("button", { name: "Drop the link" }).click();
  await expect(page.getByText("Reconnecting in 2 s")).toBeVisible();

  await advanceTime(page, 2000);
  await expect(page.getByText("Connected · battery 82%")).toBeVisible();
});
