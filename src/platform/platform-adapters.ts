import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Adapters } from "@/ports/adapters";
import { createGlassesTransport } from "./glasses/glasses-transport";
import { createTraceFileStore } from "./gpx/trace-file-store";
import { createMapRenderer } from "./map/map-renderer";
import { createAnnouncer } from "./navigation/announcer";
import { createContactPicker } from "./navigation/contact-picker";
import { createGeocoder } from "./navigation/geocoder";
import { createRegionFileStore } from "./regions/region-file-store";
import { createClock } from "./system/clock";
import { createCompass } from "./system/compass";
import { createDevice } from "./system/device";
import { createNetwork } from "./system/network";
import { openSqlDatabase } from "./system/sql-database";
import { createTextSharing } from "./system/text-sharing";
import { createLocationProvider } from "./trip/location-provider";
import { createWatchLink } from "./watch/watch-link";

/** Call this at the entry's module scope: it defines the location task, which must exist before its first event. */
export function createPlatformAdapters(): Adapters {
  return {
    buildDefaults: {
      routerUrl: process.env.EXPO_PUBLIC_ROUTER_URL ?? "",
      tileSourceUrl: process.env.EXPO_PUBLIC_TILE_SOURCE_URL ?? "",
    },
    clock: createClock(),
    sqlDatabase: openSqlDatabase("taival.db"),
    keyValueStore: AsyncStorage,
    device: createDevice(),
    network: createNetwork(),
    locationProvider: createLocationProvider(),
    compass: createCompass(),
    mapRenderer: createMapRenderer(),
    regionFiles: createRegionFileStore(),
    traceFiles: createTraceFileStore(),
    textSharing: createTextSharing(),
    geocoder: createGeocoder(),
    contactPicker: createContactPicker(),
    announcer: createAnnouncer(),
    glassesTransport: createGlassesTransport(),
    watchLink: createWatchLink(),
  };
}
