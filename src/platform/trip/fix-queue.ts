import { Platform } from "react-native";
import type { Fix } from "@/domain/location/fix";
import { systemModule } from "@/platform/system/system-module";
import type { LocationProvider } from "@/ports/location-provider";
import { logError } from "@/utils/log-error";

interface FixQueue extends Pick<LocationProvider, "takeWaitingFixes" | "setFixHandler"> {
  /** Resolves when the task that reported `fix` may finish. */
  deliverFix: (fix: Fix) => Promise<void>;
}

/** On iOS, promise results have priority over events, so a launch overtakes the task events that were queued for it. */
async function waitForQueuedEvents(): Promise<void> {
  // expo-task-manager schedules the events on the same serial dispatch queue, so this call follows the last of them.
  await systemModule.roundTripAsync();
  await new Promise((resolve) => requestIdleCallback(resolve));
}

/** Holds fixes, and the tasks that reported them, until there is a handler. */
export function createFixQueue(): FixQueue {
  const waitingFixes: Fix[] = [];
  const taskResolvers: (() => void)[] = [];
  let handleFix = enqueueFix;

  function enqueueFix(fix: Fix): Promise<void> {
    waitingFixes.push(fix);
    return new Promise((resolve) => taskResolvers.push(resolve));
  }

  async function flushQueue(): Promise<void> {
    await Promise.all(waitingFixes.splice(0).map((fix) => handleFix(fix).catch(logError)));
    // Each task ends with a native call. Hours of them at once would block the JS thread and Expo's dispatch queue.
    for (const resolveTask of taskResolvers.splice(0)) {
      resolveTask();
      await systemModule.roundTripAsync();
    }
  }

  return {
    deliverFix: (fix) => handleFix(fix),
    async takeWaitingFixes() {
      if (Platform.OS === "ios") await waitForQueuedEvents();
      return waitingFixes.splice(0);
    },
    setFixHandler(handler) {
      handleFix = handler;
      flushQueue().catch(logError);
    },
  };
}
