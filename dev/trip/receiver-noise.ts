import { randomLcg, randomNormal } from "d3-random";
import { normalizeBearingDeg, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { offsetCoordinates } from "@/domain/geo/coordinates";
import { unprojectFromPlane } from "@/domain/geo/local-plane";
import type { Fix } from "@/domain/location/fix";

/** Assumed values, not fitted to any phone. Each sigma is a standard deviation per axis. */
const RECEPTIONS = {
  open: {
    horizontalSigmaM: 2,
    verticalSigmaM: 3,
    correlationTimeSec: 120,
    whiteSigmaM: 0.1,
    velocitySigmaMps: 0.07,
    outlierProbability: 0,
    hAccM: 3,
    vAccM: 3,
  },
  forest: {
    horizontalSigmaM: 5,
    verticalSigmaM: 8,
    correlationTimeSec: 60,
    whiteSigmaM: 0.3,
    velocitySigmaMps: 0.15,
    outlierProbability: 0.002,
    hAccM: 7.5,
    vAccM: 8,
  },
};

const VELOCITY_CORRELATION_TIME_SEC = 3;
const OUTLIER_RANGE_M = { min: 20, max: 60 };

export type Reception = keyof typeof RECEPTIONS;

/** Adds seeded first-order Gauss-Markov errors to a sequence of exact fixes. It fits `receiver.transformFix`. */
export function createReceiverNoise(reception: Reception, seed: number): (exactFix: Fix) => Fix {
  const model = RECEPTIONS[reception];
  // Consecutive integer seeds would start the generator with nearly equal values.
  const getUniform = randomLcg((seed * Math.SQRT2) % 1);
  const getNormal = randomNormal.source(getUniform)();

  function createErrorProcess(sigma: number, correlationTimeSec: number, whiteSigma = 0) {
    let error = 0;
    return (intervalSec: number): number => {
      const correlation = Math.exp(-intervalSec / correlationTimeSec);
      error = correlation * error + sigma * Math.sqrt(1 - correlation ** 2) * getNormal();
      return error + whiteSigma * getNormal();
    };
  }

  const getEastErrorM = createErrorProcess(model.horizontalSigmaM, model.correlationTimeSec, model.whiteSigmaM);
  const getNorthErrorM = createErrorProcess(model.horizontalSigmaM, model.correlationTimeSec, model.whiteSigmaM);
  const getAltitudeErrorM = createErrorProcess(model.verticalSigmaM, model.correlationTimeSec, model.whiteSigmaM);
  const getEastErrorMps = createErrorProcess(model.velocitySigmaMps, VELOCITY_CORRELATION_TIME_SEC);
  const getNorthErrorMps = createErrorProcess(model.velocitySigmaMps, VELOCITY_CORRELATION_TIME_SEC);
  let previousTs = -Infinity;

  function getOutlierM(): number {
    if (getUniform() >= model.outlierProbability) return 0;
    return OUTLIER_RANGE_M.min + getUniform() * (OUTLIER_RANGE_M.max - OUTLIER_RANGE_M.min);
  }

  return (fix) => {
    const intervalSec = Math.abs(fix.ts - previousTs) / 1000;
    previousTs = fix.ts;
    const position = unprojectFromPlane(fix, { x: getEastErrorM(intervalSec), y: getNorthErrorM(intervalSec) });
    const courseRad = (fix.courseDeg ?? 0) * RADIANS_PER_DEGREE;
    const eastMps = (fix.speedMps ?? 0) * Math.sin(courseRad) + getEastErrorMps(intervalSec);
    const northMps = (fix.speedMps ?? 0) * Math.cos(courseRad) + getNorthErrorMps(intervalSec);
    return {
      ...offsetCoordinates(position, getOutlierM(), getUniform() * 360),
      altM: fix.altM === null ? null : fix.altM + getAltitudeErrorM(intervalSec),
      speedMps: Math.hypot(eastMps, northMps),
      courseDeg: normalizeBearingDeg(Math.atan2(eastMps, northMps) / RADIANS_PER_DEGREE),
      hAccM: model.hAccM,
      vAccM: model.vAccM,
      ts: fix.ts,
    };
  };
}
