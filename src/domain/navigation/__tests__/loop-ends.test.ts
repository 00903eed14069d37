import { applyFixPipeline, simulateGuidance } from "@dev/navigation/simulate-guidance";
import { getTarget } from "../target";
import {
  addCorrelatedNoise,
  applyFixes,
  assertForSeeds,
  buildTracePlan,
  createFixAt,
  createTraceSegment,
  generateWalkFixes,
  hasAlarm,
} from "./guidance-fixtures";

const CORNERS = "0,0 0,1000 1500,1000 1500,0";

function createTracePlan(path: string) {
  return buildTracePlan([createTraceSegment(path)]);
}

describe.each([0, 25, 60, 190])("a 5 km loop whose ends are %d m apart", (gapM) => {
  const plan = createTracePlan(`${CORNERS} ${gapM},0`);

  it.each([
    ["its end", `${gapM + 1},0`],
    ["its last section", "900,0"],
    ["beside its last section", "300,-200 300,0"],
  ])("continues from its start for a user who sets off from %s", (_, origin) => {
    expect(applyFixes(plan, generateWalkFixes(`${origin} 0,0 0,100`)).progressM).toBeCloseTo(100, -1);
  });

  describe("with forest noise on the way through its start", () => {
    function simulateApproach(seed: number) {
      const fixes = applyFixPipeline(addCorrelatedNoise(generateWalkFixes("300,0 0,0 0,100"), 5, seed));
      return simulateGuidance(plan, fixes);
    }

    it("raises no alarm", () => {
      assertForSeeds((seed) =>
        expect(hasAlarm(simulateApproach(seed).filter(({ hasJoined }) => hasJoined))).toBe(false),
      );
    });

    it("stays active", () => {
      assertForSeeds((seed) => expect(simulateApproach(seed).at(-1)?.state).toBe("active"));
    });
  });

  it("arrives after the walk around it", () => {
    expect(applyFixes(plan, generateWalkFixes(`300,0 ${CORNERS} ${gapM},0`)).state).toBe("arrived");
  });

  it("arrives when it is joined over 1 km before its end", () => {
    expect(applyFixes(plan, generateWalkFixes(`${gapM + 1010},0 ${gapM},0`)).state).toBe("arrived");
  });
});

it("leads from a loop's end to its start", () => {
  const plan = createTracePlan(`${CORNERS} 150,0`);
  const fix = createFixAt([150, 0]);

  expect(getTarget(plan, applyFixes(plan, [fix]), fix)).toMatchObject({
    bearingDeg: expect.closeTo(270, 0),
    distanceM: expect.closeTo(150, 0),
  });
});

it("does not arrive when the user fetches something from a car at the loop's end", () => {
  const fixes = generateWalkFixes("0,0 150,0 0,0 0,100");

  expect(applyFixes(createTracePlan(`${CORNERS} 150,0`), fixes).progressM).toBeCloseTo(100, -1);
});

it.each([
  ["a trace whose ends are 210 m apart", `${CORNERS} 210,0`, "300,0 210,0"],
  ["a straight trace of 150 m", "0,0 150,0", "120,0 150,0"],
])("arrives when %s is joined near its end", (_, tracePath, walkPath) => {
  expect(applyFixes(createTracePlan(tracePath), generateWalkFixes(walkPath)).state).toBe("arrived");
});

describe("a loop that overlaps its first 180 m", () => {
  const plan = createTracePlan(`${CORNERS} 0,0 0,180`);

  it("is followed all the way to its start", () => {
    expect(hasAlarm(simulateGuidance(plan, generateWalkFixes("500,0 0,0 0,300")))).toBe(false);
  });

  it("raises the off-route alarm on the way to its start", () => {
    expect(applyFixes(plan, generateWalkFixes("500,0 150,0 150,-60"))).toMatchObject({
      state: "offRoute",
      hasJoined: true,
    });
  });
});
