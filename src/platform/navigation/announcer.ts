import type { Announcer } from "@/ports/announcer";

// SKELETON
export function createAnnouncer(): Announcer {
  return {} as Announcer;
}
