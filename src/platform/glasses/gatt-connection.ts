import { fromByteArray, toByteArray } from "base64-js";
import type { BleManager, Subscription } from "react-native-ble-plx";
import type { GattConnection } from "@/ports/glasses-transport";

/** Only Android takes a request. iOS negotiates by itself. */
const REQUESTED_MTU = 512;

export async function openGattConnection(
  manager: BleManager,
  deviceId: string,
  signal: AbortSignal,
  onLoss: () => void,
): Promise<GattConnection> {
  const subscriptions: Subscription[] = [];

  function closeConnection(): void {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    // It rejects when the device is already disconnected.
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  }

  /** One disconnection also fails every monitor, and so does removing one. */
  function reportLoss(): void {
    if (!signal.aborted) onLoss();
  }

  /** The library addresses a connection by device id, so a late call could reach the next connection. */
  function assertOpen(): void {
    if (signal.aborted) throw new Error(`the connection to deviceId ${deviceId} is closed`);
  }

  signal.addEventListener("abort", closeConnection);
  await manager.connectToDevice(deviceId, { requestMTU: REQUESTED_MTU });
  // On Android, the library starts the native attempt after an await, so an early abort had nothing to cancel.
  if (signal.aborted) closeConnection();
  assertOpen();
  subscriptions.push(manager.onDeviceDisconnected(deviceId, reportLoss));
  // iOS reports the negotiated MTU only after discovery.
  const { mtu, serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  assertOpen();

  return {
    mtu,
    serviceUuids: (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    async read({ serviceUuid, uuid }) {
      const { value } = await manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid);
      assertOpen();
      return toByteArray(value ?? "");
    },
    async write({ serviceUuid, uuid }, bytes) {
      assertOpen();
      await manager.writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, fromByteArray(bytes));
    },
    subscribe({ serviceUuid, uuid }, listener) {
      const subscription = manager.monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          if (error) reportLoss();
          else if (characteristic?.value && !signal.aborted) listener(toByteArray(characteristic.value));
        },
      );
      subscriptions.push(subscription);
    },
  };
}
