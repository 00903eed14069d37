import { createUniqueNamer, getBackupFileName, getFileStem } from "../file-names";

it.each([
  ["Pöyris & <Näkkälä>", "Pöyris & _Näkkälä_"],
  ["Walk 12/9 10:30", "Walk 12_9 10_30"],
  ["../secret", "_secret"],
  [".hidden", "hidden"],
  ["CON", "_"],
])("gives the trace %j the file stem %j", (name, expectedStem) => {
  expect(getFileStem(name)).toBe(expectedStem);
});

it("keeps the longest name within 255 bytes", () => {
  expect(new TextEncoder().encode(`${getFileStem("🏔".repeat(60))} (20000).gpx`).length).toBeLessThanOrEqual(255);
});

it("numbers stems that a case-insensitive file system would confuse", () => {
  expect(["Walk", "Walk (2)", "walk", "Walk"].map(createUniqueNamer())).toEqual([
    "Walk",
    "Walk (2)",
    "walk (3)",
    "Walk (4)",
  ]);
});

it.each([0, 23])("names a backup made in hour %i for the local date", (hour) => {
  expect(getBackupFileName(new Date(2026, 8, 12, hour, 30).getTime())).toBe("Taival-2026-09-12.zip");
});
