import { expect, test } from "@playwright/test";
import { advanceTime, advanceTimeInBackground, DESKTOP_VIEWPORT, locateIdleMap, openScenario } from "./preview-page";

test("guides from a typed address to arrival along Helsinki's streets", async ({ page }) => {
  await openScenario(page, "navigate-recents");
  await page.getByTestId("destination-search").fill("Unioninkatu 29");
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("match-0")).toContainText("00170 Helsinki");
  await page.getByTestId("match-0").click();
  await page.getByTestId("go").click();
  await page.getByTestId("open-steps").click();
  await expect(page.getByTestId("step-row").last()).toContainText("Arrive at your destination");
  await page.getByTestId("sheet-close").click();

  await advanceTimeInBackground(page, 600_000);

  await expect(page.getByTestId("guidance-headline")).toHaveText("You have arrived");
  await page.getByTestId("finish-navigation").click();
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
});

test("the dev panel's drift raises the off-route banner until a new route is found", async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openScenario(page, "guidance-turn");
  await page.getByLabel("Replay speed").selectOption("0");

  await page.getByRole("button", { name: "Drift 60 m off route" }).click();
  await advanceTime(page, 3000);
  await expect(page.getByTestId("off-route-status")).toHaveText("Off route");

  await advanceTime(page, 20_000);
  await expect(page.getByTestId("off-route-status")).toBeHidden();
});

test("a tap on a tablet's side map sets the destination", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openScenario(page, "navigate-empty", { device: "tablet", panel: "off" });

  await locateIdleMap(page, "navigate-screen").click();

  await expect(page.getByTestId("selected-destination")).toContainText("Dropped pin");
});
