import type { Fix } from "@/domain/location/fix";
import type { Directions } from "@/domain/navigation/directions";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/settings";
import { IDLE_TRIP, type Trip } from "@/domain/trip/trip";
import { i18n } from "@/i18n";
import { createFormatter } from "@/i18n/formatter";
import { getDisplayContent } from "../display-content";
import type { GlassesScreen } from "../glasses-screen";
import { layOutScreen } from "../screen-layout";

const FIX: Fix = { lat: 47, lon: 9, altM: 2108, speedMps: 4.6 / 3.6, courseDeg: 142, hAccM: 4, vAccM: 3, ts: 0 };
const TRIP: Trip = { ...IDLE_TRIP, state: "running", startedAt: 0, distanceM: 3410, movingMs: 11_560_000 };

export const RIGHT_TURN = {
  kind: "turn",
  maneuver: "right",
  arrowDeg: 90,
  distToStepM: 80,
  instruction: "Turn right onto Mikonkatu",
  name: "Mikonkatu",
  exitNumber: null,
} satisfies Directions;

export const OFF_ROUTE = {
  kind: "offRoute",
  bearingDeg: 290,
  arrowDeg: -90,
  distanceM: 60,
  instruction: "Turn left to return to the route",
} satisfies Directions;

export interface ScreenOptions {
  fix?: Partial<Fix> | null;
  trip?: Partial<Trip>;
  directions?: Directions | null;
  settings?: Partial<Settings>;
  language?: "en" | "fi";
}

export function createScreen(options: ScreenOptions = {}): GlassesScreen {
  const { fix, directions = null, settings, language = "en" } = options;
  const trip = { ...TRIP, ...options.trip };
  const content = getDisplayContent({
    fix: fix === null ? null : { ...FIX, ...fix },
    trip,
    directions,
    travelledDistanceM: trip.distanceM,
    formatter: createFormatter({ ...DEFAULT_SETTINGS, ...settings, locale: language, uses24HourClock: true }),
    labels: i18n.t("glasses.display", { lng: language, returnObjects: true }),
  });
  return layOutScreen(content);
}
