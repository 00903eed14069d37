import type { BluetoothState, FoundGlasses, ScanFailure } from "@/domain/glasses/glasses";
import type { Clock } from "@/ports/clock";
import type { Advertisement, GlassesTransport } from "@/ports/glasses-transport";
import { createScheduler } from "@/services/scheduler/scheduler";
import { createEventEmitter } from "@/utils/event-emitter";
import { createGlassesEmulator, type GlassesEmulator } from "./glasses-emulator";

export const EMULATED_GLASSES: FoundGlasses = { deviceId: "80:CF:41:00:04:17", name: "ENGO 2 000417" };

const ADVERTISEMENT_INTERVAL_MS = 1000;

const NEARBY_DEVICES: Advertisement[] = [
  { ...EMULATED_GLASSES, name: "ENGO 2    000417", manufacturerData: Uint8Array.of(0xfa, 0xda, 0x08, 0xf2) },
  { deviceId: "80:CF:41:00:21:58", name: "EVAD-2    002158", manufacturerData: Uint8Array.of(0x4a, 0x55, 0x08, 0xf2) },
  { deviceId: "A0:9E:1A:33:70:02", name: "Heart rate strap", manufacturerData: Uint8Array.of(0x6b, 0x00, 0x3f, 0x11) },
];

interface FakeGlassesTransport extends GlassesTransport {
  /** Answers for whichever device is connected to. */
  emulator: GlassesEmulator;
  bluetoothState: BluetoothState;
  isInRange: boolean;
  scanFailure: ScanFailure | null;
  connectDelayMs: number;
  isScanning: boolean;
  isConnected: boolean;
  openedSettingsCount: number;
  setBluetoothState: (state: BluetoothState) => void;
  /** Out of range, the link drops, scans find nothing and connection attempts fail. */
  setInRange: (isInRange: boolean) => void;
  dropLink: () => void;
}

/** A Bluetooth radio with emulated glasses nearby. It runs on any clock, simulated or real. */
export function createFakeGlassesTransport(clock: Clock): FakeGlassesTransport {
  const scheduler = createScheduler(clock);
  const bluetoothChanges = createEventEmitter();
  const linkLosses = createEventEmitter();

  async function waitForDelay(durationMs: number): Promise<void> {
    if (durationMs > 0) await new Promise<void>((resolve) => scheduler.scheduleTask(durationMs, resolve));
  }

  const transport: FakeGlassesTransport = {
    emulator: createGlassesEmulator(waitForDelay),
    bluetoothState: "on",
    isInRange: true,
    scanFailure: null,
    connectDelayMs: 0,
    isScanning: false,
    isConnected: false,
    openedSettingsCount: 0,
    requestPermission: async () => undefined,
    getBluetoothState: async () => transport.bluetoothState,
    subscribeToBluetoothChanges: bluetoothChanges.subscribe,
    openBluetoothSettings: async () => void (transport.openedSettingsCount += 1),
    dropLink: () => linkLosses.emit(),

    setBluetoothState(state) {
      transport.bluetoothState = state;
      if (state !== "on") linkLosses.emit();
      bluetoothChanges.emit();
    },

    setInRange(value) {
      transport.isInRange = value;
      if (!value) linkLosses.emit();
    },

    startScan(onAdvertisement, onFailure) {
      function emitAdvertisements(): void {
        cancelAdvertising = scheduler.scheduleTask(ADVERTISEMENT_INTERVAL_MS, emitAdvertisements);
        if (transport.scanFailure) onFailure(transport.scanFailure);
        else if (transport.isInRange) NEARBY_DEVICES.forEach(onAdvertisement);
      }

      let cancelAdvertising = scheduler.scheduleTask(ADVERTISEMENT_INTERVAL_MS, emitAdvertisements);
      transport.isScanning = true;
      return () => {
        cancelAdvertising();
        transport.isScanning = false;
      };
    },

    async connect(deviceId, signal, onLoss) {
      await waitForDelay(transport.connectDelayMs);
      const isReachable = transport.isInRange && transport.bluetoothState === "on";
      if (signal.aborted || !isReachable) throw new Error(`deviceId ${deviceId} is unreachable`);

      const unsubscribeFromLosses = linkLosses.subscribe(onLoss);
      transport.isConnected = true;
      signal.addEventListener("abort", () => {
        unsubscribeFromLosses();
        transport.isConnected = false;
      });
      return transport.emulator.acceptConnection(signal);
    },
  };
  return transport;
}
