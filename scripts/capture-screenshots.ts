import path from "node:path";
import { parseArgs } from "node:util";
import { type Browser, chromium, type ConsoleMessage, type Page } from "@playwright/test";
import { cross, range } from "d3-array";
import pLimit from "p-limit";
import { auditScreen } from "../e2e/audit-screen";
import { findChromiumPath } from "../e2e/chromium";
import { openScenario, selectColorScheme } from "../e2e/preview-page";
import { listUnshownKeys, readVisibleTexts } from "../e2e/text-coverage";

const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20 }, device: "phone" },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 24 }, device: "phone" },
  "large-text": { width: 390, height: 844, insets: { top: 47, bottom: 24 }, device: "phone" },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 20 }, device: "phone" },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, device: "tablet" },
  "tablet-portrait": { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, device: "tablet" },
} as const;

const ANIMATION_DURATION_MS = 600;
const MAP_TIMEOUT_MS = 120_000;

/** The scenarios of a batch share a page, which keeps the compiled bundle. A new page would double the time. */
const BATCH_SIZE = 20;

const { values, positionals: scenarioPatterns } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: "string", default: "http://localhost:8081" },
    sizes: { type: "string", default: "small,phone,tablet" },
    languages: { type: "string", default: "en,fi" },
    themes: { type: "string", default: "light,dark" },
    workers: { type: "string", default: "3" },
    "pixel-ratio": { type: "string", default: "1" },
    "list-unshown": { type: "boolean", default: false },
    "output-directory": { type: "string", default: "output/screenshots" },
  },
});

function parseList<Value extends string>(text: string, allowedValues: Value[]): Value[] {
  return text.split(",").map((item) => {
    const value = allowedValues.find((allowedValue) => allowedValue === item);
    if (!value) throw new RangeError(`item must be one of ${allowedValues.join(", ")}, received ${item}`);
    return value;
  });
}

const sizes = parseList(values.sizes, Object.keys(DEVICES) as (keyof typeof DEVICES)[]);
const languages = parseList(values.languages, ["en", "fi"]);
const themes = parseList(values.themes, ["light", "dark"]);

/** The scenarios whose whole name matches one of the patterns on the command line, or all of them. */
async function listScenarios(browser: Browser): Promise<string[]> {
  if (scenarioPatterns.length > 0 && scenarioPatterns.every((pattern) => /^[\w-]+$/.test(pattern)))
    return scenarioPatterns;
  const page = await browser.newPage({ baseURL: values.url });
  await openScenario(page, "fresh-install");
  const names = await page.evaluate(() => window.taival.scenarioNames);
  await page.close();
  const namePattern = new RegExp(`^(${scenarioPatterns.join("|") || ".*"})$`);
  return names.filter((name) => namePattern.test(name));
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

interface Variant {
  size: keyof typeof DEVICES;
  language: "en" | "fi";
}

/** Returns the texts that the screenshots show. */
async function captureScenario(page: Page, scenario: string, { size, language }: Variant): Promise<string[]> {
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
      const filePath = path.join(values["output-directory"], `${scenario}.${size}.${language}.${theme}.png`);
      await page.screenshot({ path: filePath });
      console.log(filePath);
      for (const problem of await auditScreen(page)) console.error(`${path.basename(filePath)}: ${problem}`);
    }
    return await readVisibleTexts(page);
  } catch (error) {
    console.error(`${scenario}.${size}.${language}: ${String(error).slice(0, 600)}`);
    process.exitCode = 1;
    return [];
  } finally {
    page.off("console", printConsoleError);
  }
}

async function captureBatch(browser: Browser, scenarios: string[], variant: Variant): Promise<string[]> {
  const { width, height, insets } = DEVICES[variant.size];
  const page = await browser.newPage({
    baseURL: values.url,
    viewport: { width, height },
    deviceScaleFactor: Number(values["pixel-ratio"]),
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
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const scenarios = await listScenarios(browser);
    const variants = sizes.flatMap((size) => languages.map((language) => ({ size, language })));
    const batches = range(0, scenarios.length, BATCH_SIZE).map((start) => scenarios.slice(start, start + BATCH_SIZE));
    const texts = await pLimit(Number(values.workers)).map(cross(batches, variants), ([batch, variant]) =>
      captureBatch(browser, batch, variant),
    );
    if (values["list-unshown"]) {
      for (const key of listUnshownKeys([...new Set(texts.flat())])) console.error(`no screenshot shows ${key}`);
    }
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
