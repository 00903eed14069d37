import type { Coordinates } from "@/domain/geo/coordinates";
import { KMH_PER_MPS } from "@/domain/units/units";
import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "./generate-trace";
import {
  CENTRAL_PARKS,
  getHelsinkiAltitudeM,
  HELSINKI_LOOP,
  KAISANIEMI_LOOP,
  MARKET_SQUARE_TO_TOOLONLAHTI,
  OLD_CHURCH_TO_ESPLANADI,
  STATION_TO_HAKANIEMI,
} from "./helsinki-paths";

/** The newest sample. It ends in Esplanadi, where the simulated walker starts. */
export const SAMPLE_TRACE_ID = "sample-centre";

type Sample = [id: string, name: string, path: Coordinates[], speedKmh: number, ageDays: number, startHour: number];

const SAMPLES: Sample[] = [
  [SAMPLE_TRACE_ID, "Old Church to Esplanadi", OLD_CHURCH_TO_ESPLANADI, 4.4, 1, 10.5],
  ["sample-run", "Kaisaniemi laps", [...KAISANIEMI_LOOP, ...KAISANIEMI_LOOP], 9.6, 4, 18.1],
  ["sample-parks", "Five parks walk", CENTRAL_PARKS, 4.7, 9, 13.2],
  ["sample-bay", "Market Square to Töölönlahti", MARKET_SQUARE_TO_TOOLONLAHTI, 5.1, 25, 9.7],
  ["sample-loop", "Esplanadi loop", HELSINKI_LOOP, 4.9, 34, 19.55],
  ["sample-market", "To Hakaniemi market", STATION_TO_HAKANIEMI, 5.3, 41, 11.25],
];

/** Varies around `speedKmh` by up to a fifth, slowly enough for the splits to differ. */
export function createVaryingSpeed(speedKmh: number): (distanceM: number) => number {
  return (distanceM) =>
    (speedKmh / KMH_PER_MPS) *
    (1 + 0.11 * Math.sin(distanceM / 510) + 0.06 * Math.sin(distanceM / 83) + 0.03 * Math.sin(distanceM / 31));
}

/** `startHour` is in local time, and its fraction gives the minutes. */
function getStartTimeMs(nowMs: number, ageDays: number, startHour: number): number {
  const now = new Date(nowMs);
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - ageDays, 0, startHour * 60).getTime();
}

export async function addSampleTraces(app: SimulatedApp): Promise<void> {
  for (const [id, name, path, speedKmh, ageDays, startHour] of SAMPLES) {
    await storeGeneratedTrace(app, {
      id,
      name,
      path,
      startTimeMs: getStartTimeMs(app.runtime.clock.getTimeMs(), ageDays, startHour),
      getSpeedMps: createVaryingSpeed(speedKmh),
      getAltitudeM: getHelsinkiAltitudeM,
    });
  }
}
