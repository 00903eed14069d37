import type { WatchLink } from "@/ports/watch-link";

// SKELETON
export function createWatchLink(): WatchLink {
  return {} as WatchLink;
}
