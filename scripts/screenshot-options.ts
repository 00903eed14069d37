import { parseArgs } from "node:util";

export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20 }, device: "phone" },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 24 }, device: "phone" },
  "large-text": { width: 390, height: 844, insets: { top: 47, bottom: 24 }, device: "phone" },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 20 }, device: "phone" },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, device: "tablet" },
  "tablet-portrait": { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, device: "tablet" },
} as const;

function parseList<Value extends string>(optionName: string, text: string, allowedValues: Value[]): Value[] {
  return text.split(",").map((item) => {
    const value = allowedValues.find((allowedValue) => allowedValue === item);
    if (!value) throw new RangeError(`${optionName} must list only ${allowedValues.join(", ")}, received ${item}`);
    return value;
  });
}

function parsePositiveNumber(optionName: string, text: string): number {
  if (!(Number(text) > 0)) throw new RangeError(`${optionName} must be a positive number, received ${text}`);
  return Number(text);
}

export type ScreenshotOptions = ReturnType<typeof parseScreenshotOptions>;

export function parseScreenshotOptions() {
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
  return {
    scenarioPatterns,
    url: values.url,
    sizes: parseList("--sizes", values.sizes, Object.keys(DEVICES) as (keyof typeof DEVICES)[]),
    languages: parseList("--languages", values.languages, ["en", "fi"]),
    themes: parseList("--themes", values.themes, ["light", "dark"]),
    workerCount: parsePositiveNumber("--workers", values.workers),
    pixelRatio: parsePositiveNumber("--pixel-ratio", values["pixel-ratio"]),
    listsUnshownKeys: values["list-unshown"],
    outputDirectory: values["output-directory"],
  };
}
