import { createFix, generateFixes, START_TIME_MS } from "@dev/trip/synthetic-fixes";
import type { Fix } from "../fix";
import { INITIAL_FIX_PIPELINE, processFix } from "../fix-pipeline";
import { createRepeatFilter } from "../repeat-filter";

const WALK = generateFixes([{ durationSec: 9, speedMps: 1.5, courseDeg: 90 }]);

/** Delivers one fix per second, and returns the accepted ones. `getTimeMs` is the device's clock. */
function acceptFixes(fixes: Fix[], getTimeMs = (index: number) => START_TIME_MS + index * 1000): Fix[] {
  let pipeline = INITIAL_FIX_PIPELINE;
  const { admitFix } = createRepeatFilter();
  return fixes.flatMap((fix, index) => {
    if (!admitFix(fix)) return [];
    const processed = processFix(pipeline, fix, { timeMs: getTimeMs(index), monotonicMs: index * 1000 });
    pipeline = processed.pipeline;
    return processed.result.type === "accepted" ? [processed.result.accepted.fix] : [];
  });
}

describe("values", () => {
  it.each([
    [50, 1],
    [50.1, 0],
  ])("with hAccM %d, accepts %d fixes", (hAccM, expectedCount) => {
    expect(acceptFixes([createFix({ hAccM })])).toHaveLength(expectedCount);
  });

  it.each([{ lat: 0, lon: 0 }, { lat: 90.1 }, { lon: -181 }, { lat: NaN }, { hAccM: -1 }, { hAccM: NaN }, { ts: NaN }])(
    "rejects a fix with %o",
    (overrides) => {
      expect(acceptFixes([createFix(overrides)])).toEqual([]);
    },
  );

  it("replaces invalid optional values with null", () => {
    const fixes = acceptFixes([createFix({ speedMps: -1, courseDeg: -1, altM: Infinity, vAccM: NaN })]);

    expect(fixes).toMatchObject([{ speedMps: null, courseDeg: null, altM: null, vAccM: null }]);
  });
});

