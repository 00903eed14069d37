import { max, range } from "d3-array";
import { createVertices } from "@/domain/geo/line";
import type { Fix } from "@/domain/location/fix";
import { applyFixPipeline, parsePath, simulateGuidance } from "@dev/navigation/simulate-guidance";
import { WALKING_SPEED_MPS } from "@dev/simulation/walker";
import { createPlan, type GuidancePlan } from "../guidance-plan";
import { getTarget } from "../target";
import {
  addCorrelatedNoise,
  addWhiteNoise,
  applyFixes,
  assertForSeeds,
  createFixAt,
  createTestPlan,
  hasAlarm,
  generateWalkFixes,
} from "./guidance-fixtures";

/** Of a walk along the whole of `plan` at `WALKING_SPEED_MPS`. */
function getMaxProgressErrorM(plan: GuidancePlan, fixes: Fix[]): number {
  const states = simulateGuidance(plan, fixes).filter(({ state }) => state !== "arrived");
  return (
    max(states, ({ progressM }, index) => Math.abs(progressM - ((fixes[index]?.ts ?? 0) / 1000) * WALKING_SPEED_MPS)) ??
    0
  );
}

describe("a 2 km loop whose ends are 8 m apart", () => {
  const LOOP = "0,0 0,500 500,500 500,0 8,0";
  const plan = createTestPlan(LOOP);

  it("has its whole length remaining when the first fix is nearer its end", () => {
    expect(applyFixes(plan, [createFixAt([7, 0])]).remainingM).toBeCloseTo(1992, 0);
  });

  it("arrives only at the end of the walk around it", () => {
    const states = simulateGuidance(plan, generateWalkFixes(`7,0 ${LOOP}`));

    expect(states.findIndex(({ state }) => state === "arrived") * WALKING_SPEED_MPS).toBeGreaterThan(1970);
  });

  it("does not arrive when the user sets off the wrong way and comes back", () => {
    expect(applyFixes(plan, generateWalkFixes("0,0 100,0 0,0")).remainingM).toBeCloseTo(1992, 0);
  });
});

it("counts laps", () => {
  const lap = "0,100 100,100 100,0 0,0";
  const lapsPlan = createTestPlan(`0,0 ${lap} ${lap} ${lap}`);

  expect(applyFixes(lapsPlan, generateWalkFixes(`0,0 ${lap} 0,50`)).remainingM).toBeCloseTo(750, 0);
});

describe("1 km out and back on one line, with ±8 m of noise", () => {
  const plan = createTestPlan("0,0 0,1000 0,0");

  it("has 1,700 m remaining after 300 m", () => {
    assertForSeeds((seed) => {
      const { remainingM } = applyFixes(plan, addWhiteNoise(generateWalkFixes("0,0 0,300"), 8, seed));

      expect(Math.abs(remainingM - 1700)).toBeLessThan(9);
    });
  });

  it("rejoins the return leg after a 60 m detour from it", () => {
    const fixes = generateWalkFixes("0,0 0,1000 0,700 60,700 60,600 0,600 0,590");
    assertForSeeds((seed) => {
      expect(Math.abs(applyFixes(plan, addWhiteNoise(fixes, 8, seed)).remainingM - 590)).toBeLessThan(9);
    });
  });
});

