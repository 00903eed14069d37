import type { Tags } from "@/domain/routing/walking/way";
import { createBarrier, createWay, expectLengthM, findRoute } from "./test-map";

const DIRECT_M = 300;
const DETOUR_M = 500;
const detour = createWay({}, [0, 0], [0, 100], [300, 100], [300, 0]);

/** The walk starts and ends a metre outside the junctions at which the direct way and the detour part. */
const approaches = [createWay({}, [-50, 0], [0, 0]), createWay({}, [300, 0], [350, 0])];

function createDirectWay(tags: Tags) {
  return createWay(tags, [0, 0], [150, 0], [300, 0]);
}

function findRouteAcross(features: GeoJSON.Feature[], maxHikingDifficulty = 3) {
  return findRoute([...approaches, ...features], [-1, 0], [301, 0], { maxHikingDifficulty });
}

describe("foot access", () => {
  it.each<Tags>([
    { highway: "residential" },
    { highway: "track", access: "forestry", foot: "yes" },
    { highway: "cycleway", foot: "designated" },
    { highway: "steps" },
  ])("takes a direct way tagged %j", async (tags) => {
    expectLengthM(await findRouteAcross([createDirectWay(tags), detour]), DIRECT_M);
  });

  it.each<Tags>([
    { foot: "no" },
    { access: "no" },
    { highway: "motorway" },
    { highway: "motorway", foot: "yes" },
    { highway: "trunk", motorroad: "yes" },
    { highway: "cycleway" },
    { highway: "via_ferrata" },
  ])("never uses a way tagged %j", async (tags) => {
    const route = await findRouteAcross([createDirectWay(tags), createWay({}, [0, 0], [150, 5000], [300, 0])]);

    expect(route.totalM).toBeGreaterThan(9900);
  });

  it("does not cut through a private road", async () => {
    expectLengthM(await findRouteAcross([createDirectWay({ access: "private" }), detour]), DETOUR_M);
  });

  it("uses a private road to reach a destination on it", async () => {
    expectLengthM(await findRoute([...approaches, createDirectWay({ access: "private" })], [-50, 0], [150, 0]), 200);
  });

  it.each<[Tags, number]>([
    [{ barrier: "gate" }, DIRECT_M],
    [{ barrier: "gate", access: "no", foot: "yes" }, DIRECT_M],
    [{ barrier: "gate", access: "private" }, DETOUR_M],
    [{ barrier: "gate", locked: "yes" }, DETOUR_M],
    [{ barrier: "fence" }, DETOUR_M],
  ])("with a barrier tagged %j, walks %i m", async (tags, expectedM) => {
    expectLengthM(await findRouteAcross([createDirectWay({}), createBarrier(tags, [150, 0]), detour]), expectedM);
  });

  it("follows a one-way path in its direction", async () => {
    expectLengthM(await findRouteAcross([createDirectWay({ "oneway:foot": "yes" }), detour]), DIRECT_M);
  });

  it("goes round rather than back along a one-way path", async () => {
    expectLengthM(await findRoute([createDirectWay({ "oneway:foot": "yes" }), detour], [200, 0], [100, 0]), 700);
  });
});

describe("preferences", () => {
  const slightlyLongerPath = createWay({}, [0, 0], [0, 10], [300, 10], [300, 0]);

  it("prefers a slightly longer path to a main road", async () => {
    expectLengthM(await findRouteAcross([createDirectWay({ highway: "primary" }), slightlyLongerPath]), 320);
  });

  it("stays on a main road that has a pavement", async () => {
    const road = createDirectWay({ highway: "primary", sidewalk: "both" });

    expectLengthM(await findRouteAcross([road, slightlyLongerPath]), DIRECT_M);
  });

  it("prefers an easy detour to a permitted mountain path", async () => {
    expectLengthM(await findRouteAcross([createDirectWay({ sac_scale: "mountain_hiking" }), detour]), DETOUR_M);
  });

  it("walks round rather than take a ferry", async () => {
    expectLengthM(await findRouteAcross([createDirectWay({ route: "ferry" }), detour]), DETOUR_M);
  });

  it("takes a ferry that is the only connection", async () => {
    const route = await findRoute([...approaches, createDirectWay({ route: "ferry" })], [-50, 0], [350, 0]);

    expect(route.steps[0]?.instruction).toBe("Take the ferry");
  });

  it("announces a ferry that leaves from the start", async () => {
    const route = await findRoute([...approaches, createDirectWay({ route: "ferry" })], [0, 0], [350, 0]);

    expect(route.startTurn?.instruction).toBe("Take the ferry");
  });
});

