import type { GattConnection } from "@/ports/glasses-transport";
import { createEmulatorFirmware } from "./emulator-firmware";

const COMMAND_SERVICE_UUID = "0783b03e-8535-b5a0-7140-a304d2495cb7";
const TX_UUID = "0783b03e-8535-b5a0-7140-a304d2495cb8";
const CONTROL_UUID = "0783b03e-8535-b5a0-7140-a304d2495cb9";
const RX_UUID = "0783b03e-8535-b5a0-7140-a304d2495cba";
const BATTERY_UUID = "00002a19-0000-1000-8000-00805f9b34fb";
const FIRMWARE_VERSION_UUID = "00002a26-0000-1000-8000-00805f9b34fb";

const CONTROL_CODES = { resume: 0x01, pause: 0x02, malformedFrame: 0x03, queueOverflow: 0x04 };

/** The bytes that still fit after flow control has been asserted. The real figure is not published. */
const SPARE_BUFFER_SIZE = 512;

export type GlassesEmulator = ReturnType<typeof createGlassesEmulator>;

/** One pair of ActiveLook glasses, from its GATT server inwards. `waitForDelay` lets time pass on the caller's clock. */
export function createGlassesEmulator(waitForDelay: (durationMs: number) => Promise<void>) {
  const listeners = new Map<string, (bytes: Uint8Array) => void>();
  const notify = (uuid: string, bytes: number[]) => listeners.get(uuid)?.(Uint8Array.from(bytes));
  const firmware = createEmulatorFirmware({
    sendResponse: (bytes) => notify(TX_UUID, bytes),
    reportMalformedFrame: () => notify(CONTROL_UUID, [CONTROL_CODES.malformedFrame]),
  });
  /** Not null while flow control is asserted. */
  let unprocessedBytes: number[] | null = null;

  const emulator = {
    picture: firmware.picture,
    state: firmware.state,
    subscribeToPictureChanges: firmware.subscribeToPictureChanges,
    mtu: 247,
    serviceUuids: [COMMAND_SERVICE_UUID],
    firmwareVersion: "v4.12.0b",
    batteryPercent: 82,
    writeDelayMs: 0,
    receivedByteCount: 0,
    /** Replace it to record or corrupt what the glasses receive. */
    transformChunk: (chunk: Uint8Array): Uint8Array => chunk,

    setBatteryPercent: (percent: number): void => {
      emulator.batteryPercent = percent;
      notify(BATTERY_UUID, [percent]);
    },

    /** While flow control is asserted, the glasses execute nothing and their buffer fills. */
    setFlowControl: (isAsserted: boolean): void => {
      const bytes = unprocessedBytes ?? [];
      unprocessedBytes = isAsserted ? bytes : null;
      if (!isAsserted) firmware.receiveBytes(Uint8Array.from(bytes));
      notify(CONTROL_UUID, [isAsserted ? CONTROL_CODES.pause : CONTROL_CODES.resume]);
    },

    acceptConnection,
  };

  function receiveChunk(chunk: Uint8Array): void {
    emulator.receivedByteCount += chunk.length;
    if (!unprocessedBytes) return firmware.receiveBytes(chunk);

    unprocessedBytes.push(...chunk);
    if (unprocessedBytes.length > SPARE_BUFFER_SIZE) {
      unprocessedBytes = [];
      firmware.resetGraphicsEngine();
      notify(CONTROL_UUID, [CONTROL_CODES.queueOverflow]);
    }
    notify(CONTROL_UUID, [CONTROL_CODES.pause]);
  }

  function acceptConnection(signal: AbortSignal): GattConnection {
    const { mtu, serviceUuids } = emulator;
    signal.addEventListener("abort", () => {
      listeners.clear();
      unprocessedBytes &&= [];
      firmware.resetGraphicsEngine();
    });
    let isWriting = false;
    return {
      mtu,
      serviceUuids,
      subscribe: ({ uuid }, listener) => void listeners.set(uuid, listener),
      async read({ uuid }) {
        if (uuid === BATTERY_UUID) return Uint8Array.of(emulator.batteryPercent);
        if (uuid === FIRMWARE_VERSION_UUID) return new TextEncoder().encode(emulator.firmwareVersion);
        throw new Error(`characteristic ${uuid} is not readable`);
      },
      async write({ uuid }, bytes) {
        if (uuid !== RX_UUID) throw new Error(`characteristic ${uuid} is not writable`);
        if (bytes.length > mtu - 3) throw new RangeError(`${bytes.length} bytes do not fit mtu ${mtu}`);
        if (isWriting) throw new Error("another write is in flight");
        isWriting = true;
        await waitForDelay(emulator.writeDelayMs);
        isWriting = false;
        if (signal.aborted) throw new Error("the connection is closed");
        receiveChunk(emulator.transformChunk(bytes));
      },
    };
  }

  return emulator;
}
