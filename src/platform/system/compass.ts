import { type LocationHeadingObject, type LocationSubscription, watchHeadingAsync } from "expo-location";
import pLimit from "p-limit";
import { normalizeBearingDeg } from "@/domain/geo/angles";
import type { Compass } from "@/ports/compass";
import { logError } from "@/utils/log-error";
import { systemModule } from "./system-module";

/** Other negative values are valid on Android, where the declination is westerly. */
const UNKNOWN_TRUE_HEADING = -1;
const UNCALIBRATED_ACCURACY = 0;

/** Both platforms report the heading of the device's top edge, whichever way the picture is rotated. */
async function getScreenHeadingDeg({ trueHeading, accuracy }: LocationHeadingObject): Promise<number | null> {
  if (trueHeading === UNKNOWN_TRUE_HEADING || accuracy <= UNCALIBRATED_ACCURACY) return null;
  return normalizeBearingDeg(Math.round(trueHeading + (await systemModule.getDisplayRotationDegAsync())));
}

/** Android supports one heading subscription at a time, so all listeners share one. */
export function createCompass(): Compass {
  const listeners = new Set<(headingDeg: number | null) => void>();
  const enqueue = pLimit(1);
  let subscription: LocationSubscription | null = null;

  async function deliverHeading(heading: LocationHeadingObject): Promise<void> {
    const headingDeg = await getScreenHeadingDeg(heading);
    for (const listener of listeners) listener(headingDeg);
  }

  async function updateSubscription(): Promise<void> {
    if (listeners.size > 0) {
      subscription ??= await watchHeadingAsync((heading) => void deliverHeading(heading).catch(logError));
    } else {
      subscription?.remove();
      subscription = null;
    }
  }

  return {
    subscribeToHeading(listener) {
      listeners.add(listener);
      enqueue(updateSubscription).catch(logError);
      return () => {
        listeners.delete(listener);
        enqueue(updateSubscription).catch(logError);
      };
    },
  };
}
