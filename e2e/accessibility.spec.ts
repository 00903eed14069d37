import { expect, test } from "@playwright/test";
import { auditScreen } from "./audit-screen";
import { openScenario } from "./preview-page";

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
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => auditScreen(page)).toEqual([]);
    }
  });
}
