import { expect, test } from "@playwright/test";
import { advanceTime, DESKTOP_VIEWPORT, openScenario } from "./preview-page";

test.use({ viewport: DESKTOP_VIEWPORT });

test("a fix log loaded in the dev panel is recorded as a trip", async ({ page }) => {
  // Ten steps of 0.0001° of latitude are 111 m.
  const rows = Array.from({ length: 11 }, (_, index) => {
    return `${new Date(index * 5000).toISOString()},${68 + index / 10_000},24,400`;
  });
  const buffer = Buffer.from(["ts,lat,lon,altM", ...rows].join("\n"));
  await openScenario(page, "dashboard-idle");
  await advanceTime(page, 20_000);

  await page.getByLabel("Fix log").setInputFiles({ name: "walk.csv", mimeType: "text/csv", buffer });
  await expect(page.getByText("Loaded 11 fixes")).toBeVisible();
  await advanceTime(page, 60_000);

  await expect(page.getByTestId("distance-value")).toHaveText("0.11");
});

test("switching location services off in the dev panel blocks the Dashboard", async ({ page }) => {
  await openScenario(page, "dashboard-idle");

  await page.getByLabel("Location services off").check();
  await advanceTime(page, 5000);

  await expect(page.getByTestId("location-access-card")).toBeVisible();
});
