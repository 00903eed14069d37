import { roundNumber } from "@/utils/round";
import type { Trip } from "./trip";

const MAX_SAMPLE_COUNT = 120;
const MIN_SPACING_M = 10;

export type AltitudeProfile = Trip["altitudeProfile"];

/** Returns `profile` itself until the next sample is due. A full profile drops every second sample. */
export function extendAltitudeProfile(profile: AltitudeProfile, distanceM: number, altM: number): AltitudeProfile {
  const [lastDistanceM] = profile[profile.length - 1] ?? [-Infinity];
  if (distanceM - lastDistanceM < Math.max(MIN_SPACING_M, distanceM / MAX_SAMPLE_COUNT)) return profile;

  const samples = profile.length < MAX_SAMPLE_COUNT ? profile : profile.filter((_, index) => index % 2 === 0);
  // Rounding keeps the stored trip within one database page.
  return [...samples, [Math.round(distanceM), roundNumber(altM, 1)]];
}