describe("time", () => {
  const createFixesAt = (offsetsMs: number[]) =>
    offsetsMs.map((offsetMs) => createFix({ ts: START_TIME_MS + offsetMs }));

  it("drops duplicates and late fixes", () => {
    expect(acceptFixes(createFixesAt([0, 0, 2000, 1000, 0, 5000])).map((fix) => fix.ts - START_TIME_MS)).toEqual([
      0, 2000, 5000,
    ]);
  });

  it("detects a wrong device clock when two sources report different altitudes for each time", () => {
    const fixes = createFixesAt([0, 2000, 4000]).flatMap((fix) => [fix, { ...fix, altM: null }]);

    expect(acceptFixes(fixes, (index) => Date.UTC(2010, 0) + index * 1000)).toHaveLength(1);
  });

  it("corrects a GPS week rollover", () => {
    const nowMs = Date.parse("2023-11-30T12:00Z");

    expect(acceptFixes([createFix({ ts: Date.parse("2004-04-15T12:00Z") })], () => nowMs)).toMatchObject([
      { ts: nowMs },
    ]);
  });

  it.each(["0000-01-01T00:00Z", "1970-01-01T00:00Z", "2099-01-01T00:00Z"])("drops only the fix stamped %s", (time) => {
    const fixes = acceptFixes(createFixesAt([0, Date.parse(time) - START_TIME_MS, 2000]));

    expect(fixes.map((fix) => fix.ts - START_TIME_MS)).toEqual([0, 2000]);
  });

  describe.each([-600_000, 600_000])("after a clock correction of %d ms", (shiftMs) => {
    const getTimeMs = (index: number) => START_TIME_MS + index * 1000 + (index >= 5 ? shiftMs : 0);
    const expectedTimes = WALK.map((_, index) => getTimeMs(index));

    it("accepts fixes that follow the device's clock", () => {
      const fixes = WALK.map((fix, index) => ({ ...fix, ts: getTimeMs(index) }));

      expect(acceptFixes(fixes, getTimeMs).map((fix) => fix.ts)).toEqual(expectedTimes);
    });

    it("converts fixes that keep satellite time", () => {
      expect(acceptFixes(WALK, getTimeMs).map((fix) => fix.ts)).toEqual(expectedTimes);
    });
  });

  it("drops a late fix whose time matches a device clock that is 8 s behind", () => {
    const fixes = acceptFixes([...WALK, ...WALK.slice(3, 4)], (index) => START_TIME_MS + index * 1000 - 8000);

    expect(fixes).toHaveLength(WALK.length);
  });

  it("drops a fix that is delivered again just after both clocks are set back by 8 s", () => {
    const getTimeMs = (index: number) => START_TIME_MS + index * 1000 - (index > 0 ? 8000 : 0);

    const fixes = acceptFixes(createFixesAt([0, -7000, 0, -5000]), getTimeMs);

    expect(fixes.map((fix) => fix.ts - START_TIME_MS)).toEqual([0, -7000, -5000]);
  });

  describe("when a time recurs after both clocks are set back by 8 s", () => {
    const getTimeMs = (index: number) => START_TIME_MS + index * 1000 - (index > 0 ? 8000 : 0);
    const fixes = WALK.map((fix, index) => ({ ...fix, ts: getTimeMs(index) }));

    it("accepts a new fix with that time", () => {
      expect(acceptFixes(fixes, getTimeMs)).toEqual(fixes);
    });

    it.each([{}, { altM: null }])("drops the old fix with that time, changed by %j", (changes) => {
      expect(acceptFixes([...fixes.slice(0, 8), createFix({ ...fixes[0], ...changes })], getTimeMs)).toEqual(
        fixes.slice(0, 8),
      );
    });
  });

  it("accepts fixes from the third on after the receiver's clock alone is set back", () => {
    const fixes = WALK.map((fix, index) => (index < 5 ? { ...fix, ts: fix.ts + 60_000 } : fix));

    expect(acceptFixes(fixes).slice(-3)).toEqual(WALK.slice(-3));
  });

  it("drops only two fixes after one that is stamped 8 s ahead", () => {
    const fixes = WALK.map((fix, index) => (index === 1 ? { ...fix, ts: fix.ts + 8000 } : fix));

    expect(acceptFixes(fixes).slice(2)).toEqual(WALK.slice(4));
  });

  it("accepts fixes from the third on when the device's clock is years off", () => {
    expect(acceptFixes(WALK, (index) => Date.UTC(2010, 0) + index * 1000)).toHaveLength(WALK.length - 2);
  });

  it("detects a wrong device clock when a second source repeats each fix after the next one", () => {
    const fixes = createFixesAt([0, 1000, 0, 3000, 1000, 5000, 3000, 7000]);

    expect(acceptFixes(fixes, (index) => Date.UTC(2010, 0) + index * 1000)).toHaveLength(3);
  });
});

describe("speed and course", () => {
  function getLastFix(overrides: Partial<Fix>): Fix | undefined {
    return acceptFixes(WALK.map((fix) => ({ ...fix, ...overrides }))).at(-1);
  }

  it("uses the reported values", () => {
    expect(getLastFix({ speedMps: 1.2, courseDeg: 80 })).toMatchObject({ speedMps: 1.2, courseDeg: 80 });
  });

  it.each([null, 0])("derives both from positions when speedMps is %s during a walk", (speedMps) => {
    const fix = getLastFix({ speedMps, courseDeg: null });

    expect(fix).toMatchObject({ speedMps: expect.closeTo(1.5), courseDeg: expect.closeTo(90) });
  });

  it("derives a speed of 0 from jitter", () => {
    const legs = [0, 180, 90, 270, 0].map((courseDeg) => ({ durationSec: 1, speedMps: 4, courseDeg }));

    expect(acceptFixes(generateFixes(legs, { speedMps: null, courseDeg: null })).at(-1)?.speedMps).toBe(0);
  });

  it("has no course at a standstill", () => {
    const fixes = generateFixes([{ durationSec: 5, speedMps: 0.05 }], { courseDeg: 217 });

    expect(acceptFixes(fixes).at(-1)?.courseDeg).toBeNull();
  });

  it("shows a reported halt at once", () => {
    const legs = [
      { durationSec: 20, speedMps: 1.5 },
      { durationSec: 1, speedMps: 0 },
    ];

    expect(acceptFixes(generateFixes(legs)).at(-1)?.speedMps).toBe(0);
  });
});
