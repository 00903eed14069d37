import type { SimulatedApp } from "@dev/simulation/simulated-app";
import { storeGeneratedTrace } from "./generate-trace";
import {
  CENTRAL_PARKS,
  getHelsinkiAltitudeM,
  HELSINKI_LOOP,
  KAISANIEMI_LOOP,
  MARKET_SQUARE_TO_TOOLONLAHTI,
  OLD_CHURCH_TO_KRUUNUNHAKA,
  STATION_TO_HAKANIEMI,
} from "./helsinki-paths";

/** The newest and longest sample. It ends in Esplanadi, where the simulated walker starts. */
export const SAMPLE_TRACE_ID = "sample-parks";

const SAMPLES = [
  { id: SAMPLE_TRACE_ID, name: "Five parks walk", path: CENTRAL_PARKS, speedKmh: 4.7, ageDays: 1, startHour: 10.48 },
  {
    id: "sample-run",
    name: "Kaisaniemi laps",
    path: [...KAISANIEMI_LOOP, ...KAISANIEMI_LOOP],
    speedKmh: 9.6,
    ageDays: 4,
    startHour: 18.09,
  },
  {
    id: "sample-bay",
    name: "Market Square to Töölönlahti",
    path: MARKET_SQUARE_TO_TOOLONLAHTI,
    speedKmh: 5.1,
    ageDays: 9,
    startHour: 8.2,
  },
  { id: "sample-loop", name: "Esplanadi loop", path: HELSINKI_LOOP, speedKmh: 4.9, ageDays: 25, startHour: 9.67 },
  {
    id: "sample-market",
    name: "To Hakaniemi market",
    path: STATION_TO_HAKANIEMI,
    speedKmh: 5.3,
    ageDays: 34,
    startHour: 11.25,
  },
  {
    id: "sample-church",
    name: "Old Church to Kruununhaka",
    path: OLD_CHURCH_TO_KRUUNUNHAKA,
    speedKmh: 4.2,
    ageDays: 41,
    startHour: 19.53,
  },
];

/** Varies around `speedKmh` by up to a fifth, slowly enough for the splits to differ. */
export function createVaryingSpeed(speedKmh: number): (distanceM: number) => number {
  return (distanceM) =>
    (speedKmh / 3.6) *
    (1 + 0.11 * Math.sin(distanceM / 510) + 0.06 * Math.sin(distanceM / 83) + 0.03 * Math.sin(distanceM / 31));
}

/** `startHour` is in local time, and its fraction gives the minutes. */
function getStartTimeMs(nowMs: number, ageDays: number, startHour: number): number {
  const now = new Date(nowMs);
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - ageDays, 0, startHour * 60).getTime();
}

export async function addSampleTraces(app: SimulatedApp): Promise<void> {
  for (const { speedKmh, ageDays, startHour, ...sample } of SAMPLES) {
    await storeGeneratedTrace(app, {
      ...sample,
      startTimeMs: getStartTimeMs(app.runtime.clock.getTimeMs(), ageDays, startHour),
      getSpeedMps: createVaryingSpeed(speedKmh),
      getAltitudeM: getHelsinkiAltitudeM,
    });
  }
}
