import { Linking, Platform } from "react-native";

/** iOS can open only the app's own page. */
export function openSystemSettings(androidAction: string): Promise<void> {
  return Platform.OS === "android" ? Linking.sendIntent(androidAction) : Linking.openSettings();
}
