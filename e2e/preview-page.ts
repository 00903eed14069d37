import type { Locator, Page } from "@playwright/test";
import type { PreviewOptions } from "@dev/browser/preview-options";

const START_TIME = "2026-09-12T10:00:00Z";
const LOAD_TIMEOUT_MS = 120_000;

/** A window in which the dev panel appears beside the app. */
export const DESKTOP_VIEWPORT = { width: 1100, height: 900 };

/** Opens a scenario at a fixed date and waits until it is on screen. Rejects when the page throws meanwhile. */
export async function openScenario(page: Page, scenario: string, options: Partial<PreviewOptions> = {}): Promise<void> {
  // Without its socket to the development server, the page does not reload when a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  const pageError = new Promise((_resolve, reject) => page.once("pageerror", reject));
  const query = new URLSearchParams({ scenario, time: START_TIME, ...options });
  const scenarioLoad = page
    .goto(`/?${query.toString()}`, { timeout: LOAD_TIMEOUT_MS })
    .then(() => page.waitForFunction(() => "taival" in window, undefined, { polling: 100, timeout: LOAD_TIMEOUT_MS }));
  await Promise.race([scenarioLoad, pageError]);
}

/** Matches once the screen's map has drawn its tiles. */
export function locateIdleMap(page: Page, screenTestId: string): Locator {
  return page.getByTestId(screenTestId).locator('[data-map-state="idle"]');
}

/** Changes the system's theme, and waits until the app has drawn it. */
export async function selectColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.locator(`.preview[data-color-scheme="${colorScheme}"]`).waitFor();
}

/** Much faster than `advanceTime` on a screen with a map, because nothing is drawn meanwhile. */
export async function advanceTimeInBackground(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(() => window.taival.app.adapters.device.setAppActive(false));
  await advanceTime(page, durationMs);
  await page.evaluate(() => window.taival.app.adapters.device.setAppActive(true));
}

export function advanceTime(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((milliseconds) => window.taival.app.advanceTime(milliseconds), durationMs);
}
