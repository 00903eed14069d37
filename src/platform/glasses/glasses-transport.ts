import type { GlassesTransport } from "@/ports/glasses-transport";

// SKELETON
export function createGlassesTransport(): GlassesTransport {
  return {} as GlassesTransport;
}
