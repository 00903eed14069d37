import pLimit from "p-limit";
import { isAppActiveAtom } from "@/atoms/device-atoms";
import { locationAccessAtom } from "@/atoms/location-atoms";
import { findLocationBlocker } from "@/domain/location/location-access";
import { i18n } from "@/i18n";
import type { LocationProvider } from "@/ports/location-provider";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";

export type UpdateScope = "foreground" | "background";

/** Both functions are idempotent. */
export interface UpdateRequest {
  acquire: () => void;
  release: () => void;
}

interface UpdateRequests {
  createRequest: (scope: UpdateScope) => UpdateRequest;
  hasRequests: () => boolean;
  canDeliverFixes: () => boolean;
  /** Also ends background updates that an earlier process left running. */
  applyRequests: () => void;
  /** Repeats a start that failed. It does nothing in the background, where the start would fail again. */
  retryRequests: () => void;
}

/** Runs the provider's two sources for exactly as long as they are both requested and permitted. */
export function createUpdateRequests({ store }: ServiceContext, provider: LocationProvider): UpdateRequests {
  const requests = new Set<{ scope: UpdateScope }>();
  const enqueue = pLimit(1);
  let isWatching = false;
  let backgroundState: "unknown" | "running" | "stopped" = "unknown";

  function needsBackgroundUpdates(): boolean {
    const isRequested = [...requests].some((request) => request.scope === "background");
    return isRequested && store.get(locationAccessAtom).permission === "background";
  }

  function handleWatcherError(error: unknown): void {
    logError(error);
    provider.stopWatching();
    isWatching = false;
  }

  function updateWatcher(): void {
    const isRequested = store.get(isAppActiveAtom) ? requests.size > 0 : needsBackgroundUpdates();
    const shouldWatch = isRequested && !findLocationBlocker(store.get(locationAccessAtom));
    if (shouldWatch === isWatching) return;
    isWatching = shouldWatch;
    try {
      if (shouldWatch) provider.startWatching(handleWatcherError);
      else provider.stopWatching();
    } catch (error) {
      handleWatcherError(error);
    }
  }

  async function updateBackgroundUpdates(): Promise<void> {
    const targetState = needsBackgroundUpdates() ? "running" : "stopped";
    if (targetState === backgroundState) return;
    // A call that rejects may have taken effect in part.
    backgroundState = "unknown";
    if (targetState === "running") {
      const notification = { title: i18n.t("trip.notification.title"), body: i18n.t("trip.notification.body") };
      await provider.startBackgroundUpdates(notification);
    } else {
      await provider.stopBackgroundUpdates();
    }
    backgroundState = targetState;
  }

  function applyRequests(): void {
    enqueue(updateBackgroundUpdates).catch(logError);
    updateWatcher();
  }

  /** The system can end background updates without notice, and their notification can be in the wrong language. */
  function renewRequests(): void {
    if (backgroundState === "running" && store.get(isAppActiveAtom)) backgroundState = "unknown";
    applyRequests();
  }

  store.sub(isAppActiveAtom, renewRequests);
  store.sub(locationAccessAtom, renewRequests);

  return {
    applyRequests,
    retryRequests() {
      if (store.get(isAppActiveAtom)) applyRequests();
    },
    hasRequests: () => requests.size > 0,
    canDeliverFixes: () =>
      !findLocationBlocker(store.get(locationAccessAtom)) &&
      (store.get(isAppActiveAtom) || backgroundState === "running"),
    createRequest(scope) {
      const request = { scope };
      return {
        acquire() {
          if (requests.has(request)) return;
          requests.add(request);
          applyRequests();
        },
        release() {
          if (requests.delete(request)) applyRequests();
        },
      };
    },
  };
}
