import { gzipSync } from "fflate";
import GeoJSONVT from "geojson-vt";
import { fromGeojsonVt } from "vt-pbf";
import { type Bounds, WORLD_BOUNDS } from "@/domain/geo/bounds";
import type { RegionTiles } from "./standalone-router";

/** Tiles whose `routing` layer holds `features`, with OSM tags as their properties. It needs no system program. */
export function createRegionTiles(features: GeoJSON.Feature[], bounds: Bounds = WORLD_BOUNDS): RegionTiles {
  const tileIndex = new GeoJSONVT({ type: "FeatureCollection", features }, { tolerance: 0 });
  return {
    bounds,
    async readTile({ zoom, x, y }) {
      const tile = tileIndex.getTile(zoom, x, y);
      return tile?.features.length ? gzipSync(fromGeojsonVt({ routing: tile })) : null;
    },
  };
}
