import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { recordHelsinkiWalk } from "@dev/dashboard/helsinki-walk";
import { pairEmulatedGlasses } from "@dev/glasses/pair-emulated-glasses";
import { LIBRARY } from "@dev/navigation/sample-destinations";
import { installRegionFile } from "@dev/regions/install-region-file";
import { launchApp } from "@dev/simulation/simulated-app";
import type { Snapshot } from "@dev/simulation/simulator";
import { version } from "../package.json";

/** One of everything that the app stores, at the moment of process death during a trip and guidance. */
async function createSnapshot(): Promise<Snapshot> {
  const app = await launchApp();
  const { settings, trip, waypoints, navigation } = app.runtime;
  await settings.updateSettings({ speedUnit: "mph" });
  await installRegionFile(app);
  await pairEmulatedGlasses(app);
  await recordHelsinkiWalk(app, 5);
  await waypoints.markCurrentPosition();
  await trip.runCommand("stop");
  await trip.runCommand("start");
  await app.advanceTime(60_000);
  await navigation.startRoute(LIBRARY);
  await app.advanceTime(1000);
  return app.takeSnapshot();
}

async function writeFixture(): Promise<void> {
  const { databaseBytes, regionFiles, ...deviceState } = await createSnapshot();
  const directory = path.join(__dirname, "../test/releases", version);
  // This throws when the directory exists: a released fixture is never rewritten.
  mkdirSync(directory);
  mkdirSync(path.join(directory, "regions"));
  writeFileSync(path.join(directory, "taival.db"), databaseBytes);
  writeFileSync(
    path.join(directory, "device.json"),
    JSON.stringify({ ...deviceState, walker: { ...deviceState.walker, path: [] } }),
  );
  for (const [fileName, bytes] of Object.entries(regionFiles))
    writeFileSync(path.join(directory, "regions", fileName), bytes);
}

void writeFixture();
