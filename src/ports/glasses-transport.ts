import type { BluetoothState, ScanFailure } from "@/domain/glasses/glasses";
import type { Unsubscribe } from "./subscription";

export interface Advertisement {
  deviceId: string;
  name: string | null;
  /** Includes the two bytes of the company id. */
  manufacturerData: Uint8Array;
}

export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
}

export interface GattConnection {
  mtu: number;
  /** In lower case. */
  serviceUuids: string[];
  read: (characteristic: GattCharacteristic) => Promise<Uint8Array>;
  /** Resolves when the device has acknowledged `bytes`, of which there may be `mtu - 3` at most. */
  write: (characteristic: GattCharacteristic, bytes: Uint8Array) => Promise<void>;
  /** The subscription ends with the connection. */
  subscribe: (characteristic: GattCharacteristic, listener: (bytes: Uint8Array) => void) => void;
}

/** Bluetooth Low Energy. On iOS, the first call of any method shows the permission prompt. */
export interface GlassesTransport {
  requestPermission: () => Promise<void>;
  getBluetoothState: () => Promise<BluetoothState>;
  /** Reports the radio. A change of permission may go unreported. */
  subscribeToBluetoothChanges: (listener: () => void) => Unsubscribe;
  openBluetoothSettings: () => Promise<void>;
  /** Reports every nearby device, possibly more than once, until the returned function is called. */
  startScan: (
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ) => Unsubscribe;
  /**
   * The attempt has no timeout. Aborting `signal` cancels it or closes the connection, and is also required after a
   * rejection or `onLoss`. No listener is called afterwards.
   */
  connect: (deviceId: string, signal: AbortSignal, onLoss: () => void) => Promise<GattConnection>;
}
