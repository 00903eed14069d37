import { least } from "d3-array";
import { getTimes } from "suncalc";
import type { Coordinates } from "@/domain/geo/coordinates";
import { DAY_MS } from "@/domain/units/durations";

export type Daylight = { state: "day" | "night"; endsAt: number } | { state: "polarDay" | "polarNight" };

/** A day ends at sunset and a night at sunrise, on a level horizon. Either is polar when it outlasts 24 hours. */
export function getDaylight({ lat, lon }: Coordinates, timeMs: number): Daylight {
  const today = getTimes(new Date(timeMs), lat, lon);
  const tomorrow = getTimes(new Date(timeMs + DAY_MS), lat, lon);
  const upcomingEnds = [today, tomorrow]
    .flatMap(({ sunrise, sunset }) => [
      { state: "night" as const, endsAt: sunrise?.getTime() ?? Infinity },
      { state: "day" as const, endsAt: sunset?.getTime() ?? Infinity },
    ])
    .filter(({ endsAt }) => endsAt > timeMs && endsAt <= timeMs + DAY_MS);

  const isPolarDay = today.sunset === null && !today.alwaysDown;
  return least(upcomingEnds, ({ endsAt }) => endsAt) ?? { state: isPolarDay ? "polarDay" : "polarNight" };
}

export function isDarkAt(coordinates: Coordinates, timeMs: number): boolean {
  const { state } = getDaylight(coordinates, timeMs);
  return state === "night" || state === "polarNight";
}

/** A walk that outlasts a short night arrives in daylight, but is partly in the dark. */
export function findDarknessWarning(
  destination: Coordinates,
  timeMs: number,
  arrivalTimeMs: number,
): "afterDark" | "sunsetBeforeArrival" | null {
  if (isDarkAt(destination, arrivalTimeMs)) return "afterDark";
  const daylight = getDaylight(destination, timeMs);
  return daylight.state === "day" && daylight.endsAt < arrivalTimeMs ? "sunsetBeforeArrival" : null;
}