describe("hiking difficulty", () => {
  const gradeThreePath = createDirectWay({ sac_scale: "demanding_mountain_hiking" });
  const gradeFourPath = createDirectWay({ sac_scale: "alpine_hiking" });

  it("reports the hardest grade of a route at the limit", async () => {
    expect((await findRouteAcross([gradeThreePath])).hardestGrade).toBe(3);
  });

  it("reports no grade for ungraded ways", async () => {
    expect((await findRouteAcross([detour])).hardestGrade).toBeNull();
  });

  it("takes any detour to stay within the limit", async () => {
    const route = await findRouteAcross([gradeFourPath, createWay({}, [0, 0], [150, 5000], [300, 0])]);

    expect(route.totalM).toBeGreaterThan(9900);
  });

  it("names the lowest sufficient grade when only harder paths exist", async () => {
    const shortGradeFivePath = createDirectWay({ sac_scale: "demanding_alpine_hiking" });
    const longGradeFourPath = createWay({ sac_scale: "alpine_hiking" }, [0, 0], [150, 500], [300, 0]);

    await expect(findRouteAcross([shortGradeFivePath, longGradeFourPath])).rejects.toMatchObject({
      failure: "tooDifficult",
      requiredGrade: 4,
    });
  });

  it("uses the harder path once Settings permit it", async () => {
    expectLengthM(await findRouteAcross([gradeFourPath], 4), DIRECT_M);
  });

  it.each<[Tags, number]>([
    [{ sac_scale: "T5" }, 5],
    [{ sac_scale: "mountain_hiking;alpine_hiking" }, 4],
    [{ via_ferrata_scale: "3" }, 6],
  ])("reads %j as grade %i", async (tags, requiredGrade) => {
    await expect(findRouteAcross([createDirectWay(tags)])).rejects.toMatchObject({ requiredGrade });
  });

  it("does not replace the last 55 m of a harder path with an off-path leg", async () => {
    await expect(findRoute([...approaches, gradeFourPath], [-50, 0], [55, 0])).rejects.toMatchObject({
      failure: "tooDifficult",
    });
  });

  it("accepts a destination 45 m along a harder path, with an off-path leg", async () => {
    const route = await findRoute([...approaches, gradeFourPath], [-50, 0], [45, 0]);

    expect(route.steps.at(-1)?.isOffPath).toBe(true);
  });
});

describe("walking time", () => {
  it.each<[Tags, number]>([
    [{}, 15],
    [{ sac_scale: "mountain_hiking" }, 24],
  ])("takes 1.2 km tagged %j in %i minutes", async (tags, expectedMinutes) => {
    const route = await findRoute([createWay(tags, [0, 0], [1200, 0])], [0, 0], [1200, 0]);

    expect(route.durationMs / 60_000).toBeCloseTo(expectedMinutes, 1);
  });

  it("gives each step the time of its own ways", async () => {
    const ways = [createWay({}, [0, 0], [400, 0]), createWay({ highway: "steps" }, [400, 0], [500, 0])];

    const { steps } = await findRoute(ways, [0, 0], [500, 0]);

    expect(steps.map(({ durationMs }) => Math.round(durationMs / 60_000))).toEqual([5, 3]);
  });
});
