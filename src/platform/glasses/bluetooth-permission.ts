import { type Permission, PermissionsAndroid, Platform } from "react-native";

const ANDROID_12_API_LEVEL = 31;
const NEARBY_DEVICES_PERMISSIONS: Permission[] = [
  "android.permission.BLUETOOTH_SCAN",
  "android.permission.BLUETOOTH_CONNECT",
];

/** Before Android 12, connecting needs no runtime permission, and scanning needs precise location. */
export function isLocationNeededForScan(): boolean {
  return Platform.OS === "android" && Platform.Version < ANDROID_12_API_LEVEL;
}

/** iOS prompts by itself when the manager is created. */
export async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== "android") return;
  await PermissionsAndroid.requestMultiple(
    isLocationNeededForScan() ? ["android.permission.ACCESS_FINE_LOCATION"] : NEARBY_DEVICES_PERMISSIONS,
  );
}

/** The library's own state covers a refusal on iOS, but not on Android. */
export async function isAndroidPermissionMissing(): Promise<boolean> {
  if (Platform.OS !== "android" || isLocationNeededForScan()) return false;
  const grants = await Promise.all(NEARBY_DEVICES_PERMISSIONS.map((name) => PermissionsAndroid.check(name)));
  return grants.includes(false);
}
