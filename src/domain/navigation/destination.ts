import { z } from "zod/v3";
import { getDistanceM } from "@/domain/geo/coordinates";
import { PLACE_KINDS } from "@/domain/places/place";

const MAX_RECENT_COUNT = 10;
const DUPLICATE_DISTANCE_M = 20;

export const destinationSchema = z.object({
  label: z.string(),
  /** A second line, such as a contact's address. */
  detail: z.string().optional(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  source: z.enum(["map", "address", "contact", "waypoint", "coordinates", "place", "trace"]),
  /** Set when `source` is `place`. */
  placeKind: z.enum(PLACE_KINDS).optional(),
});

export type Destination = z.infer<typeof destinationSchema>;

/** Newest first. `destination` replaces an earlier entry for the same spot. */
export function addRecentDestination(recents: readonly Destination[], destination: Destination): Destination[] {
  const otherRecents = recents.filter((recent) => getDistanceM(recent, destination) > DUPLICATE_DISTANCE_M);
  return [destination, ...otherRecents].slice(0, MAX_RECENT_COUNT);
}
