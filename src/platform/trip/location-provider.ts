import { Location, LocationProfile, LocationUpdatesHandle, type PositionWatchHandle } from "expo-location/next";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";
import type { LocationProvider } from "@/ports/location-provider";
import { logError } from "@/utils/log-error";
import { convertPosition, type ReportedPosition } from "./convert-position";
import { createFixQueue } from "./fix-queue";
import { createLocationPermissions } from "./location-permissions";

/** The system stores this name with the registration, so it must stay the same across releases. */
const TASK_NAME = "taival-location";
const WATCH_INTERVAL_SEC = 1;

/** Call it at module scope: expo-task-manager unregisters a task whose event arrives before its definition. */
export function createLocationProvider(): LocationProvider {
  const isAndroid = Platform.OS === "android";
  // On Android, a task with the fitness profile gets one fix per 10 s and 25 m, up to two minutes late.
  const taskProfile = isAndroid ? LocationProfile.AUTOMOTIVE_NAVIGATION : LocationProfile.FITNESS;
  const task = new LocationUpdatesHandle(TASK_NAME).withProfile(taskProfile);
  const { deliverFix, takeWaitingFixes, setFixHandler } = createFixQueue();
  let watcher: PositionWatchHandle | null = null;

  async function deliverPosition(position: ReportedPosition): Promise<void> {
    const fix = convertPosition(position);
    if (fix) await deliverFix(fix);
  }

  // `defineLocationTask` would not wait for the write, and the system may end the process when the task returns.
  defineTask<ReportedPosition>(TASK_NAME, async ({ data, error }) => {
    if (error) logError(error);
    else await deliverPosition(data);
  });

  return {
    ...createLocationPermissions(),
    takeWaitingFixes,
    setFixHandler,
    startWatching(onError) {
      watcher = Location.watchPosition({
        profile: LocationProfile.FITNESS,
        onPosition: (position) => void deliverPosition(position).catch(logError),
        onError,
      });
      // The profile's own interval is 2 s on Android. On iOS an interval would only drop fixes.
      if (isAndroid && !watcher.withInterval(WATCH_INTERVAL_SEC).restart()) {
        throw new Error(`the location provider rejected a watcher with intervalSeconds ${WATCH_INTERVAL_SEC}`);
      }
    },
    stopWatching() {
      watcher?.dispose();
      watcher = null;
    },
    async startBackgroundUpdates({ title, body }) {
      if (isAndroid)
        await Location.ensureBackgroundSessionStarted({ notificationTitle: title, notificationBody: body });
      // A registered task may have stopped delivering, so it is registered again. That can fail in the background.
      if (AppState.currentState === "background" && (await task.hasStarted())) return;
      await task.stop();
      await task.start();
    },
    async stopBackgroundUpdates() {
      await task.stop();
      if (isAndroid) await Location.stopBackgroundSession();
    },
  };
}
