import type { Fix } from "@/domain/location/fix";
import type { LocationAccess } from "@/domain/location/location-access";
import type { Device } from "@/ports/device";
import type { LocationNotification, LocationProvider } from "@/ports/location-provider";

const APPROXIMATE_ACCURACY_M = 2000;

interface FakeLocationProvider extends LocationProvider {
  isWatching: boolean;
  /** Null while background updates are off. */
  notification: LocationNotification | null;
  /** What the user answers to the system's prompts. */
  promptAnswers: Record<"foreground" | "background", "allow" | "deny">;
  shownPrompts: ("foreground" | "background")[];
  /** Changes the system's settings. As on a phone, the app is not told. */
  setAccess: (changes: Partial<LocationAccess>) => void;
  failWatcher: () => void;
  isDelivering: () => boolean;
  /** Delivers `fix` if a phone would, and resolves once the app has handled it. */
  emitFix: (fix: Fix) => Promise<void>;
}

export function createFakeLocationProvider(device: Pick<Device, "isAppActive">): FakeLocationProvider {
  let access: LocationAccess = {
    permission: "background",
    isPrecise: true,
    areServicesEnabled: true,
    canRequestBackground: false,
  };
  let handleWatcherError = (_error: unknown) => {};
  const waitingFixes: Fix[] = [];
  let handleFix = async (fix: Fix): Promise<void> => void waitingFixes.push(fix);

  const hasPermission = () => access.permission === "foreground" || access.permission === "background";

  function assertPermission(): void {
    if (!hasPermission()) throw new Error(`location permission must be granted, received ${access.permission}`);
  }

  const provider: FakeLocationProvider = {
    isWatching: false,
    notification: null,
    promptAnswers: { foreground: "allow", background: "allow" },
    shownPrompts: [],
    getAccess: async () => access,
    setAccess(changes) {
      access = { ...access, ...changes };
    },
    async requestForegroundPermission() {
      if (access.permission !== "undetermined") return;
      provider.shownPrompts.push("foreground");
      const isAllowed = provider.promptAnswers.foreground === "allow";
      provider.setAccess({ permission: isAllowed ? "foreground" : "denied", canRequestBackground: isAllowed });
    },
    async requestBackgroundPermission() {
      if (access.permission !== "foreground" || !access.canRequestBackground) return;
      provider.shownPrompts.push("background");
      const isAllowed = provider.promptAnswers.background === "allow";
      provider.setAccess({ permission: isAllowed ? "background" : "foreground", canRequestBackground: false });
    },
    takeWaitingFixes: async () => waitingFixes.splice(0),
    setFixHandler(handler) {
      handleFix = handler;
      for (const fix of waitingFixes.splice(0)) void handler(fix);
    },
    startWatching(onError) {
      assertPermission();
      handleWatcherError = onError;
      provider.isWatching = true;
    },
    failWatcher() {
      provider.isWatching = false;
      handleWatcherError(new Error("the location provider ended the watcher"));
    },
    stopWatching() {
      provider.isWatching = false;
    },
    async startBackgroundUpdates(notification) {
      assertPermission();
      if (!device.isAppActive() && !provider.notification) {
        throw new Error("background updates cannot start while the app is in the background");
      }
      provider.notification = notification;
    },
    async stopBackgroundUpdates() {
      provider.notification = null;
    },
    isDelivering() {
      const isRequested = provider.notification !== null || (provider.isWatching && device.isAppActive());
      return isRequested && hasPermission() && access.areServicesEnabled;
    },
    async emitFix(fix) {
      if (!provider.isDelivering()) return;
      await handleFix(access.isPrecise ? fix : { ...fix, hAccM: APPROXIMATE_ACCURACY_M });
    },
  };
  return provider;
}
