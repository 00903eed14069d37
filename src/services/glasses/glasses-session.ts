import {
  glassesBatteryPercentAtom,
  glassesBrightnessAtom,
  glassesConnectionAtom,
  glassesNeedAppAtom,
  glassesScreenAtom,
} from "@/atoms/glasses-atoms";
import type { GlassesLink, OpenGlassesLink } from "@/ports/glasses-link";
import type { LocationService } from "@/services/location/location-service";
import type { ServiceContext } from "@/services/service-context";
import { logError } from "@/utils/log-error";

const REFRESH_INTERVAL_MS = 1000;
const CONNECT_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The glasses switch themselves off after this long without a connection. */
export const POWER_OFF_DELAY_MS = 180_000;

interface SessionOptions {
  deviceId: string;
  openLink: OpenGlassesLink;
  location: LocationService;
  onConnected: () => void;
  onLoss: () => void;
  /** A retry has been scheduled by the time this is called. `error` is undefined unless `openLink` rejected. */
  onAttemptFailed: (error: unknown) => void;
}

export interface GlassesSession {
  /** Connects at once if a retry is pending, and restarts the backoff. */
  retryNow: () => void;
  setBrightness: (brightness: number) => void;
  endSession: () => void;
}

/** Keeps one pair of glasses connected and their display current, until `endSession`. */
export function startGlassesSession(
  { store, clock, scheduler }: ServiceContext,
  { deviceId, openLink, location, onConnected, onLoss, onAttemptFailed }: SessionOptions,
): GlassesSession {
  /** Each state has one deadline: the attempt's timeout, the next refresh or the next attempt. */
  const timer = scheduler.createTimer();
  const locationRequest = location.createRequest("background");
  let hasEnded = false;
  let link: GlassesLink | null = null;
  let linkController = new AbortController();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let disconnectedAtMs = clock.getMonotonicMs();

  function refreshDisplay(): void {
    timer.restart(REFRESH_INTERVAL_MS, refreshDisplay);
    store.set(glassesNeedAppAtom, !location.canDeliverFixes());
    link?.showScreen(store.get(glassesScreenAtom));
  }

  function scheduleRetry(): void {
    const nowMs = clock.getMonotonicMs();
    const isProbablyPoweredOff = nowMs - disconnectedAtMs >= POWER_OFF_DELAY_MS;
    // Location updates keep the process running, and Android cannot restart them from the background.
    if (isProbablyPoweredOff) locationRequest.release();
    store.set(glassesConnectionAtom, { state: "reconnecting", retryAtMs: nowMs + retryDelayMs, isProbablyPoweredOff });
    timer.restart(retryDelayMs, () => void attemptConnection());
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function handleFailure(error?: unknown): void {
    const wasConnected = link !== null;
    link = null;
    linkController.abort();
    if (hasEnded) return;
    if (wasConnected) disconnectedAtMs = clock.getMonotonicMs();
    scheduleRetry();
    if (wasConnected) onLoss();
    else onAttemptFailed(error);
  }

  function handleConnection(openedLink: GlassesLink): void {
    link = openedLink;
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    locationRequest.acquire();
    store.set(glassesConnectionAtom, { state: "connected" });
    refreshDisplay();
    onConnected();
  }

  async function attemptConnection(): Promise<void> {
    linkController = new AbortController();
    const { signal } = linkController;
    store.set(glassesConnectionAtom, { state: "connecting" });
    store.set(glassesBatteryPercentAtom, null);
    timer.restart(CONNECT_TIMEOUT_MS, handleFailure);
    try {
      const openedLink = await openLink({
        deviceId,
        signal,
        onBatteryLevel: (batteryPercent) => store.set(glassesBatteryPercentAtom, batteryPercent),
        onBrightness: (brightness) => store.set(glassesBrightnessAtom, brightness),
        onLoss: handleFailure,
      });
      if (!signal.aborted) handleConnection(openedLink);
    } catch (error) {
      if (signal.aborted) return;
      logError(error);
      handleFailure(error);
    }
  }

  async function closeLink(): Promise<void> {
    // The display keeps its content without a link, and the last arrow would look live.
    if (link) await link.clearScreen();
    linkController.abort();
  }

  void attemptConnection();

  return {
    retryNow() {
      if (store.get(glassesConnectionAtom).state !== "reconnecting") return;
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      void attemptConnection();
    },
    setBrightness: (brightness) => link?.setBrightness(brightness),
    endSession() {
      hasEnded = true;
      timer.cancel();
      locationRequest.release();
      store.set(glassesConnectionAtom, { state: "disconnected" });
      void closeLink();
    },
  };
}
