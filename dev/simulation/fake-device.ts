import type { DeviceProfile } from "@/domain/device/device-profile";
import type { Device } from "@/ports/device";
import { createEventEmitter } from "@/utils/event-emitter";

export const DEVICE_PROFILES = {
  phone: { formFactor: "phone", cellularHardware: "present" },
  tablet: { formFactor: "tablet", cellularHardware: "present" },
  "wifi-tablet": { formFactor: "tablet", cellularHardware: "absent" },
} satisfies Record<string, DeviceProfile>;

export type DeviceName = keyof typeof DEVICE_PROFILES;

interface FakeDevice extends Device {
  locale: string;
  profile: DeviceProfile;
  launchUrl: string | null;
  keepAwakeCount: number;
  openedSettings: ("app" | "location" | "battery")[];
  setAppActive: (isAppActive: boolean) => void;
  openUrl: (url: string) => void;
}

export function createFakeDevice(): FakeDevice {
  const appStateChanges = createEventEmitter<boolean>();
  const openedUrls = createEventEmitter<string>();
  let isAppActive = true;

  const device: FakeDevice = {
    locale: "en-GB",
    profile: DEVICE_PROFILES.phone,
    launchUrl: null,
    keepAwakeCount: 0,
    openedSettings: [],
    getLocale: () => device.locale,
    uses24HourClock: () => null,
    getTimeZone: () => null,
    getProfile: async () => device.profile,
    isAppActive: () => isAppActive,
    subscribeToAppState: appStateChanges.subscribe,
    subscribeToOpenedUrls(listener) {
      if (device.launchUrl) void Promise.resolve(device.launchUrl).then(listener);
      return openedUrls.subscribe(listener);
    },
    keepScreenAwake() {
      device.keepAwakeCount += 1;
      return () => void (device.keepAwakeCount -= 1);
    },
    openAppSettings: async () => void device.openedSettings.push("app"),
    openLocationSettings: async () => void device.openedSettings.push("location"),
    openBatterySettings: async () => void device.openedSettings.push("battery"),
    openUrl: openedUrls.emit,
    setAppActive(value) {
      isAppActive = value;
      appStateChanges.emit(value);
    },
  };
  return device;
}