describe("six 80 m switchback legs 15 m apart", () => {
  const SWITCHBACKS = "0,0 80,0 80,15 0,15 0,30 80,30 80,45 0,45 0,60 80,60 80,75 0,75";
  const LEG_AND_BEND_M = 95;
  const plan = createTestPlan(SWITCHBACKS);
  const fixes = generateWalkFixes(SWITCHBACKS, { hAccM: 10 });

  it("skips no leg with ±10 m of noise", () => {
    assertForSeeds((seed) => expect(getMaxProgressErrorM(plan, addWhiteNoise(fixes, 10, seed))).toBeLessThan(30));
  });

  it("raises no alarm with ±10 m of noise", () => {
    assertForSeeds((seed) => expect(hasAlarm(simulateGuidance(plan, addWhiteNoise(fixes, 10, seed)))).toBe(false));
  });

  it("raises no alarm with the correlated noise of a forest", () => {
    assertForSeeds((seed) => {
      expect(hasAlarm(simulateGuidance(plan, addCorrelatedNoise(fixes, 5, seed)))).toBe(false);
    });
  });

  it.each([7, 20, 49, 84])("skips no leg with 10 m of correlated noise from seed %d", (seed) => {
    const noisyFixes = applyFixPipeline(addCorrelatedNoise(fixes, 10, seed));

    expect(getMaxProgressErrorM(plan, noisyFixes)).toBeLessThan(LEG_AND_BEND_M);
  });

  it("skips a leg in at most 1 of 50 walks with 10 m of correlated noise and no reported velocity", () => {
    const maxErrorsM = range(1, 51).map((seed) => {
      const noisyFixes = addCorrelatedNoise(fixes, 10, seed).map((fix) => ({
        ...fix,
        speedMps: null,
        courseDeg: null,
      }));
      return getMaxProgressErrorM(plan, applyFixPipeline(noisyFixes));
    });

    expect(maxErrorsM.filter((errorM) => errorM >= LEG_AND_BEND_M).length).toBeLessThanOrEqual(1);
  });

  it("skips no leg for one fix that is in range of later legs only", () => {
    const outlier = createFixAt([30, 50], { hAccM: 15, ts: 23_000 });

    expect(applyFixes(plan, [...generateWalkFixes("0,0 30,0"), outlier]).progressM).toBeCloseTo(30, -1);
  });

  it("skips no leg when every fix is nearer the next one", () => {
    const biasedFixes = generateWalkFixes("0,10 80,10 80,25 0,25 0,40 80,40 80,55 0,55");

    expect(getMaxProgressErrorM(plan, biasedFixes)).toBeLessThan(60);
  });

  it("skips no leg when inaccurate fixes are two legs off", () => {
    const biasedFixes = generateWalkFixes("0,28 80,28 80,43 0,43 0,58 80,58", { hAccM: 20 });

    expect(getMaxProgressErrorM(plan, biasedFixes)).toBeLessThan(80);
  });

  it("skips no leg during a long rest", () => {
    const restFixes = Array.from({ length: 1800 }, () => createFixAt([30, 14], { speedMps: 0 }));

    expect(applyFixes(plan, [...generateWalkFixes("0,0 30,0"), ...restFixes]).progressM).toBeCloseTo(30, 0);
  });

  it("gives the bearing and distance to the route from 200 m beside it", () => {
    const navState = applyFixes(plan, [createFixAt([0, 0]), ...generateWalkFixes("0,-200 40,-200")]);

    expect(getTarget(plan, navState, createFixAt([40, -200]))).toMatchObject({
      reason: "offRoute",
      bearingDeg: expect.closeTo(0, 0),
      distanceM: expect.closeTo(200, 0),
    });
  });
});

describe.each([18, -18])("a pavement %d m beside two turns that are 12 m apart", (driftM) => {
  const JOG = "0,0 0,100 12,100 12,200";
  const { destination } = createTestPlan(JOG);
  const steps = [1, 2, 3].map((endIndex) => ({ endIndex, isOffPath: false }));
  const plan = createPlan({ kind: "trace", destination, travelMode: "walk", steps }, createVertices(parsePath(JOG)));
  const pavement = `${driftM},0 ${driftM},${100 - driftM} ${12 + driftM},${100 - driftM} ${12 + driftM},170`;
  const states = simulateGuidance(plan, generateWalkFixes(pavement));

  it("shows the turns in order", () => {
    const stepIndices = states.map(({ stepIndex }) => stepIndex);

    expect(stepIndices.filter((stepIndex, index) => stepIndex !== stepIndices[index - 1])).toEqual([0, 1, 2]);
  });

  it("raises no alarm", () => {
    expect(hasAlarm(states)).toBe(false);
  });
});

it("keeps progressM within 5 m of a car that turns back around a roundabout", () => {
  const path = "200,3 10,3 5,10 -5,10 -10,0 -5,-10 5,-10 10,-3 200,-3 200,-200";
  const states = simulateGuidance(createTestPlan(path), generateWalkFixes(path, { speedMps: 8 })).slice(0, 60);

  expect(max(states, ({ progressM }, index) => Math.abs(progressM - (index + 1) * 8))).toBeLessThan(5);
});

it("raises no alarm when a long out-and-back line is joined on its return leg", () => {
  expect(hasAlarm(simulateGuidance(createTestPlan("0,0 0,8000 0,0"), generateWalkFixes("0,500 0,0")))).toBe(false);
});

it("takes progressM from an inaccurate fix on the line, and not from its smoothed position", () => {
  const fixes = [createFixAt([0, 100]), createFixAt([0, 130], { hAccM: 50, ts: 1000 })];

  expect(applyFixes(createTestPlan("0,0 0,500"), fixes).progressM).toBeCloseTo(130, 0);
});
