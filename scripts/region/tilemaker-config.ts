import { ROUTING_PROFILE } from "@/domain/regions/routing-profile";

const MIN_ZOOM = 6;
const MAX_ZOOM = ROUTING_PROFILE.zoom;

/** About half a pixel at zoom 13, doubling with each lower zoom. Zoom 14 is never simplified. */
const SIMPLIFICATION = { simplify_below: MAX_ZOOM, simplify_level: 0.00004, simplify_ratio: 2 };

interface Options {
  name: string;
  seaPolygonsPath: string | null;
}

export function createTilemakerConfig({ name, seaPolygonsPath }: Options) {
  const layer = { minzoom: MIN_ZOOM, maxzoom: MAX_ZOOM };
  const simplifiedLayer = { ...layer, ...SIMPLIFICATION };
  return {
    layers: {
      // First, because the router inflates a tile only up to the end of this layer.
      routing: { ...layer, minzoom: MAX_ZOOM },
      landcover: simplifiedLayer,
      landuse: simplifiedLayer,
      park: simplifiedLayer,
      water: simplifiedLayer,
      ...(seaPolygonsPath && { ocean: { ...simplifiedLayer, source: seaPolygonsPath, write_to: "water" } }),
      waterway: simplifiedLayer,
      aeroway: { ...layer, minzoom: 11 },
      building: { ...layer, minzoom: 13 },
      transportation: simplifiedLayer,
      boundary: simplifiedLayer,
      transportation_name: simplifiedLayer,
      water_name: layer,
      housenumber: { ...layer, minzoom: MAX_ZOOM },
      poi: layer,
      mountain_peak: layer,
      place: layer,
    },
    settings: {
      ...layer,
      basezoom: MAX_ZOOM,
      combine_below: MAX_ZOOM,
      include_ids: false,
      compress: "gzip",
      name,
      version: "1",
      description: "Map, search and walking routes for Taival",
      metadata: {
        attribution: "© OpenMapTiles © OpenStreetMap contributors",
        [ROUTING_PROFILE.metadataKey]: ROUTING_PROFILE.version,
      },
    },
  };
}
