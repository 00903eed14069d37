import { max, quantile, sum } from "d3-array";
import { getLineLengthM } from "@/domain/geo/line";
import {
  applyFixPipeline,
  createPolylinePlan,
  generatePathFixes,
  simulateGuidance,
} from "@dev/navigation/simulate-guidance";
import { WALKING_SPEED_MPS } from "@dev/simulation/walker";
import { createReceiverNoise } from "@dev/trip/receiver-noise";
import { MAX_ARRIVAL_LEAD_M, type ReferenceLine, readReferenceLines } from "./routing-references";

function walkRoute({ pairIndex, polyline }: ReferenceLine) {
  const plan = createPolylinePlan(polyline);
  const totalM = getLineLengthM(plan.vertices);
  const fixes = applyFixPipeline(generatePathFixes(polyline).map(createReceiverNoise("forest", pairIndex + 1)));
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
    walks = readReferenceLines(area, "walk").map(walkRoute);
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
