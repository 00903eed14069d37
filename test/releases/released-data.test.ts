import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { glassesStateAtom } from "@/atoms/glasses-atoms";
import { markedDestinationAtom } from "@/atoms/navigation-atoms";
import { settingsAtom } from "@/atoms/settings-atoms";
import { tripAtom } from "@/atoms/trip-atoms";
import { exportTrace } from "@dev/gpx/transfer-files";
import { LIBRARY } from "@dev/navigation/sample-destinations";
import { launchApp, type SimulatedApp } from "@dev/simulation/simulated-app";
import type { Snapshot } from "@dev/simulation/simulator";
import { HELSINKI_START } from "@dev/simulation/walker";
import { listWaypoints } from "@test/list-waypoints";

function readSnapshot(directory: string): Snapshot {
  const regionDirectory = path.join(directory, "regions");
  return {
    ...(JSON.parse(readFileSync(path.join(directory, "device.json"), "utf8")) as Snapshot),
    databaseBytes: readFileSync(path.join(directory, "taival.db")),
    regionFiles: Object.fromEntries(
      readdirSync(regionDirectory).map((name) => [name, readFileSync(path.join(regionDirectory, name))]),
    ),
  };
}

const versions = readdirSync(__dirname).filter((name) => /^[\d.]+$/.test(name));

describe.each(versions)("the data stored by version %s", (version) => {
  let app: SimulatedApp;

  async function getStoredTraceId(): Promise<string> {
    return (await app.runtime.traces.listTraces("", 10)).items[0]?.id ?? "";
  }

  beforeEach(async () => {
    app = await launchApp({ snapshot: readSnapshot(path.join(__dirname, version)) });
  });

  it("keeps the trace's totals", async () => {
    const detail = await app.runtime.traces.loadDetail(await getStoredTraceId());

    expect(detail?.trace).toMatchObject({ durationMs: 300_000, distanceM: expect.closeTo(415, -1) });
  });

  it("exports every point of the trace", async () => {
    const { bytes } = await exportTrace(app, await getStoredTraceId());

    expect(new TextDecoder().decode(bytes).match(/<trkpt/g)).toHaveLength(61);
  });

  it("continues the trip", () => {
    expect(app.runtime.store.get(tripAtom)).toMatchObject({ state: "running", movingMs: 61_000 });
  });

  it("continues guidance", () => {
    expect(app.runtime.store.get(markedDestinationAtom)).toEqual(LIBRARY);
  });

  it("keeps the waypoint", async () => {
    expect(await listWaypoints(app)).toMatchObject([{ name: "Waypoint 1" }]);
  });

  it("keeps the settings", () => {
    expect(app.runtime.store.get(settingsAtom).speedUnit).toBe("mph");
  });

  it("keeps the glasses paired", () => {
    expect(app.runtime.store.get(glassesStateAtom)).not.toBe("notPaired");
  });

  it("searches the region", async () => {
    expect(await app.runtime.places.searchPlaces("Mikonkatu", null)).toContainEqual(
      expect.objectContaining({ label: "Mikonkatu" }),
    );
  });

  it("routes in the region", async () => {
    expect((await app.runtime.routing.route(HELSINKI_START, LIBRARY, "walk", "en")).totalM).toBeGreaterThan(800);
  });
});
