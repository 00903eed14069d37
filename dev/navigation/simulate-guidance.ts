import type { Coordinates } from "@/domain/geo/coordinates";
import { unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Fix } from "@/domain/location/fix";
import { INITIAL_FIX_PIPELINE, processFix } from "@/domain/location/fix-pipeline";
import { createRoutePlan, type GuidancePlan } from "@/domain/navigation/guidance-plan";
import { createNavState, type NavState, reduceNavState } from "@/domain/navigation/nav-state";
import { buildRouteFromPolyline } from "@dev/routing/polyline-route";
import { advanceWalker, createWalker, HELSINKI_START, type Walker } from "@dev/simulation/walker";

/** Metres east and north of the walker's default position. */
export type Offset = [x: number, y: number];

export function toCoordinates([x, y]: Offset): Coordinates {
  return unprojectFromPlane(HELSINKI_START, { x, y });
}

/** Parses offsets written as "0,0 0,200 150,200". */
export function parsePath(text: string, origin: Coordinates = HELSINKI_START): Coordinates[] {
  return text.split(" ").map((pair) => {
    const [x = 0, y = 0] = pair.split(",").map(Number);
    return unprojectFromPlane(origin, { x, y });
  });
}

/** A walking route with a turn at every corner of `polyline`. */
export function createPolylinePlan(polyline: Coordinates[]): GuidancePlan {
  const { lat, lon } = polyline[polyline.length - 1] ?? HELSINKI_START;
  return createRoutePlan(buildRouteFromPolyline(polyline), { label: "Hut", lat, lon, source: "map" }, "walk");
}

/** The exact 1 Hz fixes of a walk along `path`. */
export function generatePathFixes(path: Coordinates[], walkerOptions: Partial<Walker> = {}): Fix[] {
  const walker = { ...createWalker(), position: path[0] ?? HELSINKI_START, path: path.slice(1), ...walkerOptions };
  const fixes: Fix[] = [];
  while (walker.path.length > 0) {
    const fix = advanceWalker(walker, 1000, (fixes.length + 1) * 1000);
    if (fix) fixes.push(fix);
  }
  return fixes;
}

/** The fixes that the location service would pass on. */
export function applyFixPipeline(rawFixes: Fix[]): Fix[] {
  let pipeline = INITIAL_FIX_PIPELINE;
  return rawFixes.flatMap((rawFix) => {
    const output = processFix(pipeline, rawFix, { timeMs: rawFix.ts, monotonicMs: rawFix.ts });
    pipeline = output.pipeline;
    if (output.result.type === "provisional") return output.result.fixes.map(({ fix }) => fix);
    return output.result.type === "accepted" ? output.result.accepted.fix : [];
  });
}

/** The state after each fix. */
export function simulateGuidance(plan: GuidancePlan, fixes: readonly Fix[]): NavState[] {
  let navState = createNavState(plan);
  return fixes.map((fix) => (navState = reduceNavState(plan, navState, fix)));
}
