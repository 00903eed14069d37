import { registerApp } from "@/app/register-app";
import { routeLineAtom } from "@/atoms/navigation-atoms";
import { installedRegionsAtom } from "@/atoms/region-atoms";
import { createPlatformAdapters } from "@/platform/platform-adapters";
import type { PickedRegionFile } from "@/ports/region-file-store";
import { createRuntime, type Runtime } from "@/services/runtime";
import { addHelsinkiTerrain, startHelsinkiLoop } from "@dev/dashboard/helsinki-walk";
import { createFakeGlassesTransport } from "@dev/glasses/fake-glasses-transport";
import { createFakeGeocoder } from "@dev/navigation/fake-geocoder";
import { loadHelsinkiBytes } from "@dev/regions/helsinki-asset";
import { createPickedFile } from "@dev/regions/picked-file";
import { FAKE_ROUTER_URL, startFakeValhallaServer } from "@dev/routing/fake-valhalla-server";
import { createFakeNetwork } from "@dev/simulation/fake-network";
import { advanceWalker, createWalker } from "@dev/simulation/walker";
import { createFakeLocationProvider } from "@dev/trip/fake-location-provider";

const FIX_INTERVAL_MS = 1000;

// Storage, files, the map, speech and the watch link are the phone's own. Position, servers and glasses are simulated.
const platformAdapters = createPlatformAdapters();
const { clock, device, regionFiles } = platformAdapters;
const locationProvider = createFakeLocationProvider(device);
const network = createFakeNetwork();
const queuedRegionFiles: PickedRegionFile[] = [];

function startWalking({ store }: Runtime): void {
  const walker = createWalker();
  startHelsinkiLoop(walker);
  store.sub(routeLineAtom, () => Object.assign(walker, { path: store.get(routeLineAtom) ?? [], isLooping: false }));

  let lastFixMs = clock.getMonotonicMs();
  clock.subscribeToTicks(() => {
    const elapsedMs = clock.getMonotonicMs() - lastFixMs;
    if (elapsedMs < FIX_INTERVAL_MS) return;
    lastFixMs += elapsedMs;
    const fix = advanceWalker(walker, elapsedMs, clock.getTimeMs());
    if (fix) void locationProvider.emitFix(addHelsinkiTerrain(fix));
  });
}

async function installSampleRegion({ store, regions }: Runtime): Promise<void> {
  if (store.get(installedRegionsAtom).length > 0) return;
  queuedRegionFiles.push(createPickedFile("helsinki.mbtiles", await loadHelsinkiBytes()));
  await regions.importRegion();
}

network.fallbackHandler = platformAdapters.network.sendRequest;
startFakeValhallaServer(network);

const runtime = createRuntime({
  ...platformAdapters,
  buildDefaults: { routerUrl: FAKE_ROUTER_URL },
  network,
  locationProvider,
  geocoder: createFakeGeocoder(network),
  glassesTransport: createFakeGlassesTransport(clock),
  regionFiles: { ...regionFiles, pickFile: async () => queuedRegionFiles.pop() ?? regionFiles.pickFile() },
});
registerApp(runtime);
void runtime.then(startWalking);
void runtime.then(installSampleRegion);
