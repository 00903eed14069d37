import type { Fix } from "@/domain/location/fix";
import type { Unsubscribe } from "@/ports/subscription";
import type { Simulator } from "@dev/simulation/simulator";
import { getStartTimeMs, scheduleFixes } from "./fix-schedule";

/**
 * Delivers `fixes` in place of the walker's, at their own pace and stamped with simulated time.
 * Afterwards the walker stands where the log ended.
 */
export function playFixLog({ adapters, receiver, walker }: Simulator, fixes: readonly Fix[]): Unsubscribe {
  const { clock, locationProvider } = adapters;
  const remainingFixes = scheduleFixes(fixes, getStartTimeMs(fixes));
  // The walker's last fix already has the current time.
  const startTimeMs = clock.getTimeMs() + 1000;
  const { transformFix } = receiver;
  const unsubscribeFromTicks = clock.subscribeToTicks(emitDueFixes);
  receiver.transformFix = () => null;
  walker.path = [];

  function stopPlayback(): void {
    unsubscribeFromTicks();
    receiver.transformFix = transformFix;
  }

  function emitDueFixes(): void {
    const nextIndex = remainingFixes.findIndex(({ offsetMs }) => startTimeMs + offsetMs > clock.getTimeMs());
    for (const { fix, offsetMs } of remainingFixes.splice(0, nextIndex === -1 ? Infinity : nextIndex)) {
      if (Number.isFinite(fix.lat + fix.lon)) walker.position = { lat: fix.lat, lon: fix.lon };
      if (walker.hasSignal) void locationProvider.emitFix({ ...fix, ts: startTimeMs + offsetMs });
    }
    if (remainingFixes.length === 0) stopPlayback();
  }

  return stopPlayback;
}
