import { readFileSync } from "node:fs";
import { decode } from "@mapbox/polyline";
import { max, quantile, sum } from "d3-array";
import { z } from "zod";
import type { Fix } from "@/domain/location/fix";
import { INITIAL_FIX_PIPELINE, processFix } from "@/domain/location/fix-pipeline";
import { getLastVertex } from "@/domain/navigation/line";
import { createPolylinePlan, generatePathFixes, simulateGuidance } from "@dev/navigation/simulate-guidance";
import { WALKING_SPEED_MPS } from "@dev/simulation/walker";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { getCorpusPath } from "./corpus-path";

/** Along the route: the 20 m arrival radius, a last corner inside it, and the receiver's error. */
const MAX_ARRIVAL_LEAD_M = 55;

const referenceSchema = z.object({
  pairs: z.array(z.object({ index: z.number(), walk: z.object({ polyline6: z.string() }) })).length(100),
});

/** The fixes that the location service would pass on. */
function filterFixes(rawFixes: Fix[]): Fix[] {
  let pipeline = INITIAL_FIX_PIPELINE;
  return rawFixes.flatMap((rawFix) => {
    const output = processFix(pipeline, rawFix, { timeMs: rawFix.ts, monotonicMs: rawFix.ts });
    pipeline = output.pipeline;
    if (output.result.type === "provisional") return output.result.fixes.map(({ fix }) => fix);
    return output.result.type === "accepted" ? output.result.accepted.fix : [];
  });
}

function walkRoute(polyline6: string, pairIndex: number) {
  const polyline = decode(polyline6, 6).map(([lat, lon]) => ({ lat, lon }));
  const plan = createPolylinePlan(polyline);
  const totalM = getLastVertex(plan.vertices).progressM;
  const fixes = filterFixes(generatePathFixes(polyline).map(createReceiverNoise("forest", pairIndex + 1)));
  const walkedM = fixes.map(({ ts }) => Math.min(totalM, (ts / 1000) * WALKING_SPEED_MPS));
  const states = simulateGuidance(plan, fixes);
  const arrivalIndex = states.findIndex(({ state }) => state === "arrived");
  return {
    pairIndex,
    totalM,
    hasArrived: arrivalIndex >= 0,
    arrivalLeadM: totalM - (walkedM[arrivalIndex] ?? totalM),
    hasOffRouteAlarm: states.some(({ state }) => state === "offRoute"),
    hasWrongWayAlarm: states.some(({ direction }) => direction.isWrongWay),
    errorsM: states.slice(0, arrivalIndex).map(({ progressM }, index) => Math.abs(progressM - (walkedM[index] ?? 0))),
  };
}

type Walk = ReturnType<typeof walkRoute>;

describe.each(["helsinki", "monaco", "liechtenstein"])("100 walks in %s with 5 m correlated noise", (area) => {
  let walks: Walk[];

  function findPairIndices(isMatch: (walk: Walk) => boolean): number[] {
    return walks.filter(isMatch).map(({ pairIndex }) => pairIndex);
  }

  beforeAll(() => {
    const json = readFileSync(getCorpusPath("routing", "reference", `${area}.json`), "utf8");
    walks = referenceSchema.parse(JSON.parse(json)).pairs.map(({ index, walk }) => walkRoute(walk.polyline6, index));
    const errorsM = walks.flatMap((walk) => walk.errorsM);
    console.log(
      `${area}: ${(sum(walks, (walk) => walk.totalM) / 1000).toFixed(0)} km, ` +
        `progress error p99 ${quantile(errorsM, 0.99)?.toFixed(1)} m, max ${max(errorsM)?.toFixed(0)} m, ` +
        `arrival lead max ${max(walks, (walk) => walk.arrivalLeadM)?.toFixed(0)} m`,
    );
  });

  it("all arrive", () => {
    expect(findPairIndices((walk) => !walk.hasArrived)).toEqual([]);
  });

  it("none arrives early", () => {
    expect(findPairIndices((walk) => walk.arrivalLeadM > MAX_ARRIVAL_LEAD_M)).toEqual([]);
  });

  it("none raises an off-route alarm", () => {
    expect(findPairIndices((walk) => walk.hasOffRouteAlarm)).toEqual([]);
  });

  it("none raises a wrong-way alarm", () => {
    expect(findPairIndices((walk) => walk.hasWrongWayAlarm)).toEqual([]);
  });
});
