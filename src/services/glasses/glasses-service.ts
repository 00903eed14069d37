import { isAppActiveAtom } from "@/atoms/device-atoms";
import {
  bluetoothStateAtom,
  glassesBrightnessAtom,
  glassesConnectionAtom,
  pairedGlassesAtom,
  pairingFailureAtom,
} from "@/atoms/glasses-atoms";
import {
  type FoundGlasses,
  IncompatibleGlassesError,
  MAX_BRIGHTNESS,
  type PairedGlasses,
} from "@/domain/glasses/glasses";
import type { GlassesTransport } from "@/ports/glasses-transport";
import type { LocationService } from "@/services/location/location-service";
import { reportSaveFailure } from "@/services/report-save-failure";
import type { ServiceContext } from "@/services/service-context";
import { loadPairedGlasses, savePairedGlasses } from "@/storage/glasses-repository";
import { logError } from "@/utils/log-error";
import { openActiveLookLink } from "./activelook-link";
import { createGlassesScanner } from "./glasses-scanner";
import { type GlassesSession, POWER_OFF_DELAY_MS, startGlassesSession } from "./glasses-session";

interface GlassesService {
  /** Asks for permission if needed. While Bluetooth is unavailable, the scan waits for it. */
  scanForGlasses: () => Promise<void>;
  /** Starts connecting. The glasses are stored once that has succeeded. */
  pairGlasses: (glasses: FoundGlasses) => Promise<void>;
  /** Also cancels pairing. */
  forgetGlasses: () => void;
  retryNow: () => void;
  openBluetoothSettings: () => Promise<void>;
  setBrightness: (brightness: number) => void;
}

export async function createGlassesService(
  context: ServiceContext,
  { glassesTransport, location }: { glassesTransport: GlassesTransport; location: LocationService },
): Promise<GlassesService> {
  const { store, keyValueStore, clock, scheduler } = context;
  const scanner = createGlassesScanner(context, glassesTransport);
  let session: GlassesSession | null = null;
  let isScanRequested = false;
  let isObservingBluetooth = false;

  function storePairedGlasses(glasses: PairedGlasses | null): void {
    store.set(pairedGlassesAtom, glasses);
    savePairedGlasses(keyValueStore, glasses).catch((error) => reportSaveFailure(store, error));
  }

  function endSession(): void {
    session?.endSession();
    session = null;
  }

  function handleFailedAttempt(error: unknown): void {
    const glasses = store.get(pairedGlassesAtom);
    const isPairing = glasses?.lastConnectedAt === null;
    if (!isPairing) return;
    endSession();
    store.set(pairedGlassesAtom, null);
    const failure = error instanceof IncompatibleGlassesError ? error.failure : "unreachable";
    store.set(pairingFailureAtom, { failure, deviceName: glasses.name });
  }

  function startSession(glasses: PairedGlasses): GlassesSession {
    const storeConnectionTime = () => storePairedGlasses({ ...glasses, lastConnectedAt: clock.getTimeMs() });
    return startGlassesSession(context, {
      deviceId: glasses.deviceId,
      openLink: (options) => openActiveLookLink(glassesTransport, scheduler, options),
      location,
      onConnected: storeConnectionTime,
      onLoss: storeConnectionTime,
      onAttemptFailed: handleFailedAttempt,
    });
  }

  /** Location updates cannot restart from the background, so they outlast a brief Bluetooth outage. */
  function extendLocationUpdates(): void {
    const disconnectedMs = clock.getTimeMs() - (store.get(pairedGlassesAtom)?.lastConnectedAt ?? 0);
    const wasInUse = store.get(glassesConnectionAtom).state === "connected" || disconnectedMs < POWER_OFF_DELAY_MS;
    if (session && wasInUse) scheduler.scheduleTask(POWER_OFF_DELAY_MS, location.requestUpdates("background"));
  }

  /** Starts whatever waits for Bluetooth, or stops whatever needs it. */
  function applyBluetoothState(): void {
    const pairedGlasses = store.get(pairedGlassesAtom);
    if (store.get(bluetoothStateAtom) !== "on") {
      extendLocationUpdates();
      endSession();
      scanner.resetScan();
    } else if (pairedGlasses) {
      session ??= startSession(pairedGlasses);
    } else if (isScanRequested && store.get(isAppActiveAtom)) {
      isScanRequested = false;
      scanner.startScan();
    }
  }

  /** The first call shows the iOS permission prompt, so it waits until the user has scanned or paired. */
  async function refreshBluetoothState(): Promise<void> {
    try {
      if (!isObservingBluetooth) glassesTransport.subscribeToBluetoothChanges(() => void refreshBluetoothState());
      isObservingBluetooth = true;
      store.set(bluetoothStateAtom, await glassesTransport.getBluetoothState());
    } catch (error) {
      logError(error);
      store.set(bluetoothStateAtom, "unsupported");
    }
    applyBluetoothState();
  }

  store.sub(isAppActiveAtom, () => {
    if (!store.get(isAppActiveAtom) || !isObservingBluetooth) return;
    session?.retryNow();
    // The user may have granted the permission in the system's settings.
    void refreshBluetoothState();
  });

  const storedGlasses = await loadPairedGlasses(keyValueStore).catch(logError);
  if (storedGlasses) {
    store.set(pairedGlassesAtom, storedGlasses);
    void refreshBluetoothState();
  }

  return {
    async scanForGlasses() {
      store.set(pairingFailureAtom, null);
      await glassesTransport.requestPermission().catch(logError);
      isScanRequested = true;
      await refreshBluetoothState();
    },
    async pairGlasses(glasses) {
      endSession();
      isScanRequested = false;
      scanner.stopScan("finished");
      store.set(pairingFailureAtom, null);
      store.set(pairedGlassesAtom, { ...glasses, lastConnectedAt: null });
      await refreshBluetoothState();
    },
    forgetGlasses() {
      endSession();
      scanner.resetScan();
      storePairedGlasses(null);
    },
    retryNow: () => session?.retryNow(),
    openBluetoothSettings: () => glassesTransport.openBluetoothSettings().catch(logError),
    setBrightness(brightness) {
      if (!Number.isInteger(brightness) || brightness < 0 || brightness > MAX_BRIGHTNESS) {
        throw new RangeError(`brightness must be an integer from 0 to ${MAX_BRIGHTNESS}, received ${brightness}`);
      }
      store.set(glassesBrightnessAtom, brightness);
      session?.setBrightness(brightness);
    },
  };
}
