import { PermissionStatus } from "expo";
import { Location, LocationAccuracy, type LocationPermissionResponse, LocationScope } from "expo-location/next";
import { Platform } from "react-native";
import type { LocationAccess } from "@/domain/location/location-access";
import type { LocationProvider } from "@/ports/location-provider";

type LocationPermissions = Pick<
  LocationProvider,
  "getAccess" | "requestForegroundPermission" | "requestBackgroundPermission"
>;

export function createLocationPermissions(): LocationPermissions {
  let hasPrompted = false;

  function getPermission({ scope, status, canAskAgain }: LocationPermissionResponse): LocationAccess["permission"] {
    if (scope === LocationScope.ALWAYS) return "background";
    if (scope === LocationScope.WHEN_IN_USE) return "foreground";
    // Android reports an expired "Only this time" grant as denied, but shows its prompt again.
    return status === PermissionStatus.UNDETERMINED || (canAskAgain && !hasPrompted) ? "undetermined" : "denied";
  }

  return {
    async getAccess() {
      const [foreground, background] = await Promise.all([
        Location.getForegroundPermissions(),
        Location.getBackgroundPermissions(),
      ]);
      return {
        permission: getPermission(foreground),
        isPrecise: foreground.accuracy !== LocationAccuracy.REDUCED,
        areServicesEnabled: Location.hasLocationServicesEnabled(),
        canRequestBackground: !background.granted && background.canAskAgain,
      };
    },
    async requestForegroundPermission() {
      await Location.requestForegroundPermissions();
      hasPrompted = true;
    },
    async requestBackgroundPermission() {
      if (Platform.OS === "android") await Location.requestNotificationPermissions();
      await Location.requestBackgroundPermissions();
    },
  };
}
