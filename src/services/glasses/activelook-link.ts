import {
  COMMAND_IDS,
  encodeBrightness,
  encodeClear,
  encodeFactoryConfiguration,
  encodeDisplayPowerOn,
  encodeHoldFlush,
  encodeSettingsQuery,
  SETTINGS_LUMA_INDEX,
} from "@/domain/glasses/activelook/commands";
import { createFrameParser, type Frame } from "@/domain/glasses/activelook/frames";
import {
  CHARACTERISTICS,
  COMMAND_SERVICE_UUID,
  CONTROL_CODES,
  isFirmwareSupported,
} from "@/domain/glasses/activelook/gatt-profile";
import { encodeScreenChanges, encodeWholeScreen } from "@/domain/glasses/activelook/screen-encoder";
import type { GlassesScreen } from "@/domain/glasses/display/glasses-screen";
import { IncompatibleGlassesError, MAX_BRIGHTNESS } from "@/domain/glasses/glasses";
import type { GlassesLink, GlassesLinkOptions } from "@/ports/glasses-link";
import type { GattCharacteristic, GattConnection, GlassesTransport } from "@/ports/glasses-transport";
import type { Scheduler } from "@/services/scheduler/scheduler";
import { logError } from "@/utils/log-error";
import { createChunkWriter } from "./chunk-writer";

async function assertCompatible(connection: GattConnection): Promise<void> {
  if (!connection.serviceUuids.includes(COMMAND_SERVICE_UUID)) {
    throw new IncompatibleGlassesError("unsupportedDevice", `serviceUuids lacks ${COMMAND_SERVICE_UUID}`);
  }
  const firmwareVersion = String.fromCharCode(...(await connection.read(CHARACTERISTICS.firmwareVersion)));
  if (!isFirmwareSupported(firmwareVersion)) {
    throw new IncompatibleGlassesError("outdatedFirmware", `firmwareVersion ${firmwareVersion} is too old`);
  }
}

function logMalformedByte(): void {
  logError(new Error("the responses characteristic sent a byte that starts no valid frame"));
}

export async function openActiveLookLink(
  transport: GlassesTransport,
  scheduler: Scheduler,
  { deviceId, signal, onBatteryLevel, onBrightness, onLoss }: GlassesLinkOptions,
): Promise<GlassesLink> {
  const connection = await transport.connect(deviceId, signal, onLoss);
  await assertCompatible(connection);

  const writer = createChunkWriter(connection, scheduler);
  let activeWrite: Promise<void> | null = null;
  let requestedBrightness: number | null = null;
  /** What the glasses hold. Null when unknown: at first, and after they have discarded a command. */
  const deviceState: { screen: GlassesScreen | null; brightness: number | null } = { screen: null, brightness: null };

  function invalidateDeviceState(): void {
    deviceState.screen = null;
    deviceState.brightness = null;
  }

  function handleControl([code]: Uint8Array): void {
    if (code === CONTROL_CODES.pause) writer.pauseWrites();
    if (code === CONTROL_CODES.resume) writer.resumeWrites();
    if (code === CONTROL_CODES.malformedFrame || code === CONTROL_CODES.queueOverflow) invalidateDeviceState();
  }

  function handleResponse({ commandId, data }: Frame): void {
    if (commandId === COMMAND_IDS.error) invalidateDeviceState();
    const brightness = commandId === COMMAND_IDS.settings ? data[SETTINGS_LUMA_INDEX] : undefined;
    if (brightness === undefined || brightness > MAX_BRIGHTNESS) return;
    deviceState.brightness = brightness;
    onBrightness(requestedBrightness ?? brightness);
  }

  function handleBattery([batteryPercent]: Uint8Array): void {
    if (batteryPercent !== undefined && batteryPercent <= 100) onBatteryLevel(batteryPercent);
  }

  function subscribeToCharacteristic(
    characteristic: GattCharacteristic,
    handleBytes: (bytes: Uint8Array) => void,
  ): void {
    connection.subscribe(characteristic, (bytes) => {
      handleBytes(bytes);
      scheduler.runDueTasks();
    });
  }

  /** After a failed write the glasses may hold part of a frame, and only a new connection is sure to discard it. */
  function sendBytes(bytes: number[]): Promise<void> {
    activeWrite = writer
      .writeBytes(bytes)
      .catch((error) => {
        if (signal.aborted) return;
        logError(error);
        onLoss();
      })
      .finally(() => (activeWrite = null));
    return activeWrite;
  }

  function showScreen(screen: GlassesScreen): void {
    if (activeWrite) return;
    const bytes = deviceState.screen
      ? encodeScreenChanges(deviceState.screen, screen)
      : [...encodeHoldFlush("reset"), ...encodeFactoryConfiguration(), ...encodeWholeScreen(screen)];
    deviceState.screen = screen;
    if (requestedBrightness !== null && requestedBrightness !== deviceState.brightness) {
      bytes.push(...encodeBrightness(requestedBrightness));
      deviceState.brightness = requestedBrightness;
    }
    void sendBytes(bytes);
  }

  subscribeToCharacteristic(CHARACTERISTICS.control, handleControl);
  subscribeToCharacteristic(CHARACTERISTICS.responses, createFrameParser(handleResponse, logMalformedByte));
  subscribeToCharacteristic(CHARACTERISTICS.battery, handleBattery);
  handleBattery(await connection.read(CHARACTERISTICS.battery));
  await writer.writeBytes([...encodeDisplayPowerOn(), ...encodeClear(), ...encodeSettingsQuery()]);

  return {
    showScreen,
    setBrightness(brightness) {
      requestedBrightness = brightness;
    },
    async clearScreen() {
      await activeWrite;
      deviceState.screen = null;
      await sendBytes([...encodeHoldFlush("reset"), ...encodeClear()]);
    },
  };
}
