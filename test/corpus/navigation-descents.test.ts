import { readFileSync } from "node:fs";
import { maxIndex, range } from "d3-array";
import { normalizeSignedAngleDeg } from "@/domain/geo/angles";
import { getBearingDeg, getDistanceM } from "@/domain/geo/coordinates";
import { createVertices, getVertex, interpolateVertex, type LineVertex } from "@/domain/geo/line";
import type { GuidancePlan } from "@/domain/navigation/guidance-plan";
import { createNavState, reduceNavState } from "@/domain/navigation/nav-state";
import { removeSideTrips } from "@/domain/navigation/side-trips";
import { getTarget } from "@/domain/navigation/target";
import { createTracePlanBuilder } from "@/domain/navigation/trace-plan";
import type { TracePoint } from "@/domain/traces/trace";
import { importFiles } from "@dev/gpx/transfer-files";
import { launchApp } from "@dev/simulation/simulated-app";
import { readAllPoints } from "../read-all-points";
import { getCorpusPath } from "./corpus-path";

const MAX_ARROW_ERROR_DEG = 100;

async function readHike(fileName: string): Promise<TracePoint[]> {
  const app = await launchApp();
  const { traces } = await importFiles(app, { [fileName]: readFileSync(getCorpusPath("gpx", fileName)) });
  return readAllPoints(app, traces[0]?.id ?? "");
}

function buildReturnPlan(points: TracePoint[]): Promise<GuidancePlan> {
  const builder = createTracePlanBuilder("reverse");
  builder.addPoints(points);
  const plan = builder.buildPlan("Start");
  if (!plan) throw new Error("points must leave the first point");
  return removeSideTrips(plan, () => Promise.resolve());
}

/** The hiker's way is read both 30 m along it and 40 m out, because a rest misleads the first and a bend the second. */
function isArrowAway(plan: GuidancePlan, hike: LineVertex[], index: number): boolean {
  const position = getVertex(hike, index);
  const fix = { ...position, altM: null, speedMps: 0, courseDeg: null, hAccM: 8, vAccM: null, ts: 0 };
  const { bearingDeg } = getTarget(plan, reduceNavState(plan, createNavState(plan), fix), fix);
  const pointAlong = interpolateVertex(hike, position.progressM + 30);
  const pointOut = hike.slice(index).find((vertex) => getDistanceM(position, vertex) > 40) ?? pointAlong;
  return [pointAlong, pointOut].every(
    (point) => Math.abs(normalizeSignedAngleDeg(bearingDeg - getBearingDeg(position, point))) > MAX_ARROW_ERROR_DEG,
  );
}

it.each([
  { fileName: "hike-gaia-san-jacinto.gpx", indexStep: 5, maxAwayCount: 3 },
  { fileName: "hike-trailsense-mt-beacon.gpx", indexStep: 1, maxAwayCount: 4 },
])(
  "Back to start points away from the descent of $fileName at no more than $maxAwayCount points",
  async ({ fileName, indexStep, maxAwayCount }) => {
    const points = await readHike(fileName);
    const hike = createVertices(points);
    const summitIndex = maxIndex(points, ({ altM }) => altM);
    const returnIndex = hike.findIndex(
      (vertex, index) => index > summitIndex && getDistanceM(vertex, getVertex(hike, 0)) < 40,
    );
    const startIndices = range(summitIndex + 1, returnIndex < 0 ? hike.length - 1 : returnIndex, indexStep);

    const awayIndices: number[] = [];
    for (const index of startIndices) {
      if (isArrowAway(await buildReturnPlan(points.slice(0, index + 1)), hike, index)) awayIndices.push(index);
    }

    console.log(`${fileName}: away at ${awayIndices.length} of ${startIndices.length}: ${awayIndices.join(", ")}`);
    expect(awayIndices.length).toBeLessThanOrEqual(maxAwayCount);
  },
);
