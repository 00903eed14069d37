import { Platform } from "react-native";
import type { WatchLink } from "@/ports/watch-link";
import { createAppleWatchLink } from "./apple-watch-link";
import { createWearOsLink } from "./wear-os-link";

export function createWatchLink(): WatchLink {
  if (Platform.OS === "android") return createWearOsLink();
  return createAppleWatchLink(() => import("react-native-watch-connectivity"));
}
