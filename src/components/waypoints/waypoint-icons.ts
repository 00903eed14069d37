import type { IconName } from "@/components/common/icon";
import type { WaypointKind } from "@/domain/waypoints/waypoint-symbols";

export const WAYPOINT_ICONS: Record<WaypointKind, IconName> = {
  flag: "flag",
  camp: "tent",
  hut: "home-variant",
  water: "water",
  summit: "image-filter-hdr",
  view: "binoculars",
  parking: "parking",
  danger: "alert",
};
