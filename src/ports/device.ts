import type { DeviceProfile } from "@/domain/device/device-profile";
import type { Unsubscribe } from "./subscription";

export interface Device {
  /** The user's first preferred language, as a BCP 47 tag. */
  getLocale: () => string;
  /** Null when the device has no preference apart from its locale's. */
  uses24HourClock: () => boolean | null;
  /** An IANA name, or null when the system gives none. */
  getTimeZone: () => string | null;
  getProfile: () => Promise<DeviceProfile>;
  isAppActive: () => boolean;
  subscribeToAppState: (listener: (isAppActive: boolean) => void) => Unsubscribe;
  /** Delivers each `file:`, `content:` or `geo:` URL that the app is asked to open, including the launch URL. */
  subscribeToOpenedUrls: (listener: (url: string) => void) => Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  openAppSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
  openBatterySettings: () => Promise<void>;
}
