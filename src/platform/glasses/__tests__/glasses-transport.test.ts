import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";
import { BleErrorCode } from "react-native-ble-plx";
import { createGlassesTransport } from "../glasses-transport";

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock("react-native-ble-plx/src/BleModule", () => {
  const { DeviceEventEmitter: emitter, NativeModules: modules } = jest.requireActual<{
    DeviceEventEmitter: object;
    NativeModules: Record<string, object>;
  }>("react-native");
  modules.BlePlx = {
    ScanEvent: "scan",
    ReadEvent: "read",
    StateChangeEvent: "state",
    DisconnectionEvent: "disconnection",
  };
  return {
    BleModule: modules.BlePlx,
    EventEmitter: function () {
      return emitter;
    },
  };
});

const DEVICE_ID = "80:CF:41:00:04:17";
const CHARACTERISTIC = { serviceUuid: "service", uuid: "characteristic" };

function createTransport() {
  const nativeModule = {
    createClient: jest.fn(),
    state: jest.fn().mockResolvedValue("PoweredOn"),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn().mockResolvedValue({ id: DEVICE_ID, mtu: 23 }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({ id: DEVICE_ID, mtu: 185 }),
    servicesForDevice: jest.fn().mockResolvedValue([{ uuid: "SERVICE" }]),
    readCharacteristicForDevice: jest.fn().mockResolvedValue({ value: "Ug==" }),
    writeCharacteristicForDevice: jest.fn().mockResolvedValue({}),
    monitorCharacteristicForDevice: jest.fn((..._parameters: string[]) => new Promise(() => undefined)),
    cancelTransaction: jest.fn(),
    cancelDeviceConnection: jest.fn().mockResolvedValue({ id: DEVICE_ID }),
  };
  Object.assign(NativeModules.BlePlx as object, nativeModule);
  return { nativeModule, transport: createGlassesTransport() };
}

async function openConnection() {
  const { nativeModule, transport } = createTransport();
  const controller = new AbortController();
  const onLoss = jest.fn();
  return {
    nativeModule,
    controller,
    onLoss,
    connection: await transport.connect(DEVICE_ID, controller.signal, onLoss),
  };
}

function emulateAndroid(apiLevel: number): void {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe("Bluetooth state", () => {
  it("creates no native client until it is used", () => {
    expect(createTransport().nativeModule.createClient).not.toHaveBeenCalled();
  });

  it.each([
    ["PoweredOn", "on"],
    ["PoweredOff", "off"],
    ["Unauthorized", "denied"],
    ["Unsupported", "unsupported"],
    ["Resetting", "unknown"],
  ])("reports %s as %s", async (nativeState, expectedState) => {
    const { nativeModule, transport } = createTransport();
    nativeModule.state.mockResolvedValue(nativeState);

    expect(await transport.getBluetoothState()).toBe(expectedState);
  });

  it("is denied on Android 12 without the runtime permissions", async () => {
    emulateAndroid(31);
    jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);

    expect(await createTransport().transport.getBluetoothState()).toBe("denied");
  });

  it.each([
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
  ])("requests the permissions of Android API level %d", async (apiLevel, expectedPermissions) => {
    emulateAndroid(apiLevel);
    const requestMultiple = jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation();

    await createTransport().transport.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });
});

describe("scanning", () => {
  it("passes options but no service filter", () => {
    const { nativeModule, transport } = createTransport();

    transport.startScan(jest.fn(), jest.fn());

    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(null, { scanMode: 2 });
  });

  it("decodes manufacturer data", () => {
    const onAdvertisement = jest.fn();
    createTransport().transport.startScan(onAdvertisement, jest.fn());

    DeviceEventEmitter.emit("scan", [null, { id: DEVICE_ID, localName: "ENGO 2", manufacturerData: "+toI8g==" }]);

    const manufacturerData = Uint8Array.of(0xfa, 0xda, 0x08, 0xf2);
    expect(onAdvertisement).toHaveBeenCalledWith({ deviceId: DEVICE_ID, name: "ENGO 2", manufacturerData });
  });

  it.each([
    [BleErrorCode.LocationServicesDisabled, "locationNeeded"],
    [BleErrorCode.ScanStartFailed, "failed"],
  ])("reports error %d as %s", (errorCode, expectedFailure) => {
    const onFailure = jest.fn();
    createTransport().transport.startScan(jest.fn(), onFailure);

    DeviceEventEmitter.emit("scan", [JSON.stringify({ errorCode }), null]);

    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });
});

describe("a connection", () => {
  it("has the MTU and the services that discovery reports", async () => {
    const { connection } = await openConnection();

    expect(connection).toMatchObject({ mtu: 185, serviceUuids: ["service"] });
  });

  it("writes base64 with response", async () => {
    const { nativeModule, connection } = await openConnection();

    await connection.write(CHARACTERISTIC, Uint8Array.of(0xff, 0x01, 0x00, 0x05, 0xaa));

    const expectedParameters: unknown[] = [DEVICE_ID, "service", "characteristic", "/wEABao=", true];
    expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledWith(...expectedParameters, expect.any(String));
  });

  it("decodes a read value", async () => {
    const { connection } = await openConnection();

    expect(await connection.read(CHARACTERISTIC)).toEqual(Uint8Array.of(82));
  });

  it("decodes a notification", async () => {
    const { nativeModule, connection } = await openConnection();
    const listener = jest.fn();
    connection.subscribe(CHARACTERISTIC, listener);

    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall?.[3];
    DeviceEventEmitter.emit("read", [null, { value: "Ag==" }, transactionId]);

    expect(listener).toHaveBeenCalledWith(Uint8Array.of(2));
  });

  it("reports a disconnection", async () => {
    const { onLoss } = await openConnection();

    DeviceEventEmitter.emit("disconnection", [null, { id: DEVICE_ID }]);

    expect(onLoss).toHaveBeenCalledTimes(1);
  });

  it("cancels its monitors and disconnects on abort", async () => {
    const { nativeModule, connection, controller } = await openConnection();
    connection.subscribe(CHARACTERISTIC, jest.fn());

    controller.abort();

    expect(nativeModule.cancelTransaction).toHaveBeenCalledTimes(1);
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  it("refuses to write after an abort", async () => {
    const { connection, controller } = await openConnection();

    controller.abort();

    await expect(connection.write(CHARACTERISTIC, Uint8Array.of(1))).rejects.toThrow("closed");
  });

  it("is closed again when it succeeds after an abort", async () => {
    const { nativeModule, transport } = createTransport();
    const controller = new AbortController();
    const attempt = transport.connect(DEVICE_ID, controller.signal, jest.fn());

    controller.abort();

    await expect(attempt).rejects.toThrow("closed");
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(2);
  });
});
