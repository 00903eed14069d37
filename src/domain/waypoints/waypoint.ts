import type { Coordinates } from "@/domain/geo/coordinates";

/** The list is read and sorted in one slice of the JS thread. Its search finds the others. */
export const MAX_LISTED_WAYPOINT_COUNT = 500;

export interface Waypoint extends Coordinates {
  id: string;
  name: string;
  /** The GPX `sym` value. An imported one is kept as it is, also when Taival has no icon for it. */
  symbol: string;
  /** The GPX `desc` value. */
  note: string;
  altM: number | null;
  /** Unix milliseconds. Null when an imported waypoint has no time. */
  createdAt: number | null;
}

export interface WaypointSearch {
  /** A name matches when it contains every word of this, ignoring case, diacritics and apostrophes. */
  searchText: string;
  /** The nearest waypoints come first. Without an origin, they are in the order in which they were added. */
  origin: Coordinates | null;
  limit: number;
}
