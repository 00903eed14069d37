import { range } from "d3-array";
import { getLineLengthM } from "@/domain/geo/line";
import {
  applyFixPipeline,
  createPolylinePlan,
  generatePathFixes,
  simulateGuidance,
} from "@dev/navigation/simulate-guidance";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { MAX_ARRIVAL_LEAD_M, readReferenceLines, type ReferenceLine } from "./routing-references";

const SPEED_MPS = 14;
const PARKED_FIX_COUNT = 25;

const isInTunnel = (timeMs: number) => timeMs % 70_000 > 40_000;

function driveRoute({ pairIndex, polyline }: ReferenceLine) {
  const plan = createPolylinePlan(polyline);
  const movingFixes = generatePathFixes(polyline, { speedMps: SPEED_MPS });
  const lastFix = movingFixes.at(-1);
  if (!lastFix) throw new RangeError(`polyline of pairIndex ${pairIndex} has fewer than 2 points`);
  const parkedFixes = range(PARKED_FIX_COUNT).map((index) => ({
    ...lastFix,
    speedMps: 0,
    ts: lastFix.ts + (index + 1) * 1000,
  }));
  const exactFixes = [...movingFixes.filter(({ ts }) => !isInTunnel(ts)), ...parkedFixes];
  const fixes = applyFixPipeline(exactFixes.map(createReceiverNoise("forest", pairIndex + 5)));
  const arrivalFix = fixes[simulateGuidance(plan, fixes).findIndex(({ state }) => state === "arrived")];
  const arrivalLeadM = arrivalFix && getLineLengthM(plan.vertices) - (arrivalFix.ts / 1000) * SPEED_MPS;
  return { pairIndex, arrivalLeadM };
}

describe.each(["helsinki", "monaco", "liechtenstein"])("drives in %s without fixes for 30 s in every 70 s", (area) => {
  let drives: ReturnType<typeof driveRoute>[];

  beforeAll(() => {
    drives = readReferenceLines(area, "drive").map(driveRoute);
  });

  it("all arrive", () => {
    expect(drives.filter(({ arrivalLeadM }) => arrivalLeadM === undefined)).toEqual([]);
  });

  it("none arrives early", () => {
    expect(drives.filter(({ arrivalLeadM = 0 }) => arrivalLeadM > MAX_ARRIVAL_LEAD_M)).toEqual([]);
  });
});
