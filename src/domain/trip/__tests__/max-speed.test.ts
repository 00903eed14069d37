import { measureFixes } from "@dev/trip/measure-fixes";
import { createLeg, generateFixes } from "@dev/trip/synthetic-fixes";

describe("maximum speed", () => {
  it("is the highest reported speed", () => {
    const fixes = generateFixes([createLeg(100, 5), { durationSec: 3, speedMps: 4 }, createLeg(100, 5)]);

    expect(measureFixes(fixes).maxSpeedMps).toBe(4);
  });

  it("is kept when a converging receiver moves the starting point", () => {
    const fixes = generateFixes([{ durationSec: 3, speedMps: 1 }]).map((fix, second) =>
      second < 3 ? { ...fix, hAccM: 45 } : { ...fix, speedMps: null },
    );

    expect(measureFixes(fixes).maxSpeedMps).toBe(1);
  });

  it("ignores a spike in one fix", () => {
    const fixes = generateFixes([{ durationSec: 60, speedMps: 1.5 }]);

    expect(measureFixes(fixes.map((fix, index) => (index === 30 ? { ...fix, speedMps: 25 } : fix))).maxSpeedMps).toBe(
      1.5,
    );
  });

  it("is distance ÷ time without a reported speed", () => {
    const fixes = generateFixes([{ durationSec: 60, speedMps: 1.5 }], { speedMps: null, courseDeg: null });

    expect(measureFixes(fixes).maxSpeedMps).toBeCloseTo(1.5);
  });
});
