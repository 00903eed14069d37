import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, Linking, Platform } from "react-native";
import type { Device } from "@/ports/device";
import { logError } from "@/utils/log-error";
import { readDeviceProfile } from "./device-profile";
import { systemModule } from "./system-module";
import { openSystemSettings } from "./system-settings";

/** On iOS, "inactive" means visible behind a system prompt or Control Centre. */
function isVisibleState(state: string | null | undefined): boolean {
  return state === "active" || state === "inactive";
}

/** When the app is reopened from the recent apps, Android repeats the URL with which it was first opened. */
async function readLaunchUrl(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  return !url || (Platform.OS === "android" && systemModule.isLaunchedFromHistory()) ? null : url;
}

export function createDevice(): Device {
  let keepAwakeRequestCount = 0;

  return {
    getLocale: () => getLocales()[0].languageTag,
    uses24HourClock: () => getCalendars()[0].uses24hourClock,
    getTimeZone: () => getCalendars()[0].timeZone,
    getProfile: readDeviceProfile,
    isAppActive: () => isVisibleState(AppState.currentState),
    subscribeToAppState(listener) {
      const subscription = AppState.addEventListener("change", (state) => listener(isVisibleState(state)));
      return () => subscription.remove();
    },
    subscribeToOpenedUrls(listener) {
      let lastLaunchUrl: string | null = null;
      async function deliverLaunchUrl() {
        const url = await readLaunchUrl();
        if (url && url !== lastLaunchUrl) listener(url);
        lastLaunchUrl = url;
      }

      if (isVisibleState(AppState.currentState)) deliverLaunchUrl().catch(logError);
      const subscriptions = [
        Linking.addEventListener("url", ({ url }) => listener(url)),
        // On Android the runtime can outlive its activity, and a new activity's URL causes no "url" event.
        AppState.addEventListener("change", (state) => {
          if (state === "active") deliverLaunchUrl().catch(logError);
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    keepScreenAwake() {
      keepAwakeRequestCount += 1;
      const tag = `screen-${keepAwakeRequestCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(logError);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logError);
    },
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () => openSystemSettings("android.settings.LOCATION_SOURCE_SETTINGS"),
    openBatterySettings: () => openSystemSettings("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"),
  };
}
