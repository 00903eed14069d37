import {
  bluetoothProblemAtom,
  glassesScanAtom,
  glassesStateAtom,
  pairedGlassesAtom,
  pairingFailureAtom,
} from "@/atoms/glasses-atoms";
import { EMULATED_GLASSES } from "@dev/glasses/fake-glasses-transport";
import { pairEmulatedGlasses } from "@dev/glasses/pair-emulated-glasses";
import { launchApp } from "@dev/simulation/simulated-app";
import { launchWithGlasses } from "./launch-with-glasses";

async function launchWithoutGlasses() {
  const app = await launchApp();
  return { app, store: app.runtime.store, glasses: app.runtime.glasses, transport: app.adapters.glassesTransport };
}

beforeEach(() => void jest.spyOn(console, "warn").mockImplementation());

describe("scanning", () => {
  it("lists each pair of glasses once, and no other device", async () => {
    const { app, store, glasses } = await launchWithoutGlasses();

    await glasses.scanForGlasses();
    await app.advanceTime(3000);

    expect(store.get(glassesScanAtom).results.map(({ name }) => name)).toEqual(["ENGO 2 000417", "EVAD-2 002158"]);
  });

  it("stops the radio after 10 s", async () => {
    const { app, glasses, transport } = await launchWithoutGlasses();
    await glasses.scanForGlasses();

    await app.advanceTime(9999);
    expect(transport.isScanning).toBe(true);
    await app.advanceTime(1);
    expect(transport.isScanning).toBe(false);
  });

  it("stops the radio when pairing starts", async () => {
    const { glasses, transport } = await launchWithoutGlasses();
    await glasses.scanForGlasses();

    await glasses.pairGlasses(EMULATED_GLASSES);

    expect(transport.isScanning).toBe(false);
  });

  it("waits until Bluetooth is turned on", async () => {
    const { app, glasses, transport } = await launchWithoutGlasses();
    transport.setBluetoothState("off");

    await glasses.scanForGlasses();
    expect(transport.isScanning).toBe(false);
    transport.setBluetoothState("on");
    await app.advanceTime(1000);
    expect(transport.isScanning).toBe(true);
  });

  it("notices on return to the app that permission was granted in the system's settings", async () => {
    const { app, store, glasses, transport } = await launchWithoutGlasses();
    transport.bluetoothState = "denied";
    await glasses.scanForGlasses();
    expect(store.get(bluetoothProblemAtom)).toBe("denied");

    app.adapters.device.setAppActive(false);
    transport.bluetoothState = "on";
    app.adapters.device.setAppActive(true);
    await app.advanceTime(1000);

    expect(store.get(bluetoothProblemAtom)).toBeNull();
  });
});

describe("pairing", () => {
  it.each([
    ["unsupportedDevice", { serviceUuids: [] }],
    ["outdatedFirmware", { firmwareVersion: "v4.6.0b" }],
  ])("disconnects with the failure %s", async (expectedFailure, emulatorOptions) => {
    const { store, transport } = await launchWithGlasses(emulatorOptions);

    expect(store.get(pairingFailureAtom)?.failure).toBe(expectedFailure);
    expect(transport.isConnected).toBe(false);
  });

  it("times out when the glasses do not connect in 15 s", async () => {
    const { app, store, transport } = await launchWithoutGlasses();
    transport.connectDelayMs = Infinity;
    await pairEmulatedGlasses(app);

    await app.advanceTime(14_999);
    expect(store.get(glassesStateAtom)).toBe("connecting");
    await app.advanceTime(1);
    expect(store.get(glassesStateAtom)).toBe("notPaired");
    expect(store.get(pairingFailureAtom)?.failure).toBe("unreachable");
  });

  it("can be cancelled while connecting", async () => {
    const { app, store, glasses, transport } = await launchWithoutGlasses();
    transport.connectDelayMs = 3000;
    await pairEmulatedGlasses(app);

    glasses.forgetGlasses();
    await app.advanceTime(30_000);

    expect(transport.isConnected).toBe(false);
    expect(store.get(pairingFailureAtom)).toBeNull();
  });
});

describe("launch", () => {
  it("does not access Bluetooth when no glasses are paired, so that iOS shows no prompt", async () => {
    const accessBluetooth = jest.fn();

    await launchApp({
      configure: ({ adapters }) =>
        Object.assign(adapters.glassesTransport, {
          getBluetoothState: accessBluetooth,
          subscribeToBluetoothChanges: accessBluetooth,
        }),
    });

    expect(accessBluetooth).not.toHaveBeenCalled();
  });

  it("reconnects to paired glasses", async () => {
    const { app } = await launchWithGlasses();

    const { runtime } = await app.relaunchApp();

    expect(runtime.store.get(glassesStateAtom)).toBe("connected");
  });

  it("ignores a corrupt stored pairing", async () => {
    const { runtime } = await launchApp({ snapshot: { keyValueItems: { pairedGlasses: '{"deviceId":7}' } } });

    expect(runtime.store.get(pairedGlassesAtom)).toBeNull();
  });
});

describe("forgetting", () => {
  it("clears the display before it disconnects", async () => {
    const { app, transport, getText } = await launchWithGlasses();

    app.runtime.glasses.forgetGlasses();
    await app.advanceTime(1000);

    expect(getText()).toBe("");
    expect(transport.isConnected).toBe(false);
  });

  it("does not reconnect when clearing the display fails", async () => {
    const { app, transport, emulator } = await launchWithGlasses();
    const connect = jest.spyOn(transport, "connect");
    emulator.writeDelayMs = Infinity;

    app.runtime.glasses.forgetGlasses();
    await app.advanceTime(30_000);

    expect(transport.isConnected).toBe(false);
    expect(connect).not.toHaveBeenCalled();
  });

  it("persists across a relaunch", async () => {
    const { app } = await launchWithGlasses();

    app.runtime.glasses.forgetGlasses();
    await app.advanceTime(1000);
    const { runtime } = await app.relaunchApp();

    expect(runtime.store.get(glassesStateAtom)).toBe("notPaired");
  });
});
