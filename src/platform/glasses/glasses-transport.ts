import { toByteArray } from "base64-js";
import { type BleError, BleErrorCode, BleManager, type Device, ScanMode, State } from "react-native-ble-plx";
import type { BluetoothState, ScanFailure } from "@/domain/glasses/glasses";
import { openSystemSettings } from "@/platform/system/system-settings";
import type { Advertisement, GlassesTransport } from "@/ports/glasses-transport";
import { logError } from "@/utils/log-error";
import {
  isAndroidPermissionMissing,
  isLocationNeededForScan,
  requestBluetoothPermission,
} from "./bluetooth-permission";
import { openGattConnection } from "./gatt-connection";

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: "unknown",
  [State.Resetting]: "unknown",
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "denied",
  [State.PoweredOff]: "off",
  [State.PoweredOn]: "on",
};

function getScanFailure({ errorCode }: BleError): ScanFailure {
  const isLocationDenied = errorCode === BleErrorCode.BluetoothUnauthorized && isLocationNeededForScan();
  return isLocationDenied || errorCode === BleErrorCode.LocationServicesDisabled ? "locationNeeded" : "failed";
}

function toAdvertisement({ id, localName, name, manufacturerData }: Device): Advertisement {
  // `name` is cached by the system, so it can be older than the advertised one.
  return { deviceId: id, name: localName ?? name, manufacturerData: toByteArray(manufacturerData ?? "") };
}

export function createGlassesTransport(): GlassesTransport {
  let manager: BleManager | undefined;
  /** Creating the manager shows the iOS permission prompt. */
  const getManager = () => (manager ??= new BleManager());

  return {
    requestPermission: requestBluetoothPermission,

    async getBluetoothState() {
      return (await isAndroidPermissionMissing()) ? "denied" : BLUETOOTH_STATES[await getManager().state()];
    },

    subscribeToBluetoothChanges(listener) {
      const subscription = getManager().onStateChange(listener);
      return () => subscription.remove();
    },

    openBluetoothSettings: () => openSystemSettings("android.settings.BLUETOOTH_SETTINGS"),

    startScan(onAdvertisement, onFailure) {
      const handleError = (error: BleError) => onFailure(getScanFailure(error));
      // There is no service filter, because the glasses do not advertise their command service.
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (error) handleError(error);
          else if (device) onAdvertisement(toAdvertisement(device));
        })
        .catch(handleError);
      return () => void getManager().stopDeviceScan().catch(logError);
    },

    connect: (deviceId, signal, onLoss) => openGattConnection(getManager(), deviceId, signal, onLoss),
  };
}
