import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/settings";
import { createFormatter } from "../formatter";
import { createRegionFormatter } from "../region-formatter";

function createEnglishFormatter(settings: Partial<Settings> = {}) {
  return createRegionFormatter(
    createFormatter({ ...DEFAULT_SETTINGS, ...settings, locale: "en-GB", uses24HourClock: null }),
  );
}

it.each([
  [0, "0 kB"],
  [999_499, "999 kB"],
  [999_500, "1.0 MB"],
  [9_960_000, "10 MB"],
  [999_500_000, "1.0 GB"],
])("formats %d bytes as %s", (byteCount, expectedText) => {
  expect(createEnglishFormatter().formatBytes(byteCount).text).toBe(expectedText);
});

it.each([
  ["kmh", "12 × 24 km"],
  ["mph", "8 × 15 mi"],
] as const)("gives an area's extent in the distance unit of %s", (speedUnit, expectedText) => {
  expect(createEnglishFormatter({ speedUnit }).formatExtent([9.47, 47.05, 9.63, 47.27]).text).toBe(expectedText);
});
