import type { Fix } from "@/domain/location/fix";
import type { Adapters } from "@/ports/adapters";
import { createFakeGlassesTransport } from "@dev/glasses/fake-glasses-transport";
import { createFakeTraceFileStore } from "@dev/gpx/fake-trace-file-store";
import { createFakeMapRenderer } from "@dev/map/fake-map-renderer";
import { createFakeAnnouncer } from "@dev/navigation/fake-announcer";
import { createFakeContactPicker } from "@dev/navigation/fake-contact-picker";
import { createFakeGeocoder } from "@dev/navigation/fake-geocoder";
import { createFakeRegionFileStore } from "@dev/regions/fake-region-file-store";
import { createFakeLocationProvider } from "@dev/trip/fake-location-provider";
import { createFakeWatchLink } from "@dev/watch/fake-watch-link";
import { createFakeClock } from "./fake-clock";
import { createFakeCompass } from "./fake-compass";
import { createFakeDevice } from "./fake-device";
import { createFakeKeyValueStore } from "./fake-key-value-store";
import { createFakeNetwork } from "./fake-network";
import { createFakeTextSharing } from "./fake-text-sharing";
import { openSqlJsDatabase } from "./sql-js-database";
import { advanceWalker, createWalker, type Walker } from "./walker";

const DEFAULT_START_TIME_MS = Date.UTC(2026, 8, 12, 10, 0, 0);
const FIX_INTERVAL_MS = 1000;

/** What outlives the app's process. */
export interface Snapshot {
  timeMs: number;
  walker: Walker;
  databaseBytes: Uint8Array;
  keyValueItems: Record<string, string>;
  regionFiles: Record<string, Uint8Array>;
}

export type Simulator = Awaited<ReturnType<typeof createSimulator>>;

/** A phone made of fakes, with location granted, and the person who carries it. Time passes only on request. */
export async function createSimulator(snapshot: Partial<Snapshot> = {}) {
  const clock = createFakeClock(snapshot.timeMs ?? DEFAULT_START_TIME_MS);
  const network = createFakeNetwork();
  const device = createFakeDevice();
  const walker = snapshot.walker ?? createWalker();
  const adapters = {
    buildDefaults: {} as Adapters["buildDefaults"],
    clock,
    sqlDatabase: await openSqlJsDatabase(snapshot.databaseBytes),
    keyValueStore: createFakeKeyValueStore(snapshot.keyValueItems),
    device,
    network,
    locationProvider: createFakeLocationProvider(device),
    compass: createFakeCompass(),
    mapRenderer: createFakeMapRenderer(),
    regionFiles: createFakeRegionFileStore(snapshot.regionFiles),
    traceFiles: createFakeTraceFileStore(),
    textSharing: createFakeTextSharing(),
    geocoder: createFakeGeocoder(network),
    contactPicker: createFakeContactPicker(),
    announcer: createFakeAnnouncer(),
    glassesTransport: createFakeGlassesTransport(clock),
    watchLink: createFakeWatchLink(),
  } satisfies Adapters;

  /** Replace `transformFix` to add noise or terrain to the walker's fixes, or to play a log in their place. */
  const receiver = { transformFix: (fix: Fix): Fix | null => fix };

  /** Each simulated second delivers one fix and one clock tick, and lets the app's pending work run. */
  async function advanceTime(durationMs: number): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= FIX_INTERVAL_MS) {
      const stepMs = Math.min(remainingMs, FIX_INTERVAL_MS);
      clock.advanceTime(stepMs);
      const exactFix = advanceWalker(walker, stepMs, clock.getTimeMs());
      const fix = exactFix && receiver.transformFix(exactFix);
      if (fix) await adapters.locationProvider.emitFix(fix);
      clock.emitTick();
      await clock.yieldToEventLoop();
    }
  }

  function takeSnapshot(): Snapshot {
    return {
      timeMs: clock.getTimeMs(),
      walker: { ...walker },
      databaseBytes: adapters.sqlDatabase.exportBytes(),
      keyValueItems: adapters.keyValueStore.exportItems(),
      regionFiles: adapters.regionFiles.exportFiles(),
    };
  }

  return { adapters, walker, receiver, advanceTime, takeSnapshot };
}
