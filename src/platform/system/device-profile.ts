import { DeviceType, getDeviceTypeAsync, getPlatformFeaturesAsync } from "expo-device";
import { Platform } from "react-native";
import type { DeviceProfile } from "@/domain/device/device-profile";
import { systemModule } from "./system-module";

const PHONE_PROFILE: DeviceProfile = { formFactor: "phone", cellularHardware: "present" };

async function readAndroidTabletProfile(): Promise<DeviceProfile> {
  const features = await getPlatformFeaturesAsync();
  // Android classifies by width, which makes a tablet of an unfolded phone.
  if (features.includes("android.hardware.sensor.hinge_angle")) return PHONE_PROFILE;
  const hasModem =
    features.includes("android.hardware.telephony") || features.includes("android.hardware.telephony.data");
  return { formFactor: "tablet", cellularHardware: hasModem ? "present" : "absent" };
}

/** iOS has no API for this. A modem's interfaces are named pdp_ip0, pdp_ip1 and so on. */
function readIpadProfile(): DeviceProfile {
  const interfaceNames = systemModule.listNetworkInterfaces();
  if (interfaceNames.length === 0) return { formFactor: "tablet", cellularHardware: "unknown" };
  const hasModem = interfaceNames.some((name) => name.startsWith("pdp_ip"));
  return { formFactor: "tablet", cellularHardware: hasModem ? "present" : "absent" };
}

export async function readDeviceProfile(): Promise<DeviceProfile> {
  if ((await getDeviceTypeAsync()) !== DeviceType.TABLET) return PHONE_PROFILE;
  return Platform.OS === "android" ? readAndroidTabletProfile() : readIpadProfile();
}
