import { isAppActiveAtom } from "@/atoms/device-atoms";
import { gpsStatusAtom, lastKnownFixAtom, liveFixAtom } from "@/atoms/location-atoms";
import type { AcceptedFix } from "@/domain/location/fix-pipeline";
import { STALE_FIX_MS } from "@/domain/location/fix-timeline";
import type { ServiceContext } from "@/services/service-context";
import { loadLastFix, saveLastFix } from "@/storage/last-fix-repository";
import { logError } from "@/utils/log-error";

const LAST_FIX_SAVE_INTERVAL_MS = 60_000;

interface FixPublisher {
  publishFix: (accepted: AcceptedFix) => void;
  publishWeakFix: (hAccM: number) => void;
}

/** Writes the fix atoms, clears them when they become stale, and stores the last known fix. */
export async function createFixPublisher(context: ServiceContext): Promise<FixPublisher> {
  const { store, clock, scheduler, keyValueStore } = context;
  const statusTimer = scheduler.createTimer();
  const liveFixTimer = scheduler.createTimer();
  let lastSaveMs = -Infinity;

  function saveLastKnownFix(): void {
    const fix = store.get(lastKnownFixAtom);
    if (!fix) return;
    lastSaveMs = clock.getMonotonicMs();
    saveLastFix(keyValueStore, fix).catch(logError);
  }

  function publishStatus(state: "weak" | "good", hAccM: number, timeoutMs: number): void {
    statusTimer.restart(timeoutMs, () => store.set(gpsStatusAtom, { state: "waiting" }));
    const status = store.get(gpsStatusAtom);
    if (status.state !== state || status.hAccM !== hAccM) store.set(gpsStatusAtom, { state, hAccM });
  }

  store.set(lastKnownFixAtom, (await loadLastFix(keyValueStore).catch(logError)) ?? null);
  store.sub(isAppActiveAtom, () => {
    if (!store.get(isAppActiveAtom)) saveLastKnownFix();
  });

  return {
    publishWeakFix: (hAccM) => publishStatus("weak", hAccM, STALE_FIX_MS),
    publishFix({ fix, sample }) {
      const nowMs = clock.getMonotonicMs();
      store.set(lastKnownFixAtom, fix);
      if (nowMs - lastSaveMs >= LAST_FIX_SAVE_INTERVAL_MS) saveLastKnownFix();

      const timeoutMs = sample.timeMs + STALE_FIX_MS - nowMs;
      if (timeoutMs <= 0) return;
      liveFixTimer.restart(timeoutMs, () => store.set(liveFixAtom, null));
      store.set(liveFixAtom, fix);
      publishStatus("good", fix.hAccM, timeoutMs);
    },
  };
}
