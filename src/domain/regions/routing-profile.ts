import type { Region } from "./region";

/** Tiles built by `npm run region:build` carry `metadataKey: version` in their MBTiles metadata and their TileJSON. */
export const ROUTING_PROFILE = {
  metadataKey: "taival_profile",
  /** Change it when the router can no longer read tiles that an earlier profile wrote. */
  version: "1",
  /** The only zoom whose ways are not simplified. */
  zoom: 14,
} as const;

export function isRoutableTileset(
  { format, minZoom, maxZoom }: Pick<Region, "format" | "minZoom" | "maxZoom">,
  profileVersion: string | undefined,
): boolean {
  const hasRoutingZoom = minZoom <= ROUTING_PROFILE.zoom && maxZoom >= ROUTING_PROFILE.zoom;
  return format === "vector" && hasRoutingZoom && profileVersion === ROUTING_PROFILE.version;
}
