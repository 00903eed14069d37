import { readdirSync, readFileSync } from "node:fs";
import { strToU8 } from "fflate";
import type { Coordinates } from "@/domain/geo/coordinates";
import { MIN_LEG_M } from "@/domain/routing/steps/condense-maneuvers";
import { FAKE_ROUTER_URL } from "@dev/routing/fake-valhalla-server";
import { launchApp } from "@dev/simulation/simulated-app";
import { getCorpusPath } from "./corpus-path";

interface Recording {
  request: { body: { locations?: Coordinates[]; costing?: string; language?: string } };
  response: { status: number; body: { trip?: { summary: { length: number } } } };
}

/** For the recordings of requests that lack a location. */
const HELSINKI = { lat: 60.1708, lon: 24.9414 };

const EXPECTED_FAILURES: Record<string, string> = {
  // These two have status 200, and end 2.8 km and 10 km short of the destination.
  "edge-mountain-default-difficulty.json": "noRoute",
  "edge-silent-snap-10km.json": "noRoute",
  "error-far-from-road.json": "noRoute",
  "error-no-route.json": "noRoute",
  "error-search-cutoff.json": "noRoute",
  "error-too-long.json": "tooFar",
  "error-malformed-json.json": "invalidReply",
  "error-one-location.json": "invalidReply",
  "error-unknown-costing.json": "invalidReply",
};

function readRecording(fileName: string): Recording {
  return JSON.parse(readFileSync(getCorpusPath("routing", "replies", fileName), "utf8")) as Recording;
}

async function replayRecording(fileName: string) {
  const { request, response } = readRecording(fileName);
  const { adapters, runtime } = await launchApp({ settings: { routerUrl: FAKE_ROUTER_URL } });
  const reply = { status: response.status, body: strToU8(JSON.stringify(response.body)) };
  adapters.network.servers.set(FAKE_ROUTER_URL, async () => reply);

  const { locations: [from = HELSINKI, to = HELSINKI] = [], costing, language } = request.body;
  return runtime.routing.route(
    from,
    to,
    costing === "auto" ? "drive" : "walk",
    language?.startsWith("fi") ? "fi" : "en",
  );
}

it.each(Object.entries(EXPECTED_FAILURES))("rejects %s as %s", async (fileName, failure) => {
  await expect(replayRecording(fileName)).rejects.toMatchObject({ failure });
});

const routeFileNames = readdirSync(getCorpusPath("routing", "replies")).filter((name) => !EXPECTED_FAILURES[name]);

describe.each(routeFileNames)("the route of %s", (fileName) => {
  it("has the engine's length, plus the gaps at its ends", async () => {
    const engineLengthM = 1000 * (readRecording(fileName).response.body.trip?.summary.length ?? NaN);

    const { totalM } = await replayRecording(fileName);

    expect(Math.abs(totalM - engineLengthM)).toBeLessThan(50);
  });

  it("has no leg too short to show", async () => {
    const { steps, totalM } = await replayRecording(fileName);

    expect(steps.filter(({ distanceM }) => distanceM < Math.min(MIN_LEG_M, totalM))).toEqual([]);
  });

  it("has a complete instruction for each step", async () => {
    const { steps } = await replayRecording(fileName);

    for (const { instruction } of steps) expect(instruction).toMatch(/^[A-Z][^{}]+$/);
  });
});
