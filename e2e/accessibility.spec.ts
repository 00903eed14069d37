import { expect, test } from "@playwright/test";
import { auditScreen } from "./audit-screen";
import { openScenario, selectColorScheme } from "./preview-page";

const MAIN_SCENARIOS = [
  "helsinki-walk",
  "map-dropped-pin",
  "navigate-recents",
  "guidance-turn",
  "traces-list",
  "traces-detail",
  "glasses-connected",
  "settings",
];

test.use({ viewport: { width: 320, height: 568 } });

for (const scenario of MAIN_SCENARIOS) {
  test(`${scenario} passes the audit on a small phone in Finnish, in both themes`, async ({ page }) => {
    await openScenario(page, scenario, { language: "fi" });

    for (const colorScheme of ["light", "dark"] as const) {
      await selectColorScheme(page, colorScheme);
      await expect.poll(() => auditScreen(page)).toEqual([]);
    }
  });

  test(`${scenario} passes the audit at 200 % text size in Finnish`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });

    await openScenario(page, scenario, { language: "fi", textScale: "2" });

    await expect.poll(() => auditScreen(page)).toEqual([]);
  });
}

for (const viewport of [
  { width: 568, height: 320 },
  { width: 667, height: 375 },
]) {
  test(`the main values and trip controls need no scrolling at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);

    await openScenario(page, "dashboard-paused", { language: "fi" });

    await expect(page.getByTestId("main-panel")).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId("trip-stop")).toBeInViewport({ ratio: 1 });
  });
}

test("the trip controls keep to one row at 200 % text size", async ({ page }) => {
  await openScenario(page, "dashboard-paused", { language: "fi", textScale: "2" });

  const resetBox = await page.getByTestId("trip-reset").boundingBox();
  const stopBox = await page.getByTestId("trip-stop").boundingBox();

  expect(stopBox).toMatchObject({ y: resetBox?.y });
});

test("the status chips keep to one row on a small phone", async ({ page }) => {
  await openScenario(page, "dashboard-signal-lost");

  const gpsBox = await page.getByTestId("gps-chip").boundingBox();
  const watchBox = await page.getByTestId("watch-chip").boundingBox();

  expect(watchBox).toMatchObject({ y: gpsBox?.y });
});
