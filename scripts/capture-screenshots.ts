import path from "node:path";
import { type Browser, chromium, type ConsoleMessage, type Page } from "@playwright/test";
import { cross, range } from "d3-array";
import pLimit from "p-limit";
import { runCommand } from "@dev/cli/command-line";
import { auditScreen } from "../e2e/audit-screen";
import { findChromiumPath } from "../e2e/chromium";
import { openScenario, selectColorScheme } from "../e2e/preview-page";
import { listUnshownKeys, readVisibleTexts } from "../e2e/text-coverage";
import { DEVICES, parseScreenshotOptions, type ScreenshotOptions } from "./screenshot-options";

const ANIMATION_DURATION_MS = 600;
const MAP_TIMEOUT_MS = 120_000;

/** The scenarios of a batch share a page, which keeps the compiled bundle. A new page would double the time. */
const BATCH_SIZE = 20;

/** The scenarios whose whole name matches one of the patterns on the command line, or all of them. */
async function listScenarios(browser: Browser, { scenarioPatterns, url }: ScreenshotOptions): Promise<string[]> {
  if (scenarioPatterns.length > 0 && scenarioPatterns.every((pattern) => /^[\w-]+$/.test(pattern)))
    return scenarioPatterns;
  const page = await browser.newPage({ baseURL: url });
  await openScenario(page, "fresh-install");
  const names = await page.evaluate(() => window.taival.scenarioNames);
  await page.close();
  const namePattern = new RegExp(`^(${scenarioPatterns.join("|") || ".*"})$`);
  const matchingNames = names.filter((name) => namePattern.test(name));
  if (matchingNames.length === 0) throw new Error(`no scenario matches ${scenarioPatterns.join(" ")}`);
  return matchingNames;
}

/**
 * A map shows only its background until its tiles load. It mounts once its assets are ready, and can move to its
 * final area after it was first idle, so it has to stay idle for a while.
 */
async function waitUntilDrawn(page: Page): Promise<void> {
  if (await page.evaluate(() => window.taival.scenario.isMapStalled)) return page.waitForTimeout(ANIMATION_DURATION_MS);
  const loadingMap = page
    .locator('[data-testid="map-loading"], [data-map-state="loading"]')
    .filter({ visible: true })
    .first();
  do {
    await loadingMap.waitFor({ state: "hidden", timeout: MAP_TIMEOUT_MS });
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3000 })));
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } while (await loadingMap.isVisible());
}

/** The options, with one of their sizes and languages selected. */
interface Variant extends ScreenshotOptions {
  size: keyof typeof DEVICES;
  language: "en" | "fi";
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

/** Returns the texts that the screenshots show. */
async function captureScenario(
  page: Page,
  scenario: string,
  { size, language, themes, outputDirectory }: Variant,
): Promise<string[]> {
  function printConsoleError(message: ConsoleMessage): void {
    if (message.type() === "error") console.error(`${scenario}: ${message.text().slice(0, 300)}`);
  }

  page.on("console", printConsoleError);
  try {
    await page.emulateMedia({ colorScheme: themes[0] });
    await openScenario(page, scenario, {
      device: DEVICES[size].device,
      language,
      panel: "off",
      textScale: size === "large-text" ? "2" : "1",
    });
    await page.evaluate(() => window.taival.app.advanceTime(window.taival.playback.speed * 2000));
    await page.evaluate(() => (window.taival.playback.speed = 0));
    for (const theme of themes) {
      await selectColorScheme(page, theme);
      await waitUntilDrawn(page);
      const filePath = path.join(outputDirectory, `${scenario}.${size}.${language}.${theme}.png`);
      await page.screenshot({ path: filePath });
      console.log(filePath);
      for (const problem of await auditScreen(page)) reportFailure(`${path.basename(filePath)}: ${problem}`);
    }
    return await readVisibleTexts(page);
  } catch (error) {
    reportFailure(`${scenario}.${size}.${language}: ${String(error).slice(0, 600)}`);
    return [];
  } finally {
    page.off("console", printConsoleError);
  }
}

async function captureBatch(browser: Browser, scenarios: string[], variant: Variant): Promise<string[]> {
  const { width, height, insets } = DEVICES[variant.size];
  const page = await browser.newPage({
    baseURL: variant.url,
    viewport: { width, height },
    deviceScaleFactor: variant.pixelRatio,
    timezoneId: "Europe/Helsinki",
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  const texts: string[] = [];
  for (const scenario of scenarios) texts.push(...(await captureScenario(page, scenario, variant)));
  await page.close();
  return texts;
}

async function captureScreenshots(): Promise<void> {
  const options = parseScreenshotOptions();
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const scenarios = await listScenarios(browser, options);
    const variants = cross(options.sizes, options.languages, (size, language) => ({ ...options, size, language }));
    const batches = range(0, scenarios.length, BATCH_SIZE).map((start) => scenarios.slice(start, start + BATCH_SIZE));
    const texts = await pLimit(options.workerCount).map(cross(batches, variants), ([batch, variant]) =>
      captureBatch(browser, batch, variant),
    );
    if (options.listsUnshownKeys) {
      for (const key of listUnshownKeys([...new Set(texts.flat())])) console.error(`no screenshot shows ${key}`);
    }
  } finally {
    await browser.close();
  }
}

runCommand(captureScreenshots, "Usage, while `npm run dev` runs: npm run screenshots -- [SCENARIO...] [--sizes LIST]");
