import type { Settings } from "@/domain/settings/settings";
import { createRegionFormatter } from "../region-formatter";
import { createTestFormatter } from "./create-test-formatter";

function createEnglishFormatter(settings: Partial<Settings> = {}) {
  return createRegionFormatter(createTestFormatter(settings));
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
