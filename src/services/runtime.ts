import { createStore } from "jotai";
import type { Adapters } from "@/ports/adapters";
import { openAppDatabase } from "@/storage/app-database";
import { observeDevice } from "./device/observe-device";
import { createGlassesService } from "./glasses/glasses-service";
import { createGpxService } from "./gpx/gpx-service";
import { createLocationService } from "./location/location-service";
import { createMapService } from "./map/map-service";
import { createDestinationService } from "./navigation/destination-service";
import { createNavigationService } from "./navigation/navigation-service";
import { createPlaceService } from "./places/place-service";
import { createRegionService } from "./regions/region-service";
import { createRoutingService } from "./routing/routing-service";
import { createScheduler } from "./scheduler/scheduler";
import type { ServiceContext } from "./service-context";
import { createSettingsService } from "./settings/settings-service";
import { createTraceService } from "./traces/trace-service";
import { createTripService } from "./trip/trip-service";
import { createWatchService } from "./watch/watch-service";
import { createWaypointService } from "./waypoints/waypoint-service";

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Starts every service. None depends on React, so recording and guidance continue with no screen mounted. */
export async function createRuntime(adapters: Adapters) {
  const { clock, keyValueStore, device, network, locationProvider, compass, mapRenderer, regionFiles } = adapters;
  const { traceFiles, textSharing, geocoder, contactPicker, announcer, glassesTransport, watchLink } = adapters;

  const store = createStore();
  const database = await openAppDatabase(adapters.sqlDatabase);
  const scheduler = createScheduler(clock);
  const context: ServiceContext = { store, database, keyValueStore, clock, scheduler, device, network };

  await observeDevice(context);
  const settings = await createSettingsService(context, adapters.buildDefaults);
  const location = await createLocationService(context, { locationProvider });
  const regions = await createRegionService(context, { regionFiles });
  const routing = createRoutingService(context, { regions });
  const navigation = await createNavigationService(context, { location, router: routing, announcer });
  // The trip service ends background updates that nothing has requested, so restored guidance has to precede it.
  const trip = await createTripService(context, { location });
  const traces = createTraceService(context, { trip });
  const waypoints = createWaypointService(context);
  const gpx = createGpxService(context, { traceFiles, traces, waypoints });
  const places = createPlaceService(context, { regions });
  const map = createMapService(context, { mapRenderer, regions, traces });
  const destinations = await createDestinationService(context, { geocoder, contactPicker, places, waypoints });
  const glasses = await createGlassesService(context, { glassesTransport, location });
  const watch = createWatchService(context, { watchLink, location, trip });

  return {
    store,
    database,
    clock,
    scheduler,
    device,
    compass,
    textSharing,
    settings,
    location,
    trip,
    traces,
    waypoints,
    gpx,
    regions,
    places,
    map,
    routing,
    destinations,
    navigation,
    glasses,
    watch,
  };
}
