import type { Settings } from "@/domain/settings/settings";
import type { Announcer } from "./announcer";
import type { Clock } from "./clock";
import type { Compass } from "./compass";
import type { ContactPicker } from "./contact-picker";
import type { Device } from "./device";
import type { Geocoder } from "./geocoder";
import type { GlassesTransport } from "./glasses-transport";
import type { KeyValueStore } from "./key-value-store";
import type { LocationProvider } from "./location-provider";
import type { MapRenderer } from "./map-renderer";
import type { Network } from "./network";
import type { RegionFileStore } from "./region-file-store";
import type { SqlDatabase } from "./sql-database";
import type { TextSharing } from "./text-sharing";
import type { TraceFileStore } from "./trace-file-store";
import type { WatchLink } from "./watch-link";

/** Everything that an entry point hands to the runtime. */
export interface Adapters {
  /** Settings whose defaults are chosen when the app is built. */
  buildDefaults: Partial<Settings>;
  clock: Clock;
  sqlDatabase: SqlDatabase;
  keyValueStore: KeyValueStore;
  device: Device;
  network: Network;
  locationProvider: LocationProvider;
  compass: Compass;
  mapRenderer: MapRenderer;
  regionFiles: RegionFileStore;
  traceFiles: TraceFileStore;
  textSharing: TextSharing;
  geocoder: Geocoder;
  contactPicker: ContactPicker;
  announcer: Announcer;
  glassesTransport: GlassesTransport;
  watchLink: WatchLink;
}
