/** The GPX `sym` value of each kind. They are Garmin's names, which most other software also reads. */
export const WAYPOINT_SYMBOLS = {
  flag: "Flag, Blue",
  camp: "Campground",
  hut: "Lodge",
  water: "Drinking Water",
  summit: "Summit",
  view: "Scenic Area",
  parking: "Parking Area",
  danger: "Danger Area",
};

export type WaypointKind = keyof typeof WAYPOINT_SYMBOLS;

export const WAYPOINT_KINDS = Object.keys(WAYPOINT_SYMBOLS) as WaypointKind[];

export function getWaypointKind(symbol: string): WaypointKind {
  return WAYPOINT_KINDS.find((kind) => WAYPOINT_SYMBOLS[kind].toLowerCase() === symbol.toLowerCase()) ?? "flag";
}
