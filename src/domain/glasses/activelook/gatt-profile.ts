import { hasBytesAt } from "@/utils/bytes";

export const COMMAND_SERVICE_UUID = "0783b03e-8535-b5a0-7140-a304d2495cb7";

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const CHARACTERISTICS = {
  /** RX in the documentation, which names directions from the glasses' side. */
  commands: { serviceUuid: COMMAND_SERVICE_UUID, uuid: "0783b03e-8535-b5a0-7140-a304d2495cba" },
  /** TX in the documentation. */
  responses: { serviceUuid: COMMAND_SERVICE_UUID, uuid: "0783b03e-8535-b5a0-7140-a304d2495cb8" },
  control: { serviceUuid: COMMAND_SERVICE_UUID, uuid: "0783b03e-8535-b5a0-7140-a304d2495cb9" },
  battery: { serviceUuid: expandUuid("180f"), uuid: expandUuid("2a19") },
  firmwareVersion: { serviceUuid: expandUuid("180a"), uuid: expandUuid("2a26") },
};

/** Values of the control characteristic. */
export const CONTROL_CODES = { resume: 0x01, pause: 0x02, malformedFrame: 0x03, queueOverflow: 0x04 };

/** The first version that can reset the hold state, on which error recovery depends. */
const MIN_FIRMWARE_VERSION = { major: 4, minor: 10 };

/** The glasses advertise neither their command service nor a fixed name, so only this data identifies them. */
export function isActiveLookAdvertisement(manufacturerData: Uint8Array): boolean {
  return (
    hasBytesAt(manufacturerData, 0, [0xfa, 0xda]) ||
    hasBytesAt(manufacturerData, manufacturerData.length - 2, [0x08, 0xf2])
  );
}

/** `version` is such as "v4.11.2b". One in another format is taken to be newer. */
export function isFirmwareSupported(version: string): boolean {
  const match = /(\d+)\.(\d+)/.exec(version);
  if (!match) return true;
  const [major, minor] = [Number(match[1]), Number(match[2])];
  return major === MIN_FIRMWARE_VERSION.major
    ? minor >= MIN_FIRMWARE_VERSION.minor
    : major > MIN_FIRMWARE_VERSION.major;
}
