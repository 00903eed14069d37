import type { Page } from "@playwright/test";
import { en } from "@/i18n/locales/en";

const EXCLUDED_KEY_PREFIXES = [
  // Spoken, or shown by the system.
  "navigation.speech.",
  "trek.position.shareText",
  "trip.notification.",
  // Hints and values for screen readers.
  "dashboard.openDashboard",
  "dashboard.openHeadsUp",
  "glasses.brightnessValue",
  "map.storedTrace.open",
  "navigation.guidance.resume",
  // Default names, and words that fill a placeholder of another text.
  "glasses.unnamed",
  "gpx.unnamed",
  "navigation.towards.",
  "navigation.trace.start",
  "regions.download.defaultName",
  "routing.exitOrdinal.",
  "trip.defaultName",
];

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listTemplates(resource: object, keyPrefix = ""): { key: string; template: string }[] {
  return Object.entries(resource).flatMap(([name, value]: [string, string | object]) =>
    typeof value === "string"
      ? [{ key: keyPrefix + name.replace(PLURAL_SUFFIX, ""), template: value }]
      : listTemplates(value, `${keyPrefix}${name}.`),
  );
}

function matchesTemplate(text: string, template: string): boolean {
  return template.split(/{{\w+}}/).every((part) => text.includes(part));
}

/** The texts, labels and placeholders of the elements in the viewport. */
export function readVisibleTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('.device :is([dir="auto"], [aria-label])')]
      .filter((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        return bottom > 0 && top < innerHeight;
      })
      .flatMap((element) => [
        element.dir && element.textContent,
        element.ariaLabel,
        element.getAttribute("placeholder"),
      ])
      .map((text) => text ?? ""),
  );
}

/** The translation keys whose English text, in any plural form, is in none of `texts`. */
export function listUnshownKeys(texts: string[]): string[] {
  const templates = listTemplates(en).filter(
    ({ key }) => !EXCLUDED_KEY_PREFIXES.some((prefix) => key.startsWith(prefix)),
  );
  const unshownKeys = new Set(templates.map(({ key }) => key));
  for (const { key, template } of templates) {
    if (texts.some((text) => matchesTemplate(text, template))) unshownKeys.delete(key);
  }
  return [...unshownKeys];
}
